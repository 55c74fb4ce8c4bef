import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button, FormTextField } from '@/components/ui';
import { WATER_AMOUNT_ML } from '@/constants/health';
import { useWaterActions } from '@/hooks/useWater';
import { parseMillilitres } from '@/utils/water';

/** Open while it is mounted. */
export function WaterAmountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('health');
  const { addWater } = useWaterActions();
  const message = t('water.customError', WATER_AMOUNT_ML);
  const range = z.number(message).min(WATER_AMOUNT_ML.min).max(WATER_AMOUNT_ML.max);
  const { control, handleSubmit } = useForm({
    defaultValues: { amountMl: '' },
    resolver: zodResolver(
      z.object({ amountMl: z.string().transform(parseMillilitres).pipe(range) }),
    ),
  });
  const submitAmount = handleSubmit(({ amountMl }) => {
    onClose();
    addWater(amountMl);
  });

  return (
    <BottomSheet
      visible
      title={t('water.customTitle')}
      footer={<Button label={t('water.customSubmit')} onPress={submitAmount} />}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="amountMl"
        label={t('water.customLabel')}
        icon="water-outline"
        suffix="ml"
        inputMode="numeric"
        onSubmitEditing={() => submitAmount()}
      />
    </BottomSheet>
  );
}

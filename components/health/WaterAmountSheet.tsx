import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, FormTextField } from '@/components/ui';
import { useWaterActions } from '@/hooks/useWater';
import { createWaterAmountSchema } from '@/utils/schemas/health';

/** Open while it is mounted. */
export function WaterAmountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('health');
  const { addWater } = useWaterActions();
  const { control, handleSubmit } = useForm({
    defaultValues: { amountMl: '' },
    resolver: zodResolver(createWaterAmountSchema(t)),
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

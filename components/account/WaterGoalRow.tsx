import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FormTextField, ListRow } from '@/components/ui';
import { WATER_GOAL_ML } from '@/constants/account';
import { useCurrentUser } from '@/hooks/useSession';
import { createWaterGoalSchema } from '@/utils/schemas/account';

import { ProfileFieldSheet } from './ProfileFieldSheet';

const PRESET_GOALS_ML = [1500, 2000, 2500, 3000];

export function WaterGoalRow() {
  const { t } = useTranslation('account');
  const { waterGoalMl } = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="water-outline"
        title={t('waterGoal.title')}
        value={t('waterGoal.value', { amount: waterGoalMl })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WaterGoalSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function WaterGoalSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const { waterGoalMl } = useCurrentUser();
  const rangeMessage = t('waterGoal.range', WATER_GOAL_ML);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createWaterGoalSchema(rangeMessage)),
    defaultValues: { waterGoalMl: String(waterGoalMl) },
  });
  return (
    <ProfileFieldSheet title={t('waterGoal.title')} handleSubmit={handleSubmit} onClose={onClose}>
      <FormTextField
        hideLabel
        control={control}
        name="waterGoalMl"
        label={t('waterGoal.label')}
        hint={rangeMessage}
        icon="water-outline"
        suffix="ml"
        inputMode="numeric"
      />
      <ChipGroup scrollable>
        {PRESET_GOALS_ML.map((amount) => (
          <Chip
            key={amount}
            label={t('waterGoal.value', { amount })}
            onPress={() => setValue('waterGoalMl', String(amount), { shouldValidate: true })}
          />
        ))}
      </ChipGroup>
    </ProfileFieldSheet>
  );
}

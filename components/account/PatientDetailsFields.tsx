import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CityField } from '@/components/cities/CityField';
import { FormTextField } from '@/components/ui';
import type { usePatientDetailsForm } from '@/hooks/usePatientDetailsForm';

export function PatientDetailsFields({ form }: { form: ReturnType<typeof usePatientDetailsForm> }) {
  const { t } = useTranslation('auth');
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('details.name')}
        hint={t('details.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('birthYear')}
      />
      <FormTextField
        control={form.control}
        name="birthYear"
        label={t('details.birthYear')}
        placeholder={t('details.birthYearPlaceholder')}
        inputMode="numeric"
        maxLength={4}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="city"
        render={({ field, fieldState }) => (
          <CityField
            allowAbroad
            label={t('details.city')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}

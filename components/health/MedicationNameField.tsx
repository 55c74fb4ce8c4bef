import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Stack, TextField } from '@/components/ui';
import type { MedicationDetails } from '@/types/health';
import { searchDrugNames } from '@/utils/drugNames';

/** Suggestions scroll in one line under the field, where the keyboard does not cover them. */
export function MedicationNameField({
  form,
}: {
  form: UseFormReturn<MedicationDetails>;
}): ReactElement {
  const { t } = useTranslation('health');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: 'name' });
  const [suggestions, setSuggestions] = useState<ReturnType<typeof searchDrugNames>>([]);

  function setName(name: string, rxcui: string | null): void {
    onChange(name);
    form.setValue('rxcui', rxcui);
  }

  return (
    <Stack gap="sm">
      <TextField
        ref={ref}
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        icon="search"
        value={value}
        error={fieldState.error?.message}
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onBlur={onBlur}
        onSubmitEditing={() => form.setFocus('dose')}
        onChangeText={(text) => {
          setName(text, null);
          setSuggestions(searchDrugNames(text));
        }}
      />
      {suggestions.length > 0 && (
        <ChipGroup scrollable>
          {suggestions.map(({ name, rxcui }) => (
            <Chip
              key={name}
              label={name}
              onPress={() => {
                setName(name, rxcui);
                setSuggestions([]);
                form.setFocus('dose');
              }}
            />
          ))}
        </ChipGroup>
      )}
    </Stack>
  );
}

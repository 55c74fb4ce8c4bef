import type { ReactElement } from 'react';
import { useController, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/device/DateTimeField';
import { IconButton, ListGroup, Row, SectionHeader, Stack, SwitchRow } from '@/components/ui';
import { MAX_DAILY_TIME_COUNT } from '@/constants/health';
import type { MedicationDetails } from '@/types/health';
import { getDefaultEndDate, getUnusedTime } from '@/utils/schemas/health';

interface FieldsProps {
  form: UseFormReturn<MedicationDetails>;
}

export function MedicationTimeFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation('health');
  const { value: times, onChange } = useController({ control, name: 'times' }).field;
  const { errors } = useFormState({ control, name: 'times' });
  const addAction = {
    label: t('editor.addTime'),
    icon: 'add',
    onPress: () => onChange([...times, getUnusedTime(times)]),
  } as const;

  return (
    <>
      <SectionHeader
        title={t('editor.times')}
        action={times.length < MAX_DAILY_TIME_COUNT ? addAction : undefined}
      />
      {times.map((time, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Stack fill>
            <DateTimeField
              hideLabel
              mode="time"
              label={t('editor.time', { position: index + 1 })}
              value={time}
              error={errors.times?.[index]?.message}
              onChange={(value) => onChange(times.map((entry, i) => (i === index ? value : entry)))}
            />
          </Stack>
          {times.length > 1 && (
            <IconButton
              icon="trash-outline"
              shape="square"
              color="muted"
              label={t('editor.removeTime', { time })}
              onPress={() => onChange(times.filter((_, i) => i !== index))}
            />
          )}
        </Row>
      ))}
    </>
  );
}

export function MedicationDateFields({ form: { control } }: FieldsProps): ReactElement {
  const { t } = useTranslation('health');
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } }).field;
  const { field: end, fieldState } = useController({ control, name: 'endDate' });
  return (
    <>
      <SectionHeader title={t('editor.schedule')} />
      <DateTimeField
        mode="date"
        label={t('editor.startDate')}
        value={start.value}
        onChange={start.onChange}
      />
      <ListGroup>
        <SwitchRow
          title={t('editor.hasEndDate')}
          description={t('editor.hasEndDateHint')}
          value={end.value !== null}
          onChange={(hasEndDate) =>
            end.onChange(hasEndDate ? getDefaultEndDate(start.value) : null)
          }
        />
      </ListGroup>
      {end.value !== null && (
        <DateTimeField
          mode="date"
          label={t('editor.endDate')}
          value={end.value}
          error={fieldState.error?.message}
          onChange={end.onChange}
        />
      )}
    </>
  );
}

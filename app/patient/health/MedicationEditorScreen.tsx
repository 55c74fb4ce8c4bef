import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MedicationNameField } from '@/components/health/MedicationNameField';
import {
  MedicationDateFields,
  MedicationTimeFields,
} from '@/components/health/MedicationScheduleFields';
import {
  BackHeader,
  Button,
  DiscardGuard,
  FormTextField,
  ListGroup,
  Screen,
  ScrollContent,
  SwitchRow,
} from '@/components/ui';
import { showToast } from '@/context/toast';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useMedication, useMedicationActions } from '@/hooks/useMedications';
import type { MedicationDetails } from '@/types/health';
import type { ScreenProps } from '@/types/navigation';
import { formatIsoDate } from '@/utils/dates';
import { createDefaultMedication, createMedicationSchema } from '@/utils/schemas/health';

export function MedicationEditorScreen({ route }: ScreenProps<'MedicationEditor'>): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const { medicationId } = route.params;
  const medication = useMedication(medicationId);
  const { saveMedication } = useMedicationActions();
  const form = useForm<MedicationDetails>({
    mode: 'onChange',
    defaultValues: medication ?? createDefaultMedication(formatIsoDate(new Date())),
    resolver: zodResolver(createMedicationSchema(t)),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const active = useController({ control: form.control, name: 'active' }).field;
  useGoBackWhen(isSubmitSuccessful);

  const submitForm = form.handleSubmit((details) => {
    saveMedication(details, medicationId);
    showToast(t('editor.saved'), { tone: 'success' });
  });

  return (
    <Screen
      header={<BackHeader title={t(medicationId ? 'editor.editTitle' : 'editor.newTitle')} />}
      footer={
        <Button
          label={t('common:save')}
          loading={isSubmitting || isSubmitSuccessful}
          onPress={submitForm}
        />
      }
      offlineMessage={t('offline')}
    >
      <ScrollContent>
        <MedicationNameField form={form} />
        <FormTextField
          control={form.control}
          name="dose"
          label={t('editor.dose')}
          hint={t('editor.doseHint')}
          autoCapitalize="none"
          enterKeyHint="done"
        />
        <MedicationTimeFields form={form} />
        <MedicationDateFields form={form} />
        <ListGroup>
          <SwitchRow
            title={t('editor.active')}
            description={t('editor.activeHint')}
            value={active.value}
            onChange={active.onChange}
          />
        </ListGroup>
      </ScrollContent>
      <DiscardGuard active={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, ConfirmSheet, FormTextField, Text } from '@/components/ui';
import { MAX_TEXT_LENGTHS } from '@/constants/appointments';
import { type StaffDecision, useStaffDecision } from '@/hooks/useCentreCalendar';
import { useCentreTimeText } from '@/hooks/useCentreTimeText';
import type { AppointmentView } from '@/types/generated';
import { createReasonSchema } from '@/utils/schemas/appointments';

const SUGGESTED_REASONS = ['specialistAway', 'fullyBooked', 'consultationFirst'] as const;

/** The decisions that cannot be undone, and so ask first. */
export type SheetDecision = Exclude<StaffDecision['action'], 'confirm'>;

interface DecisionSheetProps {
  appointment: AppointmentView;
  action: SheetDecision;
  onClose: () => void;
}

export function DecisionSheet({ appointment, action, onClose }: DecisionSheetProps) {
  const { t } = useTranslation('calendar');
  const { formatDateAndTime } = useCentreTimeText();
  const decision = useStaffDecision(appointment.id);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createReasonSchema(t)),
    defaultValues: { reason: '' },
  });
  const needsReason = action === 'decline' || action === 'cancel';

  function submitDecision() {
    const options = { onSuccess: onClose };
    if (needsReason)
      void handleSubmit(({ reason }) => decision.mutate({ action, reason }, options))();
    else decision.mutate({ action }, options);
  }

  return (
    <ConfirmSheet
      visible
      destructive={action !== 'complete'}
      title={t(`${action}.title`)}
      message={t('subject', {
        patient: appointment.patientName,
        when: formatDateAndTime(appointment),
      })}
      confirmLabel={t(`${action}.submit`)}
      cancelLabel={t('goBack')}
      loading={decision.isPending}
      error={decision.error}
      onConfirm={submitDecision}
      onClose={onClose}
    >
      {needsReason ? (
        <>
          <FormTextField
            control={control}
            name="reason"
            label={t('reasonLabel')}
            characterLimit={MAX_TEXT_LENGTHS.reason}
            multiline
          />
          <ChipGroup scrollable>
            {SUGGESTED_REASONS.map((name) => (
              <Chip
                key={name}
                label={t(`reasons.${name}`)}
                onPress={() => setValue('reason', t(`reasons.${name}`), { shouldValidate: true })}
              />
            ))}
          </ChipGroup>
        </>
      ) : (
        <Text>{t(`${action}.message`)}</Text>
      )}
    </ConfirmSheet>
  );
}

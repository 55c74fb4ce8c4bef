import { useTranslation } from 'react-i18next';

import {
  Button,
  FormTextField,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  ScrollContent,
  StepHeading,
  TextLink,
} from '@/components/ui';
import { MAX_TEXT_LENGTHS } from '@/constants/appointments';
import { useCentreTimeText } from '@/hooks/useCentreTimeText';
import type { DatedSlot } from '@/utils/slots';

import { BookingFrame } from './BookingFrame';
import { ServiceSummary, type ServiceSummaryProps } from './ServiceSummary';
import type { BookingWizard } from './useBookingWizard';

interface SummaryStepProps extends ServiceSummaryProps {
  wizard: BookingWizard;
  slot: DatedSlot;
}

export function SummaryStep({ wizard, slot, options, service }: SummaryStepProps) {
  const { t } = useTranslation('booking');
  const { formatDateAndTime, describeTimeDifference } = useCentreTimeText();
  const footer = (
    <Button
      label={t('summary.send')}
      loading={wizard.isSending}
      onPress={() => void wizard.submit()}
    />
  );
  return (
    <BookingFrame wizard={wizard} footer={footer}>
      <ScrollContent>
        <StepHeading title={t('summary.heading')} />
        <ListGroup>
          <ServiceSummary options={options} service={service} />
          <ListRow
            leading={<IconTile icon="calendar-outline" />}
            title={formatDateAndTime(slot)}
            description={describeTimeDifference(slot, options.centreCity)}
            trailing={
              <TextLink
                label={t('summary.change')}
                accessibilityLabel={t('summary.changeTime')}
                onPress={() => wizard.setStep('time')}
              />
            }
          />
          <ListRow
            leading={<IconTile icon="location-outline" />}
            title={options.centreAddress}
            description={options.centreCity}
          />
        </ListGroup>
        <FormTextField
          control={wizard.noteForm.control}
          name="note"
          label={t('summary.noteLabel')}
          placeholder={t('summary.notePlaceholder')}
          characterLimit={MAX_TEXT_LENGTHS.note}
          multiline
        />
        {wizard.replacesAppointmentId ? (
          <Notice icon="swap-horizontal" message={t('summary.rescheduling')} />
        ) : (
          <Notice
            icon="lock-closed"
            message={t('summary.sharing', { centre: options.centreName })}
          />
        )}
      </ScrollContent>
    </BookingFrame>
  );
}

import { useTranslation } from 'react-i18next';

import { SlotPicker } from '@/components/booking/SlotPicker';
import { SlotPickerSkeleton } from '@/components/booking/SlotPickerSkeleton';
import {
  Button,
  EmptyState,
  Icon,
  IconText,
  ListGroup,
  Notice,
  QueryView,
  Row,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useSlots } from '@/hooks/useBooking';
import { useCentreTimeText } from '@/hooks/useCentreTimeText';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { SlotDay } from '@/types/generated';
import { findNearestFreeDay } from '@/utils/slots';

import { BookingFrame } from './BookingFrame';
import { ServiceSummary, type ServiceSummaryProps } from './ServiceSummary';
import type { BookingWizard } from './useBookingWizard';

interface TimeStepProps extends ServiceSummaryProps {
  wizard: BookingWizard;
  centreId: string;
}

export function TimeStep({ wizard, centreId, options, service }: TimeStepProps) {
  const { t } = useTranslation(['booking', 'common', 'appointments']);
  const { formatDateAndTime, describeTimeDifference } = useCentreTimeText();
  const getErrorMessage = useErrorMessage();
  const { openThread } = useOpenThread();
  const slotsQuery = useSlots(service.id, wizard.replacesAppointmentId);
  // A refetch can withdraw the chosen slot.
  const isStillFree = slotsQuery.data?.days.some((day) =>
    day.slots.some(({ startsAt }) => startsAt === wizard.slot?.startsAt),
  );
  const slot = isStillFree ? wizard.slot : null;
  const timeDifference = slot && describeTimeDifference(slot, options.centreCity);

  function renderSlots(days: SlotDay[]) {
    const initialDay = findNearestFreeDay(days, (wizard.slot ?? wizard.refusal)?.localDate);
    if (initialDay) {
      return (
        <SlotPicker days={days} initialDay={initialDay} value={slot} onChange={wizard.selectSlot} />
      );
    }
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('time.noSlotsTitle')}
        message={t('time.noSlotsMessage')}
        action={{
          label: t('appointments:actions.messageCentre'),
          onPress: () => openThread({ centreId }),
        }}
      />
    );
  }

  const footer = (
    <>
      <Row gap={6} justify="center" aria-live="polite">
        {slot && <Icon name="checkmark-circle" size={18} color="success" />}
        <Text variant="cardTitle" color={slot ? 'text' : 'muted'}>
          {slot ? formatDateAndTime(slot) : t('time.prompt')}
        </Text>
      </Row>
      {timeDifference && (
        <Row justify="center">
          <IconText icon="globe-outline" text={timeDifference} />
        </Row>
      )}
      <Button
        label={t('common:continue')}
        trailingIcon="arrow-forward"
        disabled={!slot}
        onPress={() => wizard.setStep('summary')}
      />
    </>
  );
  return (
    <BookingFrame wizard={wizard} footer={footer}>
      <ScrollContent onRefresh={() => slotsQuery.refetch()}>
        {wizard.refusal && (
          <Notice
            tone="error"
            title={getErrorMessage(wizard.refusal.error)}
            message={t('time.chooseAnother')}
          />
        )}
        <ListGroup>
          <ServiceSummary options={options} service={service} />
        </ListGroup>
        <QueryView inline query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
          {({ days }) => renderSlots(days)}
        </QueryView>
      </ScrollContent>
    </BookingFrame>
  );
}

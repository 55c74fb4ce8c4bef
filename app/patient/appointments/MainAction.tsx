import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import { useAddToCalendar, useCalendarEventLocation } from '@/hooks/useCalendarEvents';
import type { AppointmentView } from '@/types/generated';
import { isActiveAppointment } from '@/utils/appointments';

interface ActionProps {
  appointment: AppointmentView;
}

/** The footer of a patient's appointment, or null if there is nothing to do but wait. */
export function renderMainAction(appointment: AppointmentView): ReactElement | null {
  const { closureCause, allowedActions } = appointment;
  if (allowedActions.includes('add_to_calendar'))
    return <CalendarAction appointment={appointment} />;
  if (allowedActions.includes('review')) return <ReviewAction appointment={appointment} />;
  if (isActiveAppointment(appointment)) return null;
  if (closureCause === 'rescheduled' || closureCause === 'suspension') return null;
  return <RebookAction appointment={appointment} />;
}

function CalendarAction({ appointment }: ActionProps) {
  const { t } = useTranslation('appointments');
  const location = useCalendarEventLocation(appointment);
  const { addToCalendar, isPending } = useAddToCalendar(appointment.id);
  if (location === 'thisPhone')
    return <Notice tone="success" message={t('calendarEvent.present')} />;
  if (location === 'anotherPhone') {
    return <Notice tone="success" message={t('calendarEvent.elsewhere')} />;
  }
  return (
    <Button
      icon="calendar-outline"
      label={t('calendarEvent.add')}
      loading={isPending}
      onPress={() => void addToCalendar()}
    />
  );
}

function ReviewAction({ appointment }: ActionProps) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  return (
    <Button
      icon="star-outline"
      label={t('actions.review')}
      onPress={() => navigation.navigate('VisitReview', { appointmentId: appointment.id })}
    />
  );
}

function RebookAction({ appointment }: ActionProps) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { status, centreId, serviceId, openOfferId } = appointment;
  return (
    <Button
      label={t(status === 'declined' ? 'actions.chooseAnotherTime' : 'actions.bookAgain')}
      onPress={() =>
        navigation.navigate('Booking', { centreId, serviceId, offerId: openOfferId ?? undefined })
      }
    />
  );
}

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentCard } from '@/components/appointments/AppointmentCard';
import { SuccessView } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import type { AppointmentView } from '@/types/generated';

interface BookingSentViewProps {
  appointment: AppointmentView;
  onView: () => void;
  onDone: () => void;
}

export function BookingSentView({ appointment, onView, onDone }: BookingSentViewProps) {
  const { t } = useTranslation('booking');
  // The answer and the reminder are what the permission is for, so this is the moment to ask.
  const requestPermission = useEffectEvent(useNotificationPermission().request);
  useEffect(() => void requestPermission(), []);
  return (
    <SuccessView
      title={t('sent.title')}
      message={t('sent.message', { centre: appointment.centreName })}
      action={{ label: t('sent.view'), onPress: onView }}
      secondaryAction={{ label: t('sent.done'), onPress: onDone }}
    >
      <AppointmentCard appointment={appointment} />
    </SuccessView>
  );
}

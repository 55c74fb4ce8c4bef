import { useNavigation } from '@react-navigation/native';

import { useAppointments } from '@/hooks/useAppointments';

import { AppointmentCard } from './AppointmentCard';

/** Renders nothing while the patient has no upcoming appointment. */
export function NextAppointmentCard() {
  const navigation = useNavigation();
  const appointment = useAppointments('upcoming').data?.pages[0]?.items[0];
  if (!appointment) return null;
  return (
    <AppointmentCard
      appointment={appointment}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    />
  );
}

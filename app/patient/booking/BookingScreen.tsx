import { QueryFallback, ScrollContent, SkeletonList } from '@/components/ui';
import { useBookingOptions } from '@/hooks/useBooking';
import type { ScreenProps } from '@/types/navigation';

import { BookingFrame } from './BookingFrame';
import { BookingSentView } from './BookingSentView';
import { ServiceStep } from './ServiceStep';
import { SummaryStep } from './SummaryStep';
import { TimeStep } from './TimeStep';
import { useBookingWizard } from './useBookingWizard';

export function BookingScreen({ route, navigation }: ScreenProps<'Booking'>) {
  const optionsQuery = useBookingOptions(route.params.centreId, route.params.offerId);
  const options = optionsQuery.data;
  const wizard = useBookingWizard(route.params, options);
  const { step, service, slot, sentAppointment } = wizard;

  if (sentAppointment) {
    const appointmentId = sentAppointment.id;
    return (
      <BookingSentView
        appointment={sentAppointment}
        onView={() => navigation.replace('AppointmentDetail', { appointmentId })}
        onDone={() => navigation.popTo('PatientTabs', { screen: 'Appointments' })}
      />
    );
  }
  if (!options) {
    return (
      <BookingFrame wizard={wizard}>
        <ScrollContent>
          <QueryFallback query={optionsQuery} skeleton={<SkeletonList lineCount={0} />} />
        </ScrollContent>
      </BookingFrame>
    );
  }

  if (step === 'service' || !service) return <ServiceStep wizard={wizard} options={options} />;
  const stepProps = { wizard, options, service };
  if (step === 'time' || !slot) return <TimeStep {...stepProps} centreId={route.params.centreId} />;
  return <SummaryStep {...stepProps} slot={slot} />;
}

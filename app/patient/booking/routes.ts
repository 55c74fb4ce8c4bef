import { BookingScreen } from './BookingScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    Booking: {
      centreId: string;
      offerId?: string;
      serviceId?: string;
      /** Reschedules this appointment. Requires its `serviceId`. */
      replacesAppointmentId?: string;
      note?: string;
    };
  }
}

export const bookingScreens = { Booking: BookingScreen };

import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { VisitReviewScreen } from './VisitReviewScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    /** Staff have their own screen under the same name. */
    AppointmentDetail: { appointmentId: string };
    VisitReview: { appointmentId: string };
  }
}

export const appointmentScreens = {
  AppointmentDetail: AppointmentDetailScreen,
  VisitReview: VisitReviewScreen,
};

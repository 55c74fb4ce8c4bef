import { CentreAppointmentScreen } from './CentreAppointmentScreen';

export const calendarScreens = { AppointmentDetail: CentreAppointmentScreen };

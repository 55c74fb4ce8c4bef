import { InboxScreen } from '@/app/centre/inbox/InboxScreen';
import { CentreAccountScreen } from '@/app/centre/profile/CentreAccountScreen';
import { CalendarScreen } from '@/app/centre/calendar/CalendarScreen';
import { AppointmentsScreen } from '@/app/patient/appointments/AppointmentsScreen';
import { HomeScreen } from '@/app/patient/home/HomeScreen';
import { RequestsScreen } from '@/app/patient/requests/RequestsScreen';
import { useAwaitingAppointmentCount } from '@/hooks/useCentreCalendar';
import { HealthScreen } from '@/app/patient/health/HealthScreen';
import { ThreadsScreen } from '@/app/shared/messages/ThreadsScreen';
import { useNewRequestCount } from '@/hooks/useInbox';
import { useOfferedRequestCount } from '@/hooks/useRequests';
import { useUnreadThreadCount } from '@/hooks/useThreads';
import type { CentreTabName, PatientTabName, Tab } from '@/types/navigation';

export const patientTabs: Record<PatientTabName, Tab> = {
  Home: { component: HomeScreen },
  Requests: { component: RequestsScreen, useBadgeCount: useOfferedRequestCount },
  Appointments: { component: AppointmentsScreen },
  Health: { component: HealthScreen },
  Messages: { component: ThreadsScreen, useBadgeCount: useUnreadThreadCount },
};

export const centreTabs: Record<CentreTabName, Tab> = {
  Inbox: { component: InboxScreen, useBadgeCount: useNewRequestCount },
  Calendar: { component: CalendarScreen, useBadgeCount: useAwaitingAppointmentCount },
  Messages: { component: ThreadsScreen, useBadgeCount: useUnreadThreadCount },
  CentreAccount: { component: CentreAccountScreen },
};

import { setupScreens, signInScreens } from '@/app/auth/routes';
import { calendarScreens } from '@/app/centre/calendar/routes';
import { appointmentScreens } from '@/app/patient/appointments/routes';
import { bookingScreens } from '@/app/patient/booking/routes';
import { inboxScreens } from '@/app/centre/inbox/routes';
import { centreEditorScreens } from '@/app/centre/profile/routes';
import { centreProfileScreens, centreSearchScreens } from '@/app/patient/centres/routes';
import { healthScreens } from '@/app/patient/health/routes';
import { newRequestScreens } from '@/app/patient/new-request/routes';
import { requestScreens } from '@/app/patient/requests/routes';
import { accountScreens, patientAccountScreens } from '@/app/shared/account/routes';
import { articleScreens } from '@/app/patient/articles/routes';
import { messageScreens } from '@/app/shared/messages/routes';
import { notificationScreens } from '@/app/shared/notifications/routes';
import type { Screens } from '@/types/navigation';
import type { SessionStage } from '@/types/session';

import { CentreTabs, PatientTabs } from './TabNavigators';

const sharedScreens: Screens = {
  ...accountScreens,
  ...centreProfileScreens,
  ...messageScreens,
  ...notificationScreens,
};

/** The routes that exist in each stage of a session. The first one is where the stage opens. */
export const screensByStage: Record<SessionStage, Screens> = {
  signedOut: signInScreens,
  setup: setupScreens,
  patient: {
    PatientTabs,
    ...newRequestScreens,
    ...requestScreens,
    ...appointmentScreens,
    ...bookingScreens,
    ...centreSearchScreens,
    ...healthScreens,
    ...patientAccountScreens,
    ...articleScreens,
    ...sharedScreens,
  },
  centre: {
    CentreTabs,
    ...calendarScreens,
    ...inboxScreens,
    ...centreEditorScreens,
    ...sharedScreens,
  },
};

import type { Screens } from '@/types/navigation';
import type { SessionStage } from '@/types/session';

import { CentreTabs, PatientTabs } from './TabNavigators';

const sharedScreens: Screens = {};

/** The routes that exist in each stage of a session. The first one is where the stage opens. */
export const screensByStage: Record<SessionStage, Screens> = {
  signedOut: {
    PatientTabs,
  },
  setup: {
    PatientTabs,
  },
  patient: {
    PatientTabs,
    ...sharedScreens,
  },
  centre: {
    CentreTabs,
    ...sharedScreens,
  },
};

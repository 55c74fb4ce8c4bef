import { HealthScreen } from '@/app/patient/health/HealthScreen';
import type { CentreTabName, PatientTabName, Tab } from '@/types/navigation';

function ThreadsScreen() {
  return null;
}

export const patientTabs: Partial<Record<PatientTabName, Tab>> = {
  Health: { component: HealthScreen },
  Messages: { component: ThreadsScreen },
};

export const centreTabs: Partial<Record<CentreTabName, Tab>> = {
  Messages: { component: ThreadsScreen },
};

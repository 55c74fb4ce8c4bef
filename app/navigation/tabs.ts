import type { CentreTabName, PatientTabName, Tab } from '@/types/navigation';

export const patientTabs: Partial<Record<PatientTabName, Tab>> = {
  Messages: { component: () => null },
};

export const centreTabs: Partial<Record<CentreTabName, Tab>> = {
  Messages: { component: () => null },
};

import { InboxScreen } from '@/app/centre/inbox/InboxScreen';
import { CentreAccountScreen } from '@/app/centre/profile/CentreAccountScreen';
import { HealthScreen } from '@/app/patient/health/HealthScreen';
import { ThreadsScreen } from '@/app/shared/messages/ThreadsScreen';
import { useNewRequestCount } from '@/hooks/useInbox';
import { useUnreadThreadCount } from '@/hooks/useThreads';
import type { CentreTabName, PatientTabName, Tab } from '@/types/navigation';

export const patientTabs: Partial<Record<PatientTabName, Tab>> = {
  Health: { component: HealthScreen },
  Messages: { component: ThreadsScreen, useBadgeCount: useUnreadThreadCount },
};

export const centreTabs: Partial<Record<CentreTabName, Tab>> = {
  Inbox: { component: InboxScreen, useBadgeCount: useNewRequestCount },
  Messages: { component: ThreadsScreen, useBadgeCount: useUnreadThreadCount },
  CentreAccount: { component: CentreAccountScreen },
};

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ThreadCard } from '@/components/messages/ThreadCard';
import { EmptyState, LargeHeader, QueryList, Screen, SkeletonList } from '@/components/ui';
import { useOutboxThreadIds } from '@/hooks/useOutboxMessages';
import { useCurrentUser } from '@/hooks/useSession';
import { useThread, useThreads } from '@/hooks/useThreads';
import { flattenPages } from '@/services/api/pagination';

export function ThreadsScreen() {
  const { t } = useTranslation('messages');
  const { centreName } = useCurrentUser();
  const threads = useThreads();
  const listedIds = new Set(threads.data && flattenPages(threads.data).map(({ id }) => id));
  // The server lists a thread only after its first message has arrived.
  const unlistedIds = useOutboxThreadIds().filter((id) => !listedIds.has(id));
  const hasUnlisted = unlistedIds.length > 0;

  return (
    <Screen header={<LargeHeader title={t('list.title')} eyebrow={centreName ?? undefined} />}>
      <QueryList
        query={threads}
        header={hasUnlisted && unlistedIds.map((id) => <UnlistedThread key={id} threadId={id} />)}
        renderItem={(thread) => <ThreadCard thread={thread} />}
        skeleton={<SkeletonList count={6} lineCount={0} />}
        empty={hasUnlisted ? <></> : <NoThreads />}
      />
    </Screen>
  );
}

function UnlistedThread({ threadId }: { threadId: string }) {
  const { data: thread } = useThread(threadId);
  return thread && <ThreadCard thread={thread} />;
}

function NoThreads() {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const isPatient = useCurrentUser().role === 'patient';
  const action = isPatient
    ? {
        icon: 'search' as const,
        label: t('list.findCentre'),
        onPress: () => navigation.navigate('CentreSearch'),
      }
    : {
        label: t('list.openInbox'),
        onPress: () => navigation.navigate('CentreTabs', { screen: 'Inbox' }),
      };
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('list.emptyTitle')}
      message={t(isPatient ? 'list.emptyPatient' : 'list.emptyStaff')}
      action={action}
    />
  );
}

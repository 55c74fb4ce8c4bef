import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InboxCard } from '@/components/inbox/InboxCard';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { EmptyState, LargeHeader, QueryList, Screen, SegmentedControl } from '@/components/ui';
import { useAreas } from '@/hooks/useAreas';
import { useInbox, useInboxCounts } from '@/hooks/useInbox';
import { useCurrentUser } from '@/hooks/useSession';
import type { InboxSegment } from '@/types/generated';

const EMPTY_ICONS = {
  new: 'file-tray-outline',
  offered: 'pricetag-outline',
  closed: 'archive-outline',
} as const;

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { centreName } = useCurrentUser();
  const [segment, setSegment] = useState<InboxSegment>('new');
  const inbox = useInbox(segment);
  const counts = useInboxCounts();
  // The rows name their areas, which would otherwise load only after the list.
  useAreas();
  const showNewAction = { label: t('showNew'), onPress: () => setSegment('new') };

  const header = (
    <LargeHeader
      eyebrow={centreName ?? undefined}
      title={t('title')}
      actions={<NotificationBell />}
    >
      <SegmentedControl
        value={segment}
        onChange={setSegment}
        options={[
          { value: 'new', label: t('segments.new'), count: counts?.newCount },
          { value: 'offered', label: t('segments.offered'), count: counts?.offeredCount },
          { value: 'closed', label: t('segments.closed') },
        ]}
      />
    </LargeHeader>
  );

  return (
    <Screen header={header}>
      <QueryList
        key={segment}
        query={inbox}
        renderItem={(request) => (
          <InboxCard
            request={request}
            onPress={() => navigation.navigate('InboxRequest', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[segment]}
            secondaryIcon="checkmark"
            title={t(`empty.${segment}.title`)}
            message={t(`empty.${segment}.message`)}
            action={segment !== 'new' && counts?.newCount ? showNewAction : undefined}
          />
        }
      />
    </Screen>
  );
}

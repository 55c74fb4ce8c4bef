import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, CountBadge, Icon, Row, Stack, Text } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useOutboxMessages } from '@/hooks/useOutboxMessages';
import { useCurrentUser } from '@/hooks/useSession';
import type { ThreadSummary } from '@/types/generated';
import { getThreadPreview } from '@/utils/chatMessages';
import { formatElapsed } from '@/utils/dates';

import { DeliveryMark } from './DeliveryMark';

const KIND_ICONS = { image: 'image', document: 'document-text', audio: 'mic' } as const;

export function ThreadCard({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const language = useLanguage();
  const now = useCurrentTime();
  const preview = getThreadPreview(thread, useOutboxMessages(thread.id).at(-1), useCurrentUser());
  if (!preview) return null;

  const { title, unreadCount } = thread;
  const text = preview.body?.replace(/\s+/g, ' ') ?? t(`kinds.${preview.kind ?? 'document'}`);
  const age = formatElapsed(preview.sentAt, language, now);
  const isUnread = unreadCount > 0;
  const isBlocked = thread.allowedActions.includes('unblock');
  const labelParts = [
    title,
    isUnread && t('list.unreadCount', { count: unreadCount }),
    isBlocked && t('list.blocked'),
    text,
    preview.status && t(`status.${preview.status}`),
    age,
  ];

  return (
    <Card
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
    >
      <Row>
        <Avatar name={title} size={48} />
        <Stack fill gap="xs">
          <Row gap="sm">
            <Stack fill>
              <Text variant="cardTitle" numberOfLines={hasLargeText ? 3 : 1}>
                {title}
              </Text>
            </Stack>
            <Text
              variant={isUnread ? 'metadataStrong' : 'metadata'}
              color={isUnread ? 'accent' : 'muted'}
            >
              {age}
            </Text>
          </Row>
          <Row gap="xs">
            {preview.status && <DeliveryMark status={preview.status} />}
            {preview.kind && <Icon name={KIND_ICONS[preview.kind]} size={15} color="muted" />}
            <Stack fill>
              <Text
                variant={isUnread ? 'metadataStrong' : 'metadata'}
                color={isUnread ? 'text' : 'muted'}
                numberOfLines={1}
              >
                {text}
              </Text>
            </Stack>
            {isBlocked && <Badge label={t('list.blocked')} icon="ban" />}
            <CountBadge count={unreadCount} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

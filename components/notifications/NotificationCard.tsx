import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, Stack, Text } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import type { NotificationItem } from '@/types/generated';
import { formatTime } from '@/utils/dates';

import { NotificationIcon } from './NotificationIcon';

interface NotificationCardProps {
  notification: NotificationItem;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { kind, title, body, createdAt, readAt } = notification;
  const time = formatTime(createdAt, useLanguage());
  const getName = useLocalizedName();
  const area = useArea(notification.areaId);
  const subject = notification.targetName ?? getName(area);
  const hasLargeText = useHasLargeText();
  const isUnread = readAt === null;
  return (
    <Card
      accessibilityLabel={[isUnread && t('unread'), title, subject, body, time]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      <Row align="flex-start">
        <NotificationIcon kind={kind} />
        <Stack fill gap="xxs">
          <Row wrap={hasLargeText} gap="sm" align="baseline">
            <Text variant="cardTitle" color={isUnread ? 'text' : 'secondary'} style={styles.title}>
              {title}
            </Text>
            <Text variant="metadata" color="muted" style={styles.time}>
              {time}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </Row>
          {subject ? (
            <Text variant="metadataStrong" color="accent">
              {subject}
            </Text>
          ) : null}
          <Text variant="metadata" color={isUnread ? 'secondary' : 'muted'}>
            {body}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  title: { flexGrow: 1 },
  time: { flexShrink: 0 },
  unreadDot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: palette.accent },
}));

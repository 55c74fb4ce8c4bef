import { useTranslation } from 'react-i18next';

import { NotificationCard } from '@/components/notifications/NotificationCard';
import {
  BackHeader,
  DayHeading,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  SkeletonList,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useErrorToast } from '@/hooks/useErrorToast';
import {
  useMarkNotificationsRead,
  useNotificationList,
  useUnreadNotificationCount,
} from '@/hooks/useNotifications';
import { useCurrentUser } from '@/hooks/useSession';

import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const showError = useErrorToast();
  const { role } = useCurrentUser();
  const notifications = useNotificationList();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const openNotification = useOpenNotification();

  const markAllRead = () => markRead.mutate({ body: {} }, { onError: showError });

  const actions = unreadCount > 0 && (
    <IconButton
      icon="checkmark-done"
      color="accent"
      label={t('markAllRead')}
      disabled={markRead.isPending}
      onPress={markAllRead}
    />
  );
  return (
    <Screen header={<BackHeader title={t('title')} actions={actions} />}>
      <QueryList
        query={notifications}
        gap={spacing.sm}
        skeleton={<SkeletonList count={6} lineCount={0} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            secondaryIcon="checkmark"
            title={t('emptyTitle')}
            message={t(role === 'patient' ? 'emptyPatient' : 'emptyStaff')}
          />
        }
        renderItem={(notification, index, items) => (
          <>
            <DayHeading date={notification.createdAt} previousDate={items[index - 1]?.createdAt} />
            <NotificationCard
              notification={notification}
              onPress={() => openNotification(notification)}
            />
          </>
        )}
      />
    </Screen>
  );
}

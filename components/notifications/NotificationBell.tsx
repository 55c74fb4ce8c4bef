import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useUnreadNotificationCount } from '@/hooks/useNotifications';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('bellUnread', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

import { CommonActions, useNavigation } from '@react-navigation/native';

import { useMarkNotificationsRead } from '@/hooks/useNotifications';
import { useCurrentUser } from '@/hooks/useSession';

interface NotificationTarget {
  kind: string;
  targetId: string;
}

/** Returns a function that opens a notification's subject and marks the subject as read. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const isPatient = useCurrentUser().role === 'patient';
  const markRead = useMarkNotificationsRead();

  return ({ kind, targetId }) => {
    markRead.mutate({ body: { targetId } });
    if (kind.startsWith('request_')) {
      navigation.dispatch(
        CommonActions.navigate(isPatient ? 'RequestDetail' : 'InboxRequest', {
          requestId: targetId,
        }),
      );
    }
  };
}

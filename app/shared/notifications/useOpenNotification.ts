import { useNavigation } from '@react-navigation/native';

import { useMarkNotificationsRead } from '@/hooks/useNotifications';
import { useCurrentUser } from '@/hooks/useSession';

interface NotificationTarget {
  /** Its prefix names the resource that `targetId` refers to. */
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
    switch (kind.split('_')[0]) {
      case 'request':
        return navigation.navigate(isPatient ? 'RequestDetail' : 'InboxRequest', {
          requestId: targetId,
        });
      case 'appointment':
        return navigation.navigate('AppointmentDetail', { appointmentId: targetId });
      case 'thread':
        return navigation.navigate('Thread', { threadId: targetId });
      case 'centre':
        return navigation.navigate('CentreReviews', { centreId: targetId });
    }
  };
}

import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useMarkNotificationsRead, useUnreadNotificationCount } from '@/hooks/useNotifications';

interface TargetParams {
  requestId?: string;
  appointmentId?: string;
  threadId?: string;
}

/**
 * Returns the id of the request, appointment or thread on screen, and marks its notifications as
 * read, so that what the user has seen neither counts on the bell nor causes an email.
 */
export function useReadVisibleTarget(): string | undefined {
  const navigationRef = use(NavigationContainerRefContext);
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationsRead();
  const [targetId, setTargetId] = useState<string>();

  useEffect(
    () =>
      navigationRef?.addListener('state', () => {
        const params: TargetParams = navigationRef.getCurrentRoute()?.params ?? {};
        setTargetId(params.threadId ?? params.appointmentId ?? params.requestId);
      }),
    [navigationRef],
  );

  useEffect(() => {
    if (targetId && unreadCount > 0 && AppState.currentState !== 'background')
      markRead({ body: { targetId } });
  }, [targetId, unreadCount, markRead]);

  return targetId;
}

import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { NotificationBanner } from '@/components/notifications/NotificationBanner';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useInvalidateNotifications } from '@/hooks/useNotifications';
import { useRealtimeEvent } from '@/hooks/useRealtimeEvent';
import type { PushNewEvent } from '@/types/generated';
import type { NotificationResponse } from '@/types/localNotifications';

import { useOpenNotification } from './useOpenNotification';
import { useReadVisibleTarget } from './useReadVisibleTarget';

/** Raises a banner for each push: the app's own in the foreground, the system's otherwise. */
export function NotificationOverlay() {
  const { notificationScheduler } = useDeviceServices();
  const invalidateNotifications = useInvalidateNotifications();
  const openNotification = useOpenNotification();
  const visibleTargetId = useReadVisibleTarget();
  const [push, setPush] = useState<PushNewEvent | null>(null);
  const dismissBanner = useCallback(() => setPush(null), []);

  useRealtimeEvent('push.new', (event) => {
    const { title, body, link } = event;
    void invalidateNotifications();
    if (AppState.currentState === 'background') {
      void notificationScheduler.presentNotification({
        title,
        body,
        data: { kind: link.kind, targetId: link.targetId },
      });
    } else if (link.kind !== 'thread_message' || link.targetId !== visibleTargetId) {
      setPush(event);
    }
  });

  const openResponse = useEffectEvent(({ data: { kind, targetId } }: NotificationResponse) => {
    if (typeof kind === 'string' && typeof targetId === 'string')
      openNotification({ kind, targetId });
  });
  useEffect(
    () => notificationScheduler.subscribeToResponses((response) => openResponse(response)),
    [notificationScheduler],
  );

  if (push === null) return null;
  return (
    <NotificationBanner
      key={push.link.notificationId}
      push={push}
      onDismiss={dismissBanner}
      onPress={() => {
        dismissBanner();
        openNotification(push.link);
      }}
    />
  );
}

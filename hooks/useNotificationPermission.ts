import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import type { PermissionStatus } from '@/types/permissions';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  request: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notificationScheduler } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notificationScheduler.getPermission(),
    networkMode: 'always',
    // The user may have changed it in the system settings.
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });
  async function request(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await notificationScheduler.requestPermission());
  }
  return { status, request };
}

/** Registers the channels and action buttons, again whenever the language changes. */
export function useNotificationSetup(): void {
  const { notificationScheduler } = useDeviceServices();
  const { t } = useTranslation('device');
  useEffect(() => {
    void notificationScheduler.configure({
      taken: t('taken'),
      skipped: t('skipped'),
      remindersChannel: t('remindersChannel'),
      updatesChannel: t('updatesChannel'),
    });
  }, [notificationScheduler, t]);
}

import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { registerPushToken } from '@/types/generated';

import { useUpdateProfile } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useLanguage } from './useLanguage';
import { useCurrentUser } from './useSession';

/** Tells the server how to reach this phone: the language of pushes and emails, and a push token. */
export function useDeviceRegistration(): void {
  const { notificationScheduler } = useDeviceServices();
  const isOnline = useIsOnline();
  const language = useLanguage();
  const savedLanguage = useCurrentUser().language;
  const { mutate: updateProfile } = useUpdateProfile();
  const { mutate: registerToken } = useMutation({
    async mutationFn() {
      const token = await notificationScheduler.getPushToken();
      if (token) await registerPushToken({ body: { token } });
    },
  });

  useEffect(() => {
    if (isOnline && language !== savedLanguage) updateProfile({ body: { language } });
  }, [isOnline, language, savedLanguage, updateProfile]);

  useEffect(() => {
    if (isOnline) registerToken();
  }, [isOnline, registerToken]);
}

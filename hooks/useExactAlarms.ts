import { useMutation, useQuery } from '@tanstack/react-query';

import { useDeviceServices, useEncryptedStorage } from '@/context/DeviceServicesContext';

import { useErrorToast } from './useErrorToast';

const STORAGE_KEY = 'exactAlarmPermission.v1';

/**
 * The system reports the permission only when its settings page closes, so that answer is stored.
 * The return to the foreground schedules every reminder again, which makes it exact.
 */
export function useExactAlarms() {
  const { exactAlarms } = useDeviceServices();
  const { deviceStore } = useEncryptedStorage();
  const isRequired = exactAlarms.isPermissionRequired();
  const { data: isGranted, refetch } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () => (await deviceStore.getItem(STORAGE_KEY)) === 'granted',
    enabled: isRequired,
    networkMode: 'always',
    meta: { persist: false },
  });
  const { mutate } = useMutation({
    mutationFn: async () => deviceStore.setItem(STORAGE_KEY, await exactAlarms.requestPermission()),
    onSuccess: () => refetch(),
    onError: useErrorToast(),
  });
  return { isRequired, isMissing: isGranted === false, openSetting: () => mutate() };
}

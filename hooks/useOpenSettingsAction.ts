import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';

/** The action of a notice or a toast about a denied permission. */
export function useOpenSettingsAction() {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  return { label: t('openSettings'), onPress: () => void links.openAppSettings() };
}

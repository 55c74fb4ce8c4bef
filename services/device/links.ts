import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { ExternalLinks } from '@/types/device';

export const links: ExternalLinks = {
  async openDirections({ latitude, longitude }) {
    const destination = `${latitude},${longitude}`;
    await openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${destination}`
        : `geo:${destination}?q=${destination}`,
    );
  },
  async openDialler(phoneNumber) {
    await openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
  openAppSettings: () => openSettings(),
};

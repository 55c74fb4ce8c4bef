import { Platform } from 'react-native';

import type { DeviceServices } from '@/types/device';

/**
 * The imports are dynamic because several native modules throw when a browser evaluates them.
 * Both targets must be inside `dev/`: Metro cannot serve a lazy chunk from above the Expo root.
 */
export async function loadDeviceServices(): Promise<DeviceServices> {
  return Platform.OS === 'web'
    ? (await import('./device/browserDeviceServices')).browserDeviceServices
    : (await import('./device/phoneDeviceServices')).phoneDeviceServices;
}

import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/types/device';

import { createMemoryStateStore } from './device/deviceState';
import { simulateCalendar } from './device/simulatedServices';

/** The imports are dynamic because several native modules throw when a browser evaluates them. */
export async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    return (await import('./device/browserDeviceServices')).browserDeviceServices;
  }
  const { nativeDeviceServices } = await import('@/components/device/nativeDeviceServices');
  if (!isRunningInExpoGo()) return nativeDeviceServices;
  // Expo Go does not include the calendar module.
  const calendar = simulateCalendar(createMemoryStateStore(), nativeDeviceServices.createUuid);
  return { ...nativeDeviceServices, calendar };
}

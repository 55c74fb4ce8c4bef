import { isRunningInExpoGo } from 'expo';

import { nativeDeviceServices } from '@/components/device/nativeDeviceServices';
import type { DeviceServices } from '@/types/device';

import { createMemoryStateStore } from './deviceState';
import { simulateCalendar } from './simulatedServices';

// Expo Go does not include the calendar module.
export const phoneDeviceServices: DeviceServices = isRunningInExpoGo()
  ? {
      ...nativeDeviceServices,
      calendar: simulateCalendar(createMemoryStateStore(), nativeDeviceServices.createUuid),
    }
  : nativeDeviceServices;

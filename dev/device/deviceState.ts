import type { Coordinates } from '@/types/device';
import type { LocalNotification, Reminder } from '@/types/localNotifications';
import type { PermissionStatus } from '@/types/permissions';

/** The localStorage key under which the browser preview keeps its `DeviceState`. */
export const DEVICE_STATE_KEY = 'simulatedDevice';
/** The window event whose `detail` the browser preview delivers as a notification response. */
export const NOTIFICATION_RESPONSE_EVENT = 'notificationResponse';

export type PermissionName =
  'calendar' | 'camera' | 'exactAlarms' | 'location' | 'microphone' | 'notifications';

export interface StoredCalendarEvent {
  id: string;
  title: string;
  location: string;
  startsAt: string;
  endsAt: string;
}

/** The inputs and recorded effects of a simulated phone, which tests set and inspect. */
export interface DeviceState {
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
  coordinates: Coordinates;
  /** True simulates Android 14 or later. */
  isExactAlarmPermissionRequired: boolean;
  /** Replaces the elapsed time as the duration of a recording. */
  recordingDurationSec: number | null;
  calendarEvents: StoredCalendarEvent[];
  reminders: Reminder[];
  presentedNotifications: LocalNotification[];
  openedLinks: string[];
}

export interface DeviceStateStore {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
}

export const INITIAL_DEVICE_STATE: DeviceState = {
  permissions: {},
  // Kadıköy, İstanbul.
  coordinates: { latitude: 40.99, longitude: 29.03 },
  isExactAlarmPermissionRequired: false,
  recordingDurationSec: null,
  calendarEvents: [],
  reminders: [],
  presentedNotifications: [],
  openedLinks: [],
};

export function createMemoryStateStore(initialState: Partial<DeviceState> = {}): DeviceStateStore {
  let state = { ...INITIAL_DEVICE_STATE, ...initialState };
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
    },
  };
}

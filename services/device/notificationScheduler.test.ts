import * as Notifications from 'expo-notifications';
import NativeScheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';

import type { Reminder } from '@/types/localNotifications';

import { notificationScheduler } from './notificationScheduler';

// Triggers pass through the module's real validation on their way to the native scheduler.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: { scheduleNotificationAsync: jest.fn() },
}));
jest.mock('expo-notifications/build/NotificationsEmitter', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationChannelManager', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/dismissNotificationAsync');
jest.mock('expo-notifications/build/getDevicePushTokenAsync');
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));

const DELIVERED_AT = new Date('2027-01-11T05:00:00Z');
const reminder: Reminder = {
  id: 'dose',
  title: 'Medication',
  body: 'Due at 08:00',
  data: { time: '08:00' },
  hasDoseActions: true,
  trigger: { type: 'daily', hour: 8, minute: 0 },
};

function setLaunchResponse(actionIdentifier: string) {
  const date = DELIVERED_AT.getTime() / (Platform.OS === 'ios' ? 1000 : 1);
  const request = { identifier: 'dose', content: { data: reminder.data } };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
    actionIdentifier,
    notification: { date, request },
  });
}

afterEach(() => jest.clearAllMocks());

test('schedules a daily reminder with the dose actions', async () => {
  await notificationScheduler.scheduleReminder(reminder);
  expect(NativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'dose',
    expect.objectContaining({ categoryIdentifier: 'dose', data: reminder.data }),
    { type: 'daily', hour: 8, minute: 0, channelId: 'reminders' },
  );
});

test('schedules a dated reminder', async () => {
  const trigger = { type: 'date', timestamp: DELIVERED_AT.getTime() } as const;
  await notificationScheduler.scheduleReminder({ ...reminder, trigger });
  expect(NativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'dose',
    expect.anything(),
    expect.objectContaining(trigger),
  );
});

test('delivers the response that launched the app', () => {
  setLaunchResponse('taken');
  const listener = jest.fn();
  notificationScheduler.subscribeToResponses(listener);
  expect(listener).toHaveBeenCalledWith({
    action: 'taken',
    data: reminder.data,
    deliveredAt: DELIVERED_AT,
  });
});

test('clears the launch response after the current tick', async () => {
  setLaunchResponse('expo.modules.notifications.actions.DEFAULT');
  notificationScheduler.subscribeToResponses(jest.fn());
  expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  await Promise.resolve();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('has no push token without a vendor configuration', async () => {
  jest.mocked(Notifications.getDevicePushTokenAsync).mockRejectedValue(new Error('no vendor'));
  expect(await notificationScheduler.getPushToken()).toBeNull();
});

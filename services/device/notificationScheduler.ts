import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  DoseAction,
  NotificationLabels,
  NotificationResponse,
  NotificationScheduler,
  ReminderTrigger,
} from '@/types/localNotifications';
import { resolveWithin } from '@/utils/timeout';

import { createPermissionRequester } from './permissions';

const REMINDERS_CHANNEL_ID = 'reminders';
const UPDATES_CHANNEL_ID = 'updates';
const DOSE_CATEGORY_ID = 'dose';
const DOSE_ACTIONS: DoseAction[] = ['taken', 'skipped'];
const PUSH_TOKEN_TIMEOUT_MS = 5000;

function convertTrigger(trigger: ReminderTrigger): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = REMINDERS_CHANNEL_ID;
  return trigger.type === 'daily'
    ? { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId }
    : { type: DATE, date: trigger.timestamp, channelId };
}

function convertResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  return {
    action: DOSE_ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
    data: notification.request.content.data ?? {},
    // `date` is in seconds on iOS and in milliseconds on Android.
    deliveredAt: new Date(Platform.OS === 'ios' ? notification.date * 1000 : notification.date),
  };
}

/** Prevents a replay to a later subscriber. Android keeps a notification after a button press. */
function acknowledgeResponse(response: Notifications.NotificationResponse): Promise<void> {
  Notifications.clearLastNotificationResponse();
  return Notifications.dismissNotificationAsync(response.notification.request.identifier);
}

async function configure(labels: NotificationLabels): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationCategoryAsync(
    DOSE_CATEGORY_ID,
    // Without `opensAppToForeground`, a terminated app never receives the response.
    DOSE_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: labels[action],
      options: { opensAppToForeground: true },
    })),
  );
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(REMINDERS_CHANNEL_ID, {
    name: labels.remindersChannel,
    importance,
  });
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
    name: labels.updatesChannel,
    importance,
  });
}

/** Without a vendor configuration, the request rejects on Android and may never settle on iOS. */
async function getPushToken(): Promise<string | null> {
  const token = await resolveWithin(Notifications.getDevicePushTokenAsync(), PUSH_TOKEN_TIMEOUT_MS);
  return token && String(token.data);
}

export const notificationScheduler: NotificationScheduler = {
  ...createPermissionRequester(
    Notifications.getPermissionsAsync,
    Notifications.requestPermissionsAsync,
  ),
  configure,
  getPushToken,
  async getScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },
  async scheduleReminder({ id, trigger, hasDoseActions, ...content }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        ...content,
        sound: true,
        ...(hasDoseActions && { categoryIdentifier: DOSE_CATEGORY_ID }),
      },
      trigger: convertTrigger(trigger),
    });
  },
  cancelReminder: (reminderId) => Notifications.cancelScheduledNotificationAsync(reminderId),
  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  async presentNotification(content) {
    await Notifications.scheduleNotificationAsync({
      content: { ...content },
      trigger: Platform.OS === 'android' ? { channelId: UPDATES_CHANNEL_ID } : null,
    });
  },
  subscribeToResponses(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      listener(convertResponse(response));
      void Promise.resolve(response).then(acknowledgeResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};

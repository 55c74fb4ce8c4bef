import type { PermissionRequester } from './permissions';

export type DoseAction = 'taken' | 'skipped';

export interface LocalNotification {
  title: string;
  body: string;
  /** Returned with the response. The system stores it in plaintext, so it holds only ids. */
  data: Record<string, unknown>;
}

export type ReminderTrigger =
  { type: 'daily'; hour: number; minute: number } | { type: 'date'; timestamp: number };

export interface Reminder extends LocalNotification {
  id: string;
  trigger: ReminderTrigger;
  hasDoseActions: boolean;
}

export interface NotificationResponse {
  action: 'open' | DoseAction;
  data: Record<string, unknown>;
  deliveredAt: Date;
}

/** Translated text that the system shows on action buttons and in its settings. */
export interface NotificationLabels extends Record<DoseAction, string> {
  remindersChannel: string;
  updatesChannel: string;
}

export interface NotificationScheduler extends PermissionRequester {
  /** Registers the Android channels, the dose actions and foreground presentation. */
  configure(labels: NotificationLabels): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /** Shows a system banner immediately. */
  presentNotification(notification: LocalNotification): Promise<void>;
  /** Null in a build that has no push vendor configuration. */
  getPushToken(): Promise<string | null>;
  /**
   * Also delivers the response that launched the app, to the listeners that subscribe in the same
   * tick as the first. A listener ignores `data` that it does not recognise.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}

/** Android's "Alarms & reminders" setting, without which the system may deliver a reminder late. */
export interface ExactAlarms {
  isPermissionRequired(): boolean;
  /** Opens the setting and resolves when the user returns. No Expo module can read it otherwise. */
  requestPermission: PermissionRequester['requestPermission'];
}

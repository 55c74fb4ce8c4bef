import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { NotificationScheduler, Reminder } from '@/types/localNotifications';
import type { MedicationReminder } from '@/utils/reminders';

export const doseReminderDataSchema = z.object({
  kind: z.literal('dose_reminder'),
  time: z.string(),
});

/** Prefixes a reminder's id, so that each group is reconciled on its own. */
export type ReminderGroup = 'medication' | 'appointment';

function getDoseBody(
  { medications, time, coversCourses }: MedicationReminder,
  showsDrugNames: boolean,
  t: TFunction<'health'>,
): string {
  if (!showsDrugNames) return t('notification.dose', { time });
  const names = medications.map(({ name, dose }) => `${name} ${dose}`.trim()).join(', ');
  return coversCourses ? t('notification.namedAndOtherDoses', { names }) : names;
}

export function createMedicationReminder(
  plan: MedicationReminder,
  showsDrugNames: boolean,
  t: TFunction<'health'>,
): Reminder {
  const { type, time, trigger } = plan;
  return {
    id: `medication-${time}-${trigger.type === 'date' ? trigger.timestamp : 'daily'}`,
    title: t('notification.doseTitle'),
    body: type === 'renewal' ? t('notification.renewal') : getDoseBody(plan, showsDrugNames, t),
    data: { kind: 'dose_reminder', time },
    hasDoseActions: type === 'dose',
    trigger,
  };
}

/** The text omits the centre and the treatment, because it appears on the lock screen. */
export function createAppointmentReminder(
  appointment: { id: string; localTime: string },
  timestamp: number,
  t: TFunction<'health'>,
): Reminder {
  return {
    id: `appointment-${appointment.id}`,
    title: t('notification.appointmentTitle'),
    body: t('notification.appointment', { time: appointment.localTime }),
    // The shape of a push's link, so that a press opens the appointment in the same way.
    data: { kind: 'appointment_reminder', targetId: appointment.id },
    hasDoseActions: false,
    trigger: { type: 'date', timestamp },
  };
}

/**
 * Makes `reminders` the group's only scheduled notifications. Existing ones are replaced too,
 * because Android keeps the old instant after a time zone change and drops alarms on a force stop.
 */
export async function reconcileReminders(
  scheduler: NotificationScheduler,
  group: ReminderGroup,
  reminders: Reminder[],
  signal: AbortSignal,
): Promise<void> {
  const plannedIds = new Set(reminders.map(({ id }) => id));
  for (const id of await scheduler.getScheduledIds()) {
    if (signal.aborted) return;
    if (id.startsWith(group) && !plannedIds.has(id)) await scheduler.cancelReminder(id);
  }
  for (const reminder of reminders) {
    if (signal.aborted) return;
    // iOS rejects a date that has passed since planning.
    const isPast = reminder.trigger.type === 'date' && reminder.trigger.timestamp <= Date.now();
    if (!isPast) await scheduler.scheduleReminder(reminder);
  }
}

import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { DoseLogRecord, MedicationRecord } from '@/types/generated';
import type { Dose } from '@/types/health';
import type { ReminderTrigger } from '@/types/localNotifications';

import { formatIsoDate, shiftDate } from './dates';
import { getDoseInstant, getDoses, hasEnded, isScheduledOn } from './doses';

/** iOS keeps only 64 pending notifications. */
const MAX_MEDICATION_REMINDER_COUNT = 60;
const MAX_APPOINTMENT_REMINDER_COUNT = 4;
/** Exceeds the limit even at one dose a day after today, so that a truncation is detected. */
const PLANNED_DAY_COUNT = MAX_MEDICATION_REMINDER_COUNT + 2;

export interface MedicationReminder {
  /** A renewal takes the place of the first dose that does not fit, and asks to open the app. */
  type: 'dose' | 'renewal';
  time: string;
  trigger: ReminderTrigger;
  medications: MedicationRecord[];
  /** True for a daily reminder that also stands for a course, which is due only on some days. */
  coversCourses: boolean;
}

function getUpcomingDoses(
  medication: MedicationRecord,
  doseLogs: DoseLogRecord[],
  now: Date,
): Dose[] {
  const doses: Dose[] = [];
  const today = formatIsoDate(now);
  let localDate = medication.startDate > today ? medication.startDate : today;
  for (let dayIndex = 0; dayIndex < PLANNED_DAY_COUNT; dayIndex += 1) {
    doses.push(...getDoses(medication, doseLogs, localDate));
    localDate = shiftDate(localDate, 1);
  }
  return doses.filter((dose) => dose.status === null && getDoseInstant(dose) > now);
}

function planDailyReminders(
  ongoing: MedicationRecord[],
  courses: MedicationRecord[],
): MedicationReminder[] {
  const times = [...new Set(ongoing.flatMap((medication) => medication.times))].sort();
  return times.map((time) => ({
    type: 'dose',
    time,
    trigger: { type: 'daily', hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) },
    medications: ongoing.filter((medication) => medication.times.includes(time)),
    coversCourses: courses.some((medication) => medication.times.includes(time)),
  }));
}

function planDatedReminders(doses: Dose[], maxCount: number): MedicationReminder[] {
  const remindersByKey = new Map<string, MedicationReminder>();
  for (const dose of doses) {
    const key = `${dose.localDate} ${dose.time}`;
    remindersByKey.set(key, {
      type: 'dose',
      time: dose.time,
      trigger: { type: 'date', timestamp: getDoseInstant(dose).getTime() },
      medications: [...(remindersByKey.get(key)?.medications ?? []), dose.medication],
      coversCourses: false,
    });
  }
  const isTruncated = remindersByKey.size > maxCount;
  return [...remindersByKey]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .slice(0, maxCount)
    .map(([, reminder], index) =>
      isTruncated && index === maxCount - 1 ? { ...reminder, type: 'renewal' } : reminder,
    );
}

/** A daily trigger has no start or end date, so only a started, open-ended medication gets one. */
export function planMedicationReminders(
  medications: MedicationRecord[],
  doseLogs: DoseLogRecord[],
  now: Date,
): MedicationReminder[] {
  const today = formatIsoDate(now);
  const current = medications.filter((entry) => entry.active && !hasEnded(entry, today));
  const ongoing = current.filter((entry) => entry.endDate === null && isScheduledOn(entry, today));
  const courses = current.filter((entry) => !ongoing.includes(entry));
  const getDosesOf = (entries: MedicationRecord[]): Dose[] =>
    entries.flatMap((entry) => getUpcomingDoses(entry, doseLogs, now));

  const daily = planDailyReminders(ongoing, courses);
  if (daily.length >= MAX_MEDICATION_REMINDER_COUNT) {
    return planDatedReminders(getDosesOf(current), MAX_MEDICATION_REMINDER_COUNT);
  }
  const dailyTimes = new Set(daily.map(({ time }) => time));
  const doses = getDosesOf(courses).filter(({ time }) => !dailyTimes.has(time));
  return [...daily, ...planDatedReminders(doses, MAX_MEDICATION_REMINDER_COUNT - daily.length)];
}

/** The nearest confirmed appointments, each at the same time on the day before. */
export function planAppointmentReminders<Appointment extends { startsAt: string; status: string }>(
  appointments: Appointment[],
  now: Date,
): { appointment: Appointment; timestamp: number }[] {
  return appointments
    .filter(({ status }) => status === 'confirmed')
    .map((appointment) => ({
      appointment,
      timestamp: subDays(parseISO(appointment.startsAt), 1).getTime(),
    }))
    .filter(({ timestamp }) => timestamp > now.getTime())
    .sort((a, b) => a.timestamp - b.timestamp)
    .slice(0, MAX_APPOINTMENT_REMINDER_COUNT);
}

/** The date of the dose that a reminder announced. The system may deliver it after midnight. */
export function getAnnouncedDate(time: string, deliveredAt: Date): string {
  const localDate = formatIsoDate(deliveredAt);
  const isDelayed = getDoseInstant({ localDate, time }) > addHours(deliveredAt, 1);
  return isDelayed ? shiftDate(localDate, -1) : localDate;
}

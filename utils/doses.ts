import { HISTORY_DAY_COUNT } from '@/constants/health';
import type { DoseLogRecord, MedicationRecord } from '@/types/generated';
import type { Dose } from '@/types/health';

import { shiftDate } from './dates';

/** The history's dates, ending with `today`. */
export function getRecentDates(today: string): string[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    shiftDate(today, index + 1 - HISTORY_DAY_COUNT),
  );
}

/** In the device's time zone. A skipped hour moves forward, and a repeated hour occurs once. */
export function getDoseInstant({ localDate, time }: Pick<Dose, 'localDate' | 'time'>): Date {
  return new Date(`${localDate}T${time}:00`);
}

export function hasEnded({ endDate }: MedicationRecord, localDate: string): boolean {
  return endDate !== null && endDate < localDate;
}

export function isScheduledOn(medication: MedicationRecord, localDate: string): boolean {
  return medication.active && medication.startDate <= localDate && !hasEnded(medication, localDate);
}

/** Two phones can each log the same dose, so there may be several. The latest is last. */
export function findDoseLogs(
  doseLogs: DoseLogRecord[],
  { medication, localDate, time }: Omit<Dose, 'status'>,
): DoseLogRecord[] {
  return doseLogs
    .filter(
      (log) =>
        log.medicationId === medication.id && log.localDate === localDate && log.time === time,
    )
    .sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt) || (a.id < b.id ? -1 : 1));
}

/** The day's scheduled doses, and those that were marked under an earlier schedule. */
export function getDoses(
  medication: MedicationRecord,
  doseLogs: DoseLogRecord[],
  localDate: string,
): Dose[] {
  const dayLogs = doseLogs.filter(
    (log) => log.medicationId === medication.id && log.localDate === localDate,
  );
  const scheduledTimes = isScheduledOn(medication, localDate) ? medication.times : [];
  return [...new Set([...scheduledTimes, ...dayLogs.map((log) => log.time)])].sort().map((time) => {
    const dose = { medication, localDate, time };
    return { ...dose, status: findDoseLogs(dayLogs, dose).at(-1)?.status ?? null };
  });
}

/** By name, with ended courses last. Pausing one does not move it. */
export function sortMedications(
  medications: MedicationRecord[],
  today: string,
): MedicationRecord[] {
  return [...medications].sort(
    (a, b) =>
      Number(hasEnded(a, today)) - Number(hasEnded(b, today)) || a.name.localeCompare(b.name, 'tr'),
  );
}

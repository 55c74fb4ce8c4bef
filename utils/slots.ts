import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { Slot, SlotDay } from '@/types/generated';
import type { Language } from '@/types/i18n';

import { formatIsoDate, formatPattern, formatTime } from './dates';

/** An instant, with its date and time at the centre. */
export interface DatedSlot extends Slot {
  localDate: string;
}

const DAY_PERIODS = [
  { name: 'night', start: '00:00', end: '06:00' },
  { name: 'morning', start: '06:00', end: '12:00' },
  { name: 'afternoon', start: '12:00', end: '18:00' },
  { name: 'evening', start: '18:00', end: '24:00' },
] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number]['name'];

export function groupSlotsByPeriod(slots: Slot[]): { period: DayPeriod; slots: Slot[] }[] {
  return DAY_PERIODS.map(({ name, start, end }) => ({
    period: name,
    slots: slots.filter(({ localTime }) => localTime >= start && localTime < end),
  })).filter((group) => group.slots.length > 0);
}

/** The first day with a free slot on or after `fromDate`, or else the last one before it. */
export function findNearestFreeDay(days: SlotDay[], fromDate = ''): SlotDay | undefined {
  const freeDays = days.filter((day) => day.slots.length > 0);
  return freeDays.find((day) => day.localDate >= fromDate) ?? freeDays.at(-1);
}

/** `08:30` on this device, with the weekday if the date differs too. Null if neither differs. */
export function formatDeviceTime(time: DatedSlot, language: Language): string | null {
  if (formatIsoDate(time.startsAt) !== time.localDate) {
    return formatPattern(time.startsAt, 'EEE HH:mm', language);
  }
  const deviceTime = formatTime(time.startsAt, language);
  return deviceTime === time.localTime ? null : deviceTime;
}

function listDatesOfWeeks(firstDay: Date, lastDay: Date): string[] {
  const interval = { start: startOfISOWeek(firstDay), end: endOfISOWeek(lastDay) };
  return eachDayOfInterval(interval).map(formatIsoDate);
}

/** The dates from Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  return listDatesOfWeeks(parseISO(date), parseISO(date));
}

/** The dates of the whole weeks, Monday to Sunday, that cover `month` (`2027-01`). */
export function listMonthGridDates(month: string): string[] {
  const firstDay = parseISO(`${month}-01`);
  return listDatesOfWeeks(firstDay, endOfMonth(firstDay));
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { minutesInDay } from 'date-fns/constants';

import type { OpeningInterval } from '@/types/generated';
import type { Language } from '@/types/i18n';

import { formatDayMonth, formatPattern, formatWeekdayDate } from './dates';

/** In display order. As in the API, `0` is Sunday. */
export const WEEKDAYS = ['1', '2', '3', '4', '5', '6', '0'] as const;

export type Weekday = (typeof WEEKDAYS)[number];
export type WeeklyHours = Partial<Record<Weekday, OpeningInterval[]>>;
export type HoursProblem = 'emptyInterval' | 'overlap' | 'overnightOverlap';

export function formatWeekday(weekday: Weekday, language: Language, pattern = 'EEEE'): string {
  return formatPattern(setDay(new Date(), Number(weekday)), pattern, language);
}

export function formatInterval({ open, close }: OpeningInterval): string {
  return `${open}–${close}`;
}

/** Splits `items` into runs, in which `areAdjacent` holds for each pair of neighbours. */
function splitIntoRuns<Item>(
  items: readonly Item[],
  areAdjacent: (previous: Item, item: Item) => boolean,
): { first: Item; last: Item }[] {
  const runs: { first: Item; last: Item }[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && areAdjacent(run.last, item)) run.last = item;
    else runs.push({ first: item, last: item });
  }
  return runs;
}

/** Groups consecutive weekdays on which none of `schedules` changes. */
export function groupWeekdays(schedules: WeeklyHours[]) {
  const describeDay = (weekday: Weekday) =>
    schedules.map((hours) => hours[weekday]?.map(formatInterval).join()).join('|');
  return splitIntoRuns(WEEKDAYS, (previous, day) => describeDay(previous) === describeDay(day));
}

export interface DateRange {
  first: string;
  last: string;
}

export function groupConsecutiveDates(sortedDates: string[]): DateRange[] {
  return splitIntoRuns(
    sortedDates,
    (previous, date) => differenceInCalendarDays(parseISO(date), parseISO(previous)) === 1,
  );
}

export function formatDateRange({ first, last }: DateRange, language: Language): string {
  return first === last
    ? formatWeekdayDate(first, language)
    : `${formatDayMonth(first, language)} – ${formatDayMonth(last, language)}`;
}

function parseMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

/** Minutes from the day's midnight. An interval that closes before it opens ends the next day. */
function getSpan({ open, close }: OpeningInterval): { start: number; end: number } {
  const [start, end] = [parseMinutes(open), parseMinutes(close)];
  return { start, end: end < start ? end + minutesInDay : end };
}

export function findHoursProblem(hours: WeeklyHours, weekday: Weekday): HoursProblem | null {
  const spans = (hours[weekday] ?? []).map(getSpan).sort((a, b) => a.start - b.start);
  if (spans.some(({ start, end }) => start === end)) return 'emptyInterval';
  if (spans.some(({ start }, index) => start < (spans[index - 1]?.end ?? 0))) return 'overlap';

  const previousDay = WEEKDAYS.at(WEEKDAYS.indexOf(weekday) - 1) ?? weekday;
  const overnightEnds = (hours[previousDay] ?? []).map(
    (interval) => getSpan(interval).end - minutesInDay,
  );
  const overlapsNight = spans.some(({ start }) => overnightEnds.some((end) => start < end));
  return overlapsNight ? 'overnightOverlap' : null;
}

/** A working day, or two hours that start one hour after the last of `intervals`. */
export function suggestNextInterval(intervals: OpeningInterval[]): OpeningInterval {
  const lastInterval = intervals.at(-1);
  if (!lastInterval) return { open: '09:00', close: '18:00' };
  const openHour = Math.min(Math.ceil(getSpan(lastInterval).end / 60) + 1, 22);
  const formatHour = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
  return { open: formatHour(openHour), close: formatHour(openHour + 2) };
}

import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Locale } from 'date-fns';
import { parseISO } from 'date-fns/parseISO';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

import type { Language } from '@/types/i18n';

/** An instant (`2027-01-14T07:30:00Z`) is shown in device time; a date (`2027-01-14`) as it is. */
type DateInput = Date | string;

const LOCALES: Record<Language, Locale> = { en: enGB, tr };

const WORDS = {
  en: { now: 'now', minute: 'min', hour: 'h', day: 'd', today: 'Today', yesterday: 'Yesterday' },
  tr: { now: 'şimdi', minute: 'dk', hour: 'sa', day: 'gün', today: 'Bugün', yesterday: 'Dün' },
} satisfies Record<Language, Record<string, string>>;

// `new Date('2027-01-14')` is midnight UTC, which is the day before in the Americas.
function toDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

/** Formats with any date-fns `pattern`. Prefer the named formatters below. */
export function formatPattern(date: DateInput, pattern: string, language: Language): string {
  return format(toDate(date), pattern, { locale: LOCALES[language] });
}

/** `09:30` */
export function formatTime(date: DateInput, language: Language): string {
  return formatPattern(date, 'HH:mm', language);
}

/** `14 Jan` */
export function formatDayMonth(date: DateInput, language: Language): string {
  return formatPattern(date, 'd MMM', language);
}

/** `14 January 2027` */
export function formatDate(date: DateInput, language: Language): string {
  return formatPattern(date, 'd MMMM yyyy', language);
}

/** `Thursday 14 January`, `14 Ocak Perşembe` */
export function formatWeekdayDate(date: DateInput, language: Language): string {
  return formatPattern(date, language === 'tr' ? 'd MMMM EEEE' : 'EEEE d MMMM', language);
}

/** `January 2027` */
export function formatMonthYear(date: DateInput, language: Language): string {
  return formatPattern(date, 'LLLL yyyy', language);
}

/** A day heading: `Today`, `Yesterday`, `Thursday 14 January`, or the date in another year. */
export function formatRelativeDay(date: DateInput, language: Language, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, toDate(date));
  if (dayCount === 0) return WORDS[language].today;
  if (dayCount === 1) return WORDS[language].yesterday;
  return isSameYear(now, toDate(date))
    ? formatWeekdayDate(date, language)
    : formatDate(date, language);
}

/** The age of a list row: `now`, `12 min`, `2 h`, `12 d`, and the date after 30 days. */
export function formatElapsed(date: DateInput, language: Language, now = new Date()): string {
  const words = WORDS[language];
  const minuteCount = differenceInMinutes(now, toDate(date));
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return words.now;
  if (hourCount < 1) return `${minuteCount} ${words.minute}`;
  if (dayCount < 1) return `${hourCount} ${words.hour}`;
  if (dayCount <= 30) return `${dayCount} ${words.day}`;
  return formatPattern(date, isSameYear(now, toDate(date)) ? 'd MMM' : 'd MMM yyyy', language);
}

/** The local calendar date in the API's form, `2027-01-14`. */
export function formatIsoDate(date: DateInput): string {
  return format(toDate(date), 'yyyy-MM-dd');
}

export function shiftDate(localDate: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(localDate), dayCount));
}

/** `0:30`, `12:05` */
export function formatDuration(durationSec: number): string {
  const seconds = Math.floor(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

import {
  formatDayMonth,
  formatDuration,
  formatElapsed,
  formatRelativeDay,
  formatWeekdayDate,
} from './dates';

const now = new Date(2027, 2, 14, 0, 30);

test('shows a calendar date without shifting it by the time zone', () => {
  expect(formatDayMonth('2027-01-14', 'en')).toBe('14 Jan');
});

test('puts the weekday last in Turkish', () => {
  expect(formatWeekdayDate('2027-01-14', 'tr')).toBe('14 Ocak Perşembe');
});

test.each([
  [new Date(2027, 2, 14, 0, 5), 'Today'],
  [new Date(2027, 2, 13, 23, 55), 'Yesterday'],
  [new Date(2027, 0, 14), 'Thursday 14 January'],
  [new Date(2026, 11, 31), '31 December 2026'],
])('heads the day of %s with %s', (date, expected) => {
  expect(formatRelativeDay(date, 'en', now)).toBe(expected);
});

test.each([
  [new Date(2027, 2, 14, 0, 35), 'now'],
  [new Date(2027, 2, 14, 0, 18), '12 min'],
  [new Date(2027, 2, 13, 22, 0), '2 h'],
  [new Date(2027, 2, 1, 12, 0), '12 d'],
  [new Date(2027, 0, 14), '14 Jan'],
  [new Date(2026, 0, 14), '14 Jan 2026'],
])('shows the age of %s as %s', (date, expected) => {
  expect(formatElapsed(date, 'en', now)).toBe(expected);
});

test('pads the seconds of a duration', () => {
  expect(formatDuration(65.9)).toBe('1:05');
});

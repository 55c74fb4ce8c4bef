import { findNearestFreeDay, groupSlotsByPeriod, listMonthGridDates } from './slots';

const createSlot = (localTime: string) => ({ localTime, startsAt: localTime });
const createDay = (localDate: string, ...times: string[]) => ({
  localDate,
  isOpen: true,
  slots: times.map(createSlot),
});
const days = [
  createDay('2027-01-14', '09:00'),
  createDay('2027-01-15'),
  createDay('2027-01-16', '09:00'),
  createDay('2027-01-17'),
];

test('groups slots by period and omits empty periods', () => {
  const groups = groupSlotsByPeriod(['00:30', '11:30', '12:00'].map(createSlot));

  expect(groups.map(({ period }) => period)).toEqual(['night', 'morning', 'afternoon']);
});

test('the nearest free day is the next one', () => {
  expect(findNearestFreeDay(days, '2027-01-15')?.localDate).toBe('2027-01-16');
});

test('the nearest free day is the last one when none follows', () => {
  expect(findNearestFreeDay(days, '2027-01-17')?.localDate).toBe('2027-01-16');
});

test('a month grid runs from a Monday to a Sunday', () => {
  const dates = listMonthGridDates('2027-04');

  expect([dates[0], dates.at(-1)]).toEqual(['2027-03-29', '2027-05-02']);
});

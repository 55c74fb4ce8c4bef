import {
  findHoursProblem,
  groupConsecutiveDates,
  groupWeekdays,
  suggestNextInterval,
} from './openingHours';

function parseIntervals(...texts: string[]) {
  return texts.map((text) => ({ open: text.slice(0, 5), close: text.slice(6) }));
}

test.each([
  [['09:00-12:00', '12:00-24:00'], null],
  [['13:00-18:00', '09:00-12:00'], null],
  [['22:00-02:00'], null],
  [['09:00-13:00', '12:00-18:00'], 'overlap'],
  [['20:00-02:00', '22:00-23:00'], 'overlap'],
  [['09:00-09:00'], 'emptyInterval'],
])('the problem of %j is %s', (intervals, expected) => {
  expect(findHoursProblem({ 1: parseIntervals(...intervals) }, '1')).toBe(expected);
});

test('Sunday night can overlap Monday morning', () => {
  const hours = { 0: parseIntervals('22:00-02:00'), 1: parseIntervals('01:00-09:00') };
  expect(findHoursProblem(hours, '1')).toBe('overnightOverlap');
});

test('weekdays are grouped until one of the schedules changes', () => {
  const [long, short] = [parseIntervals('09:00-18:00'), parseIntervals('09:00-12:00')];
  const groups = groupWeekdays([
    { 1: long, 2: long, 3: long },
    { 1: long, 2: long, 3: short },
  ]);
  expect(groups.map(({ first, last }) => `${first}-${last}`)).toEqual(['1-2', '3-3', '4-0']);
});

test('consecutive dates form one range across a month boundary', () => {
  expect(groupConsecutiveDates(['2027-02-28', '2027-03-01', '2027-03-03'])).toEqual([
    { first: '2027-02-28', last: '2027-03-01' },
    { first: '2027-03-03', last: '2027-03-03' },
  ]);
});

test('a suggested interval ends by midnight', () => {
  expect(suggestNextInterval(parseIntervals('09:00-22:00'))).toEqual({
    open: '22:00',
    close: '24:00',
  });
});

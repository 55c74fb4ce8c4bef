import { createDoseLog, createMedication } from '@/tests/health';

import { getDoses } from './doses';

const medication = createMedication({ startDate: '2027-02-01', endDate: '2027-02-03' });

test.each([
  ['2027-01-31', 0],
  ['2027-02-01', 2],
  ['2027-02-03', 2],
  ['2027-02-04', 0],
])('on %s a course has %i doses', (localDate, expectedCount) => {
  expect(getDoses(medication, [], localDate)).toHaveLength(expectedCount);
});

test('the later of two logs for one dose decides its status', () => {
  const later = createDoseLog(medication, { status: 'skipped', updatedAt: '2027-02-01T09:00:00Z' });
  const [dose] = getDoses(medication, [later, createDoseLog(medication)], '2027-02-01');
  expect(dose?.status).toBe('skipped');
});

test('a marked dose stays in the history after its time is changed', () => {
  const doses = getDoses(
    { ...medication, times: ['09:00'] },
    [createDoseLog(medication)],
    '2027-02-01',
  );
  expect(doses.map(({ time, status }) => [time, status])).toEqual([
    ['08:00', 'taken'],
    ['09:00', null],
  ]);
});

import { createDoseLog, createMedication } from '@/tests/health';
import { setUpTimeZones } from '@/tests/timeZones';
import type { MedicationRecord } from '@/types/generated';

import { getAnnouncedDate, planAppointmentReminders, planMedicationReminders } from './reminders';

const NOW = new Date('2027-01-31T12:00:00Z');
const COURSE = { startDate: '2027-02-01', endDate: '2027-02-03' };
const setTimeZone = setUpTimeZones();

function planInstants(medications: MedicationRecord[], now = NOW) {
  return planMedicationReminders(medications, [], now).map(({ trigger }) =>
    trigger.type === 'date' ? new Date(trigger.timestamp).toISOString().slice(0, 16) : 'daily',
  );
}

function createTimes(minute: number) {
  return [10, 12, 14, 16, 18, 20].map((hour) => `${hour}:${String(minute).padStart(2, '0')}`);
}

beforeEach(() => setTimeZone('Europe/Istanbul'));

describe('planMedicationReminders', () => {
  test('a started, open-ended medication gets daily triggers', () => {
    expect(
      planMedicationReminders([createMedication()], [], NOW).map(({ trigger }) => trigger),
    ).toEqual([
      { type: 'daily', hour: 8, minute: 0 },
      { type: 'daily', hour: 20, minute: 0 },
    ]);
  });

  test('a course gets one reminder a dose, through its end date', () => {
    expect(planInstants([createMedication(COURSE)])).toEqual([
      '2027-02-01T05:00',
      '2027-02-01T17:00',
      '2027-02-02T05:00',
      '2027-02-02T17:00',
      '2027-02-03T05:00',
      '2027-02-03T17:00',
    ]);
  });

  test.each([{ active: false }, { endDate: '2027-01-30' }])('%j gets no reminder', (overrides) => {
    expect(planInstants([createMedication(overrides)])).toEqual([]);
  });

  test("today's past doses get no reminder", () => {
    expect(planInstants([createMedication({ endDate: '2027-01-31' })])).toEqual([
      '2027-01-31T17:00',
    ]);
  });

  test('a dose that was marked early gets no reminder', () => {
    const medication = createMedication(COURSE);
    expect(planMedicationReminders([medication], [createDoseLog(medication)], NOW)).toHaveLength(5);
  });

  test.each([{}, COURSE])('equal times are merged: %j', (dates) => {
    const medications = [createMedication(dates), createMedication(dates)];
    const reminders = planMedicationReminders(medications, [], NOW);
    expect(reminders).toHaveLength(planInstants(medications.slice(1)).length);
    expect(reminders[0]?.medications).toEqual(medications);
  });

  test('a daily reminder also stands for a course at the same time', () => {
    expect(
      planMedicationReminders([createMedication(), createMedication(COURSE)], [], NOW),
    ).toMatchObject([
      { time: '08:00', coversCourses: true },
      { time: '20:00', coversCourses: true },
    ]);
  });

  describe('with 12 distinct times a day for 10 days', () => {
    const medications = [0, 30].map((minute) =>
      createMedication({
        startDate: '2027-02-01',
        endDate: '2027-02-10',
        times: createTimes(minute),
      }),
    );

    test('plans 59 doses and then one renewal notice', () => {
      const types = planMedicationReminders(medications, [], NOW).map(({ type }) => type);
      expect(types).toEqual([...Array(59).fill('dose'), 'renewal']);
    });

    test('a later plan reaches the end of the course without a renewal notice', () => {
      const reminders = planMedicationReminders(medications, [], new Date('2027-02-06T00:00Z'));
      expect(reminders.map(({ type }) => type)).toEqual(Array(60).fill('dose'));
    });

    test('daily reminders count towards the limit', () => {
      expect(planInstants([...medications, createMedication({ times: ['07:00'] })])).toHaveLength(
        60,
      );
    });
  });

  test('an open-ended medication that starts next year ends with a renewal notice', () => {
    const medication = createMedication({ startDate: '2028-02-01', times: ['08:00'] });
    expect(planMedicationReminders([medication], [], NOW).at(-1)?.type).toBe('renewal');
  });

  test('more daily times than the limit fall back to the soonest doses', () => {
    const medications = Array.from({ length: 11 }, (_, minute) =>
      createMedication({ times: createTimes(minute) }),
    );
    const instants = planInstants(medications);
    expect([instants.length, instants[0]]).toEqual([60, '2027-01-31T13:00']);
  });

  test.each([
    ['skipped', '2027-03-28', '2027-03-28T01:30'],
    ['repeated', '2027-10-31', '2027-10-31T00:30'],
  ])('a dose in the %s hour in Berlin is announced once', (_hour, date, expected) => {
    setTimeZone('Europe/Berlin');
    expect(
      planInstants([createMedication({ startDate: date, endDate: date, times: ['02:30'] })]),
    ).toEqual([expected]);
  });

  test.each([
    ['Europe/London', '2027-02-01T08:00'],
    ['Europe/Istanbul', '2027-02-01T05:00'],
  ])('08:00 is local time in %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(planInstants([createMedication(COURSE)])[0]).toBe(expected);
  });
});

describe('planAppointmentReminders', () => {
  const createAppointment = (day: number, status = 'confirmed') => ({
    status,
    startsAt: `2027-02-0${day}T07:30:00Z`,
  });
  const planDays = (appointments: ReturnType<typeof createAppointment>[]) =>
    planAppointmentReminders(appointments, NOW).map(({ timestamp }) =>
      new Date(timestamp).getDate(),
    );

  test('reminds of the nearest four on the day before', () => {
    expect(planDays([9, 8, 7, 6, 5].map((day) => createAppointment(day)))).toEqual([4, 5, 6, 7]);
  });

  test('ignores an appointment that is not confirmed', () => {
    expect(planDays([createAppointment(5, 'requested')])).toEqual([]);
  });

  test('ignores an appointment that is less than a day away', () => {
    expect(planDays([createAppointment(1)])).toEqual([]);
  });
});

test.each([
  ['2027-02-01T23:50:00', '2027-02-01'],
  ['2027-02-02T00:10:00', '2027-02-01'],
])('a 23:50 reminder delivered at %s announces the dose of %s', (deliveredAt, expected) => {
  expect(getAnnouncedDate('23:50', new Date(deliveredAt))).toBe(expected);
});

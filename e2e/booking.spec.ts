import type { Page } from '@playwright/test';

import {
  cancelAppointment,
  completeAppointment,
  confirmAppointment,
  getAppointment,
  getCentre,
  listAppointments,
  updateCentreHours,
} from '@/types/generated';
import { formatWeekdayDate } from '@/utils/dates';

import { createPatient, createStaff } from './support/accounts';
import { navigateTo, openApp } from './support/app';
import { bookConfirmedVisit, bookFirstSlot, createEndedVisit } from './support/appointments';
import { pressButton } from './support/buttons';
import { getDeviceState, setDeviceState } from './support/device';
import { expect, test } from './support/test';

const HALF_HOUR_MS = 30 * 60_000;
const ISTANBUL_OFFSET_MS = 3 * 60 * 60_000;
const TIME_PATTERN = /^\d\d:\d\d$/;

const getCalendarEvents = async (page: Page) => (await getDeviceState(page)).calendarEvents;

/** The first half-hour mark in Istanbul that is at least an hour ahead. */
function getSlotOneHourAhead() {
  const instantMs = (Math.ceil(Date.now() / HALF_HOUR_MS) + 2) * HALF_HOUR_MS;
  const text = new Date(instantMs + ISTANBUL_OFFSET_MS).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

test('acceptance 6: no slot is offered on a closed Sunday, or 1 hour ahead', async ({ page }) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  const allDay = [{ open: '00:00', close: '24:00' }];
  const hours = Object.fromEntries([1, 2, 3, 4, 5, 6].map((weekday) => [weekday, allDay]));
  await updateCentreHours({ client: staff.client, body: { hours } });
  await openApp(page, patient);
  await navigateTo(page, 'Booking', { centreId: staff.centreId, serviceId: staff.serviceId });
  await expect(page.getByRole('radio', { name: TIME_PATTERN }).first()).toBeVisible();

  const { date, time } = getSlotOneHourAhead();
  const day = page.getByRole('radio', { name: formatWeekdayDate(date, 'en') });
  await day.click();
  await expect(day).toBeChecked();
  await expect(page.getByRole('radio', { name: time })).toHaveCount(0);

  await page
    .getByRole('radio', { name: /^Sunday/ })
    .first()
    .click();
  await expect(page.getByText('Closed on this day')).toBeVisible();
  await expect(page.getByRole('radio', { name: TIME_PATTERN })).toHaveCount(0);
});

test('acceptance 7: a confirmed appointment is added to the calendar', async ({
  page,
  openSecondPhone,
}) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  const { id, startsAt } = await bookFirstSlot(patient, staff);
  await openApp(page, patient);
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await page
    .getByRole('button', { name: /Zirconia crown.*Requested/ })
    .last()
    .click();

  const staffPage = await openSecondPhone(staff);
  await staffPage.getByRole('tab', { name: 'Calendar, 1 new' }).click();
  await staffPage.getByRole('tab', { name: /To answer/ }).click();
  await pressButton(staffPage, 'Confirm');
  await expect(page.getByText('Confirmed by the centre')).toBeVisible();
  await pressButton(page, 'Add to calendar');

  await expect(page.getByText('In your calendar')).toBeVisible();
  const { data } = await getAppointment({ client: patient.client, path: { appointment_id: id } });
  expect(data.status).toBe('confirmed');
  expect(await getCalendarEvents(page)).toMatchObject([
    { id: data.calendarEventId, startsAt: new Date(startsAt).toISOString() },
  ]);
});

test('acceptance 12: a completed visit takes one review', async ({ page }) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  const appointmentId = await createEndedVisit(patient, staff);
  await completeAppointment({ client: staff.client, path: { appointment_id: appointmentId } });
  await openApp(page, patient);
  await navigateTo(page, 'AppointmentDetail', { appointmentId });

  await pressButton(page, 'Leave a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await pressButton(page, 'Submit review');

  await expect(page.getByRole('heading', { name: 'Your review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave a review' })).toHaveCount(0);
  await navigateTo(page, 'VisitReview', { appointmentId });
  await expect(page.getByText('This visit can’t be reviewed')).toBeVisible();
  const { data } = await getCentre({ client: patient.client, path: { centre_id: staff.centreId } });
  expect(data.ratingAvg).toBe(4);
});

test('a cancellation deletes the event only on the phone that wrote it', async ({
  page,
  openSecondPhone,
}) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  const { id: appointmentId } = await bookConfirmedVisit(patient, staff);
  await openApp(page, patient);
  await navigateTo(page, 'AppointmentDetail', { appointmentId });
  await page.getByRole('button', { name: 'Add to calendar' }).dblclick();
  await expect(page.getByText('In your calendar')).toBeVisible();
  const calendarEvents = await getCalendarEvents(page);
  expect(calendarEvents).toHaveLength(1);
  await page.goto('about:blank');
  await cancelAppointment({
    client: staff.client,
    path: { appointment_id: appointmentId },
    body: { reason: 'The dentist is ill' },
  });

  // On the second phone, the same event id names an unrelated event.
  const secondPage = await openSecondPhone(patient);
  await setDeviceState(secondPage, { calendarEvents, permissions: { calendar: 'granted' } });
  await Promise.all([secondPage.waitForResponse(/outdated-calendar-events/), secondPage.reload()]);
  await page.goto('/');

  await expect.poll(() => getCalendarEvents(page)).toEqual([]);
  expect(await getCalendarEvents(secondPage)).toEqual(calendarEvents);
});

test('rescheduling by half an hour moves the calendar event', async ({ page }) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  const original = await bookConfirmedVisit(patient, staff);
  await openApp(page, patient);
  await navigateTo(page, 'AppointmentDetail', { appointmentId: original.id });
  await pressButton(page, 'Add to calendar');

  await pressButton(page, 'Reschedule');
  await page.getByRole('radio', { name: formatWeekdayDate(original.localDate, 'en') }).click();
  await page.getByRole('radio', { name: '09:30' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send request');
  await pressButton(page, 'View appointment');
  const { data } = await listAppointments({ client: patient.client });
  const path = { appointment_id: data.items[1]?.id ?? '' };
  await confirmAppointment({ client: staff.client, path });

  const startsAt = new Date(Date.parse(original.startsAt) + HALF_HOUR_MS).toISOString();
  await expect.poll(() => getCalendarEvents(page)).toMatchObject([{ startsAt }]);
});

test.describe('seen from Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('09:00 in Istanbul is 07:00 before the clocks change, and 08:00 after', async ({ page }) => {
    const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
    const days = ['2027-03-26', '2027-03-29'].map((localDate) => ({
      localDate,
      isOpen: true,
      slots: [{ startsAt: `${localDate}T06:00:00Z`, localTime: '09:00' }],
    }));
    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(/\/slots$/, (route) => route.fulfill({ json: { days }, headers }));
    await openApp(page, patient);
    await navigateTo(page, 'Booking', { centreId: staff.centreId, serviceId: staff.serviceId });

    await page.getByRole('radio', { name: '09:00' }).click();
    await expect(page.getByText('İstanbul time. 09:00 is 07:00 where you are.')).toBeVisible();
    await page.getByRole('radio', { name: /29 March/ }).click();
    await page.getByRole('radio', { name: '09:00' }).click();
    await expect(page.getByText('İstanbul time. 09:00 is 08:00 where you are.')).toBeVisible();
  });
});

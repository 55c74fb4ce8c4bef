import type { Page } from '@playwright/test';

import { type AppointmentStatus, listAppointments } from '@/types/generated';

import { type Account, createPatient, createStaff, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { bookConfirmedVisit, bookFirstSlot, createEndedVisit } from '../support/appointments';
import { setDeviceState } from '../support/device';
import { captureScreens } from './captureScreens';

async function openAppointments(page: Page, patient: Account) {
  await openApp(page, patient);
  await navigateTo(page, 'PatientTabs', { screen: 'Appointments' });
}

async function openCalendar(page: Page, staff: Account) {
  await openApp(page, staff);
  await navigateTo(page, 'CentreTabs', { screen: 'Calendar' });
}

async function openSeededAppointment(page: Page, status: AppointmentStatus) {
  const patient = await signInAs('patient@esen.test');
  const segment = status === 'confirmed' || status === 'requested' ? 'upcoming' : 'past';
  const { data } = await listAppointments({ client: patient.client, query: { segment } });
  const appointmentId = data.items.find((item) => item.status === status)?.id ?? '';
  await openApp(page, patient);
  await navigateTo(page, 'AppointmentDetail', { appointmentId });
  await page.getByText(/^\d\d:\d\d – \d\d:\d\d$/).waitFor();
}

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).first().click();

captureScreens('appointments', {
  async offline({ page, getT, capture }) {
    await openAppointments(page, await signInAs('patient@esen.test'));
    await page.getByText('Teeth whitening').waitFor();
    await capture('upcoming');
    await page.getByRole('tab', { name: getT('appointments')('list.past') }).click();
    await page.getByText('Root canal treatment').waitFor();
    await capture('past');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: /Root canal treatment/ }).click();
    await page.getByText(getT('appointments')('timeline.completed')).waitFor();
  },

  async 'past-empty'({ page, getT, capture }) {
    await openAppointments(page, await createPatient());
    await page.getByText(getT('appointments')('list.upcomingEmptyTitle')).waitFor();
    await capture('upcoming-empty');
    await page.getByRole('tab', { name: getT('appointments')('list.past') }).click();
    await page.getByText(getT('appointments')('list.pastEmptyTitle')).waitFor();
  },

  async loading({ page }) {
    await stallRequests(page, '/appointments');
    await openAppointments(page, await createPatient());
  },

  async error({ page, getT }) {
    await failRequests(page, '/appointments');
    await openAppointments(page, await createPatient());
    await page.getByText(getT('common')('loadFailed')).waitFor();
  },

  async 'calendar-denied'({ page, getT, capture }) {
    const t = getT('appointments');
    await openSeededAppointment(page, 'confirmed');
    await capture('confirmed');
    await pressButton(page, t('actions.cancel'));
    await capture('cancel');
    await pressButton(page, t('cancelSheet.keep'));
    await setDeviceState(page, { permissions: { calendar: 'denied' } });
    await pressButton(page, t('calendarEvent.add'));
  },

  async rescheduling({ page, getT, capture }) {
    const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
    const { id: appointmentId } = await bookConfirmedVisit(patient, staff);
    await openApp(page, patient);
    await navigateTo(page, 'AppointmentDetail', { appointmentId });
    await pressButton(page, getT('appointments')('calendarEvent.add'));
    await pressButton(page, getT('appointments')('actions.reschedule'));
    await page
      .getByRole('radio', { name: /^\d\d:\d\d$/ })
      .last()
      .click();
    await pressButton(page, getT('common')('continue'));
    await capture('reschedule-summary');
    await pressButton(page, getT('booking')('summary.send'));
    await pressButton(page, getT('booking')('sent.view'));
    await capture('replacement');
    await pressButton(page, getT('appointments')('notice.viewCurrent'));
    await page.getByText(getT('appointments')('calendarEvent.present')).last().waitFor();
  },

  requested: ({ page }) => openSeededAppointment(page, 'requested'),
  declined: ({ page }) => openSeededAppointment(page, 'declined'),

  async review({ page, getT }) {
    await openSeededAppointment(page, 'completed');
    await pressButton(page, getT('appointments')('actions.review'));
    await page.getByRole('radio', { name: getT('common')('starCount', { count: 4 }) }).click();
  },
});

captureScreens('calendar', {
  async decline({ page, getT, capture }) {
    const t = getT('calendar');
    await openCalendar(page, await signInAs('staff@esen.test'));
    await page
      .getByText(/^\d\d:\d\d$/)
      .or(page.getByText(t('dayEmptyTitle')))
      .first()
      .waitFor();
    await capture('schedule');
    await page.getByRole('tab', { name: t('awaiting') }).click();
    await page
      .getByRole('button', { name: t('confirm.label') })
      .first()
      .waitFor();
    await capture('awaiting');
    await pressButton(page, t('decline.label'));
    await pressButton(page, t('reasons.specialistAway'));
  },

  async 'no-show'({ page, getT, capture }) {
    const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
    const request = await bookFirstSlot(patient, staff, 'I will bring last year’s X-ray.');
    await openApp(page, staff);
    await navigateTo(page, 'AppointmentDetail', { appointmentId: request.id });
    await page.getByText(request.note).waitFor();
    await capture('request');
    const appointmentId = await createEndedVisit(patient, staff);
    await navigateTo(page, 'AppointmentDetail', { appointmentId });
    await pressButton(page, getT('calendar')('mark_no_show.label'));
  },

  async 'awaiting-empty'({ page, getT, capture }) {
    const t = getT('calendar');
    await openCalendar(page, await createStaff());
    await page.getByText(t('dayEmptyTitle')).waitFor();
    await capture('day-empty');
    await page.getByRole('tab', { name: t('awaiting') }).click();
  },

  async error({ page, getT }) {
    await failRequests(page, /^\/calendar/);
    await openCalendar(page, await createStaff());
    await page.getByText(getT('common')('loadFailed')).last().waitFor();
  },
});

import type { Page } from '@playwright/test';

import { type AppointmentStatus, listAppointments } from '@/types/generated';

import { type Account, createPatient, createStaff, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { bookConfirmedVisit, bookFirstSlot, createEndedVisit } from '../support/appointments';
import { getButton, pressButton } from '../support/buttons';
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
  await page.getByText(/^\d\d:\d\d–\d\d:\d\d$/).waitFor();
}

captureScreens('appointments', {
  async offline({ page, getT, capture }) {
    await openAppointments(page, await signInAs('patient@esen.test'));
    await page.getByText('Teeth whitening').waitFor();
    await capture('upcoming');
    await page.getByRole('tab', { name: getT('appointments')('list.past') }).click();
    await page.getByText('Root canal treatment').waitFor();
    await capture('past');
    await page.context().setOffline(true);
    await pressButton(page, /Root canal treatment/);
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
    await getButton(page, t('actions.cancel')).first().click();
    await capture('cancel');
    await getButton(page, t('cancelSheet.keep')).first().click();
    await setDeviceState(page, { permissions: { calendar: 'denied' } });
    await getButton(page, t('calendarEvent.add')).first().click();
  },

  async rescheduling({ page, getT, capture }) {
    const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
    const { id: appointmentId } = await bookConfirmedVisit(patient, staff);
    await openApp(page, patient);
    await navigateTo(page, 'AppointmentDetail', { appointmentId });
    await getButton(page, getT('appointments')('calendarEvent.add')).first().click();
    await getButton(page, getT('appointments')('actions.reschedule')).first().click();
    await page
      .getByRole('radio', { name: /^\d\d:\d\d$/ })
      .last()
      .click();
    await getButton(page, getT('common')('continue')).first().click();
    await capture('reschedule-summary');
    await getButton(page, getT('booking')('summary.send')).first().click();
    await getButton(page, getT('booking')('sent.view')).first().click();
    await capture('replacement');
    await getButton(page, getT('appointments')('notice.viewCurrent')).first().click();
    await page.getByText(getT('appointments')('calendarEvent.present')).last().waitFor();
  },

  requested: ({ page }) => openSeededAppointment(page, 'requested'),
  declined: ({ page }) => openSeededAppointment(page, 'declined'),

  async review({ page, getT }) {
    await openSeededAppointment(page, 'completed');
    await getButton(page, getT('appointments')('actions.review')).first().click();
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
    await getButton(page, t('decline.label')).first().click();
    await getButton(page, t('reasons.specialistAway')).first().click();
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
    await getButton(page, getT('calendar')('mark_no_show.label')).first().click();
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

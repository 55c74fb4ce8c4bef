import type { Page } from '@playwright/test';

import { confirmAppointment, listAppointments } from '@/types/generated';
import { formatWeekdayDate } from '@/utils/dates';

import { createPatient, createStaff, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { bookFirstSlot } from '../support/appointments';
import { pressButton } from '../support/buttons';
import { captureScreens } from './captureScreens';

const TIME_PATTERN = /^\d\d:\d\d$/;

async function openTimeStep(page: Page) {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  await openApp(page, patient);
  await navigateTo(page, 'Booking', { centreId: staff.centreId, serviceId: staff.serviceId });
  return staff;
}

captureScreens('booking', {
  async month({ page, getT, capture }) {
    const patient = await signInAs('patient@esen.test');
    const { data } = await listAppointments({ client: patient.client });
    await openApp(page, patient);
    await navigateTo(page, 'Booking', { centreId: data.items[0]?.centreId ?? '' });
    await page.getByRole('radio', { name: /Zirconia crown/ }).click();
    await capture('service');
    await page.getByRole('button', { name: getT('common')('continue') }).click();
    await page.getByRole('radio', { name: TIME_PATTERN }).nth(3).click();
    await capture('time');
    await page
      .getByRole('radio', { name: getT('booking')('time.closed') })
      .first()
      .click();
    await capture('closed-day');
    await pressButton(page, getT('booking')('time.month'));
  },

  async sent({ page, language, getT, capture }) {
    const staff = await openTimeStep(page);
    const sendButton = page.getByRole('button', { name: getT('booking')('summary.send') });
    const continueButton = page.getByRole('button', { name: getT('common')('continue') });
    const conflict = await bookFirstSlot(await createPatient(), staff);
    await page
      .getByRole('radio', { name: formatWeekdayDate(conflict.localDate, language) })
      .click();
    await page.getByRole('radio', { name: conflict.localTime }).click();
    await continueButton.click();
    await capture('summary');
    await confirmAppointment({ client: staff.client, path: { appointment_id: conflict.id } });
    await sendButton.click();
    await page.getByText(getT('errors')('slot_taken')).waitFor();
    await capture('slot-taken');
    await page.getByRole('radio', { name: '14:00' }).click();
    await continueButton.click();
    await sendButton.click();
    await page.getByText(getT('booking')('sent.title')).waitFor();
  },

  async loading({ page, getT }) {
    await stallRequests(page, /\/slots$/);
    await openTimeStep(page);
    await page.getByText(getT('booking')('time.prompt')).waitFor();
  },

  async error({ page, getT }) {
    await failRequests(page, /\/slots$/);
    await openTimeStep(page);
    await page.getByText(getT('common')('loadFailed')).waitFor();
  },
});

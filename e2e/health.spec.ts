import type { Page } from '@playwright/test';

import { listHealthChanges } from '@/types/generated';

import { type Account, createPatient, createStaff } from './support/accounts';
import { navigateTo, openApp } from './support/app';
import { getButton, pressButton } from './support/buttons';
import { getDeviceState, pickDateOrTime, respondToNotification } from './support/device';
import { DENTAL_COMPLAINT, sendCentreOffer, sendDentalRequest } from './support/requests';
import { expect, test } from './support/test';

async function getReminderTimes(page: Page) {
  return (await getDeviceState(page)).reminders.map(({ data }) => data.time).sort();
}

/** Keeps the local date from changing during a test. */
async function openHealth(page: Page, patient?: Account) {
  const noon = new Date().setUTCHours(9, 0, 0, 0);
  await page.clock.setSystemTime(noon);
  if (patient) await openApp(page, patient);
  await page.getByRole('tab', { name: 'Health' }).click();
}

async function addMedication(page: Page, name: string) {
  await pressButton(page, 'Add a medication');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Add a time');
  await pressButton(page, 'Save');
  await expect.poll(() => getReminderTimes(page)).toEqual(['08:00', '20:00']);
}

test('acceptance 9: four taps on +500 reach the goal of 2000 ml', async ({ page }) => {
  await openHealth(page, await createPatient());

  await getButton(page, 'Add 500 ml').click({ clickCount: 4 });

  const ring = page.getByRole('progressbar', { name: '2,000 of 2,000 ml today' });
  await expect(ring).toContainText('100%');
  await expect(page.getByText('2,000', { exact: true })).toBeVisible();
});

test('acceptance 10: an inactive medication has no scheduled notifications', async ({ page }) => {
  await openHealth(page, await createPatient());
  await addMedication(page, 'Amoxicillin');

  await page.getByRole('switch', { name: 'Amoxicillin active' }).click();

  await expect.poll(() => getReminderTimes(page)).toEqual([]);
});

test("a reminder's Taken button marks the dose and opens Health", async ({ page }) => {
  await openHealth(page, await createPatient());
  await addMedication(page, 'Amoxicillin');
  await navigateTo(page, 'Account');

  const deliveredAt = await page.evaluate(() => new Date());
  const reminder = (await getDeviceState(page)).reminders.find(({ data }) => data.time === '08:00');
  await respondToNotification(page, { action: 'taken', data: reminder!.data, deliveredAt });

  await expect(getButton(page, 'Amoxicillin, Today 08:00: Taken')).toBeVisible();
});

test('two phones that were edited offline converge', async ({ page, openSecondPhone }) => {
  const patient = await createPatient();
  const countSyncedRecords = async () =>
    (await listHealthChanges({ client: patient.client })).data.items.length;
  await openHealth(page, patient);
  await addMedication(page, 'Amoxicillin');
  await expect.poll(countSyncedRecords).toBe(1);
  const secondPage = await openSecondPhone(patient);
  await openHealth(secondPage);
  await pressButton(secondPage, 'Turn on');
  const phones = [page, secondPage];

  for (const phone of phones) await phone.context().setOffline(true);
  await pressButton(page, 'Add 200 ml');
  await pressButton(secondPage, 'Add 500 ml');
  await pressButton(page, /^Amoxicillin every day/);
  await pressButton(page, 'Edit');
  await pickDateOrTime(getButton(page, 'Time 2: 20:00'), '21:30');
  await pressButton(page, 'Save');
  await page.context().setOffline(false);
  await expect.poll(countSyncedRecords).toBe(2);
  await secondPage.context().setOffline(false);
  await expect.poll(countSyncedRecords).toBe(3);
  await page.reload();
  await page.getByRole('tab', { name: 'Health' }).click();

  for (const phone of phones) {
    await expect(phone.getByRole('progressbar', { name: '700 of 2,000 ml today' })).toBeVisible();
    await expect.poll(() => getReminderTimes(phone)).toEqual(['08:00', '21:30']);
  }
});

test("the next patient on a phone gets none of the previous patient's data", async ({ page }) => {
  const [previous, next, staff] = await Promise.all([
    createPatient(),
    createPatient(),
    createStaff(),
  ]);
  const previousRequestId = await sendDentalRequest(previous, [staff]);
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  await openHealth(page, previous);
  await addMedication(page, 'Amoxicillin');
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByText(DENTAL_COMPLAINT)).toBeVisible();

  await navigateTo(page, 'Account');
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await page.waitForFunction(() => window.preview?.isSignedIn === false);
  frames.length = 0;
  await page.evaluate((session) => window.preview?.signIn(session), {
    token: next.token,
    user: next.user,
  });
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByText('No requests yet')).toBeVisible();
  await expect.poll(() => frames.join()).toContain('ready');
  await sendCentreOffer(staff, previousRequestId);
  // Events arrive in order, so the next patient's own offer ends the wait for a stray one.
  const nextRequestId = await sendDentalRequest(next, [staff]);
  await sendCentreOffer(staff, nextRequestId);
  await expect.poll(() => frames.join()).toContain(nextRequestId);

  expect(frames.join()).not.toContain(previousRequestId);
  expect(await getReminderTimes(page)).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(
    previous.user.id,
  );
  await page.getByRole('tab', { name: 'Health' }).click();
  await expect(page.getByText('No medications yet')).toBeVisible();
});

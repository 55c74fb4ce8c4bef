import type { Page } from '@playwright/test';

import { getInboxRequest } from '@/types/generated';

import { createCentre, createEmail, createPatient, createStaff } from './support/accounts';
import { navigateTo, openApp } from './support/app';
import { getButton } from './support/buttons';
import { API_URL } from './support/environment';
import { DENTAL_COMPLAINT, sendDentalRequest } from './support/requests';
import { openConnectedApp } from './support/socket';
import { expect, test } from './support/test';

async function signInByEmail(page: Page) {
  const email = createEmail();
  await openApp(page);
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  const mailbox = await page.request.get(`${API_URL}/dev/mailbox`, { params: { email } });
  await codeField.fill((await mailbox.json()).code);
}

test('a new patient signs in by code, onboards and reaches Home', async ({ page }) => {
  await signInByEmail(page);

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Işık');
  await page.getByRole('button', { name: 'City' }).click();
  await page.getByRole('searchbox').fill('ISTANBUL');
  await page.getByRole('radio', { name: 'İstanbul' }).click();
  await page.getByRole('checkbox', { name: /I consent/ }).click();
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('staff join a centre with its invite code and reach the Inbox', async ({ page }) => {
  const { inviteCode } = await createCentre();
  await signInByEmail(page);

  await page.getByRole('radio', { name: 'I work at a health centre' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Derya');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode.toLowerCase());
  await page.getByRole('button', { name: 'Join centre' }).click();

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a banner opens the request that it announces', async ({ page }) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  await openConnectedApp(page, staff);

  await sendDentalRequest(patient, [staff]);
  await page.getByRole('alert').getByRole('button', { name: 'New request' }).click();

  await expect(getButton(page, /offer/i)).toBeVisible();
});

test('a patient sees who opened a request and ends that centre’s access', async ({ page }) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  const requestId = await sendDentalRequest(patient, [staff]);
  const openRequest = () =>
    getInboxRequest({ client: staff.client, path: { request_id: requestId } });
  await openRequest();
  await openApp(page, patient);
  await navigateTo(page, 'AccessLog');
  await expect(page.getByText('Opened your request')).toBeVisible();

  await page.getByRole('tab', { name: 'Who has access' }).click();
  await page.getByRole('button', { name: `End access for ${staff.centreName}` }).click();
  await page.getByRole('button', { name: 'End access' }).click();

  await expect(page.getByText('No centre has access')).toBeVisible();
  expect(JSON.stringify((await openRequest()).data)).not.toContain(DENTAL_COMPLAINT);
});

test('a patient downloads their data as one archive', async ({ page }) => {
  await openApp(page, await createPatient());
  await navigateTo(page, 'Account');
  await page.getByRole('button', { name: 'Export my data' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create archive' }).click();

  expect((await download).suggestedFilename()).toBe('esen-my-data.zip');
});

test('deleting the account returns to Welcome', async ({ page }) => {
  await openApp(page, await createPatient());
  await navigateTo(page, 'Account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
});

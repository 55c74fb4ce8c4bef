import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { bookFirstSlot } from './support/appointments';
import { getButton, pressButton } from './support/buttons';
import { createConversation, postMessage } from './support/messages';
import { reconnect, restartOffline } from './support/offline';
import { DENTAL_COMPLAINT, sendDentalRequest } from './support/requests';
import { expect, test } from './support/test';

async function createHistory() {
  const { patient, staff, threadId } = await createConversation();
  await sendDentalRequest(patient, [staff]);
  await bookFirstSlot(patient, staff);
  await postMessage(patient, threadId, 'Is there parking?');
  return { patient, staff };
}

/** Opens each tab, and expects a button whose name contains the given text. */
async function expectTabContent(page: Page, contentByTab: Record<string, string>) {
  for (const [tab, content] of Object.entries(contentByTab)) {
    await page.getByRole('tab', { name: new RegExp(`^${tab}(,|$)`) }).click();
    await expect(page.getByRole('button', { name: content }).first()).toBeVisible();
  }
}

test('a patient’s lists open from the cache after a cold start offline', async ({ page }) => {
  const { patient } = await createHistory();
  const contentByTab = {
    Requests: DENTAL_COMPLAINT,
    Appointments: 'Zirconia crown',
    Messages: 'Is there parking?',
    Home: 'min read',
  };
  await openApp(page, patient);
  await expectTabContent(page, contentByTab);

  await restartOffline(page);

  await expectTabContent(page, contentByTab);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
});

test('a centre’s lists open from the cache after a cold start offline', async ({ page }) => {
  const { staff } = await createHistory();
  const contentByTab = { Messages: 'Is there parking?', Inbox: DENTAL_COMPLAINT };
  await openApp(page, staff);
  await expectTabContent(page, contentByTab);

  await restartOffline(page);

  await expectTabContent(page, contentByTab);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
});

test('a centre reads a listed request offline, and can reply after reconnecting', async ({
  page,
}) => {
  const { staff } = await createHistory();
  await openApp(page, staff);
  await getButton(page, /molar/).waitFor();
  await restartOffline(page);

  await pressButton(page, /molar/);

  await expect(page.getByText(/^Connect to the internet to see the files/)).toBeVisible();
  await expect(page.getByText(DENTAL_COMPLAINT).last()).toBeVisible();
  await reconnect(page);
  await expect(getButton(page, 'Make an offer')).toBeVisible();
});

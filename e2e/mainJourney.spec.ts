import type { Page } from '@playwright/test';

import { createPatient, createStaff } from './support/accounts';
import { openApp } from './support/app';
import { pressButton } from './support/buttons';
import { chooseFiles } from './support/device';
import { createPhoto } from './support/photos';
import { DENTAL_COMPLAINT, waitForMatcher } from './support/requests';
import { expect, test } from './support/test';

async function sendRequest(page: Page, centreNames: string[]): Promise<void> {
  await pressButton(page, 'Describe your complaint');
  await page.getByRole('textbox', { name: 'Your complaint' }).fill(DENTAL_COMPLAINT);
  await pressButton(page, 'Match');
  await pressButton(page, 'Continue');
  await chooseFiles(page.getByRole('button', { name: 'Choose photos' }), [
    createPhoto('molar.png'),
  ]);
  await expect(page.getByText(/^Attached/)).toBeVisible();
  await pressButton(page, 'Continue');
  for (const name of centreNames) {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send to 2 centres');
  await pressButton(page, 'View request');
}

async function sendOffer(page: Page, priceMin: string, priceMax: string): Promise<void> {
  await page.getByRole('button', { name: DENTAL_COMPLAINT }).click();
  await expect(page.getByRole('img', { name: /^molar\./ })).toHaveJSProperty('naturalWidth', 1);
  await pressButton(page, 'Make an offer');
  await page.getByRole('textbox', { name: 'Price from' }).fill(priceMin);
  await page.getByRole('textbox', { name: 'Up to' }).fill(priceMax);
  await page.getByRole('checkbox', { name: 'Crown' }).click();
  await pressButton(page, 'Send offer');
  await expect(page.getByRole('button', { name: 'Withdraw offer' })).toBeVisible();
}

async function bookVisit(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Zirconia crown' }).click();
  await pressButton(page, 'Continue');
  await page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .last()
    .click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send request');
  await pressButton(page, 'View appointment');
}

test.beforeAll(async () => waitForMatcher(await createPatient()));

test('a complaint becomes a confirmed appointment', async ({ page, openSecondPhone }) => {
  test.slow();
  const [patient, chosen, other] = await Promise.all([
    createPatient(),
    createStaff(),
    createStaff(),
  ]);
  await openApp(page, patient);
  const chosenPage = await openSecondPhone(chosen);
  const otherPage = await openSecondPhone(other);

  await sendRequest(page, [chosen.centreName, other.centreName]);
  await sendOffer(otherPage, '11,000', '15,500');
  await sendOffer(chosenPage, '9.500', '12.000');

  await expect(page.getByText('Seen by 2 of 2 centres')).toBeVisible();
  const offer = page.getByRole('group', { name: `Offer from ${chosen.centreName}` });
  await expect(offer).toContainText(/Lowest.*₺9,500 – 12,000.*Crown/);
  await offer.getByRole('button', { name: 'Accept' }).click();
  await pressButton(page, 'Accept and book');
  await expect(otherPage.getByText('This request is closed')).toBeVisible();
  await expect(chosenPage.getByText('The patient accepted your offer.')).toBeVisible();

  await bookVisit(page);
  await pressButton(chosenPage, 'Back');
  await chosenPage.getByRole('tab', { name: 'Calendar' }).click();
  await chosenPage.getByRole('tab', { name: 'To answer' }).click();
  await pressButton(chosenPage, 'Confirm');

  await expect(page.getByText('Confirmed by the centre')).toBeVisible();
});

import type { Page } from '@playwright/test';

import { getInboxRequest, getRequest, listAreas } from '@/types/generated';

import { createPatient, createStaff } from './support/accounts';
import { navigateTo, openApp } from './support/app';
import { getButton, pressButton } from './support/buttons';
import { chooseFiles } from './support/device';
import { createPhoto } from './support/photos';
import {
  DENTAL_COMPLAINT,
  sendCentreOffer,
  sendDentalRequest,
  waitForMatcher,
} from './support/requests';
import { expect, test } from './support/test';

async function enterComplaint(page: Page, complaint: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your complaint' }).fill(complaint);
}

async function openFilesStep(page: Page): Promise<void> {
  await enterComplaint(page, DENTAL_COMPLAINT);
  await pressButton(page, 'Match');
  await pressButton(page, 'Continue');
}

test.beforeAll(async () => waitForMatcher(await createPatient()));

test('acceptance 1: a new patient sees the empty Requests list, and starts a request', async ({
  page,
}) => {
  await openApp(page, await createPatient());

  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByText('No requests yet')).toBeVisible();
  await pressButton(page, 'Start a request');

  await expect(page.getByRole('heading', { name: 'New request' })).toBeVisible();
});

test('acceptance 2: a dental complaint gets listed areas and the disclaimer', async ({ page }) => {
  const patient = await createPatient();
  const { data: areas } = await listAreas({ client: patient.client, query: { limit: 100 } });
  await openApp(page, patient);
  await pressButton(page, 'Describe your complaint');

  await enterComplaint(page, DENTAL_COMPLAINT);
  await pressButton(page, 'Match');

  await expect(page.getByText('This is not a diagnosis; consult a physician.')).toBeVisible();
  const suggestions = page.getByRole('radiogroup', { name: 'Suggested areas' }).getByRole('radio');
  await expect(suggestions.first()).toHaveAccessibleName(/^Dental/);
  expect(await suggestions.count()).toBeLessThanOrEqual(3);
  const areaName = new RegExp(`^(${areas.items.map(({ nameEn }) => nameEn).join('|')})`);
  for (const suggestion of await suggestions.all()) {
    await expect(suggestion).toHaveAccessibleName(areaName);
  }
});

test('acceptance 3: 10 characters cannot be matched, and a sixth file is refused', async ({
  page,
}) => {
  await openApp(page, await createPatient());
  await navigateTo(page, 'NewRequest');
  await enterComplaint(page, 'Tooth pain');
  await expect(getButton(page, 'Match')).toBeDisabled();

  await openFilesStep(page);
  const photos = [1, 2, 3, 4, 5, 6].map((number) => createPhoto(`photo-${number}.png`));
  await chooseFiles(getButton(page, 'Choose photos'), photos);

  await expect(page.getByRole('alert')).toContainText('You can attach up to 5 files.');
  await expect(page.getByText(/^Attached/)).toHaveCount(5);
  await expect(page.getByText('photo-6.png')).toBeHidden();
});

test('acceptance 4: an offer reaches the open list, with a push', async ({ page }) => {
  const [patient, first, second] = await Promise.all([
    createPatient(),
    createStaff(),
    createStaff(),
  ]);
  const requestId = await sendDentalRequest(patient, [first, second]);
  await openApp(page, patient);
  await page.getByRole('tab', { name: 'Requests' }).click();
  const card = page.getByRole('button', { name: DENTAL_COMPLAINT });
  await expect(card).toContainText('Waiting for offers');

  await sendCentreOffer(first, requestId);

  await expect(page.getByRole('alert')).toContainText('New offer');
  await expect(card).toContainText('1 offer');
  await expect(card).toContainText('Offered');
});

test('acceptance 5: accepting an offer expires the other, and opens Booking', async ({ page }) => {
  const [patient, chosen, other] = await Promise.all([
    createPatient(),
    createStaff(),
    createStaff(),
  ]);
  const requestId = await sendDentalRequest(patient, [chosen, other]);
  await Promise.all([sendCentreOffer(chosen, requestId), sendCentreOffer(other, requestId)]);
  await openApp(page, patient);
  await navigateTo(page, 'RequestDetail', { requestId });
  const getOffer = (name: string) => page.getByRole('group', { name: `Offer from ${name}` });

  await getOffer(chosen.centreName).getByRole('button', { name: 'Accept' }).click();
  await pressButton(page, 'Accept and book');

  await expect(page.getByRole('heading', { name: 'Book appointment' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getOffer(other.centreName)).toContainText('Expired');
  const { data } = await getRequest({ client: patient.client, path: { request_id: requestId } });
  expect(data.status).toBe('accepted');
});

test('acceptance 11: a centre that was not asked gets nothing by id', async ({ page }) => {
  const [patient, target, outsider] = await Promise.all([
    createPatient(),
    createStaff(),
    createStaff(),
  ]);
  const requestId = await sendDentalRequest(patient, [target]);
  await openApp(page, outsider);

  await navigateTo(page, 'InboxRequest', { requestId });

  await expect(page.getByText('This is no longer available.')).toBeVisible();
  await expect(page.getByText(DENTAL_COMPLAINT)).toBeHidden();
  for (const readRequest of [getInboxRequest, getRequest]) {
    const options = { client: outsider.client, path: { request_id: requestId } };
    const response = await readRequest(options).catch((error) => error.response);
    expect(response.status).toBe(404);
    expect(JSON.stringify(response.data)).not.toContain('molar');
  }
});

test('a draft and its file survive a restart, and "Request again" copies them', async ({
  page,
}) => {
  const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
  await openApp(page, patient);
  await navigateTo(page, 'NewRequest', { centreId: staff.centreId });
  await openFilesStep(page);
  await chooseFiles(getButton(page, 'Choose photos'), [createPhoto('molar.png')]);
  await expect(page.getByText(/^Attached/)).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByText('1 of 10 selected')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: 'Keep as a draft' }).click();

  await page.reload();
  await pressButton(page, 'Finish your request');
  await pressButton(page, 'Send to 1 centre');
  await pressButton(page, 'View request');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Request again');
  await pressButton(page, 'Match');
  for (const heading of ['Which area', 'Add photos', 'Who should']) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Send to 1 centre');
  await pressButton(page, 'View request');

  await expect(page.getByText('Waiting for offers').filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('img', { name: /^molar\./ })).toHaveJSProperty('naturalWidth', 1);
});

test('a centre that is added later receives the request', async ({ page }) => {
  const [patient, first, added] = await Promise.all([
    createPatient(),
    createStaff(),
    createStaff(),
  ]);
  const requestId = await sendDentalRequest(patient, [first]);
  await openApp(page, patient);
  await navigateTo(page, 'RequestDetail', { requestId });

  await pressButton(page, 'Add centres');
  await page.getByRole('searchbox').fill(added.centreName);
  await page.getByRole('checkbox', { name: added.centreName }).click();
  await pressButton(page, 'Send to 1 centre');

  await expect(page.getByText('Seen by 0 of 2 centres')).toBeVisible();
  const { data } = await getInboxRequest({ client: added.client, path: { request_id: requestId } });
  expect(data.complaint).toBe(DENTAL_COMPLAINT);
});

test('without consent, a complaint stays on the phone until consent is given', async ({ page }) => {
  let matchCount = 0;
  page.on('request', (request) => (matchCount += Number(request.url().endsWith('/match'))));
  await openApp(page, await createPatient({ consentVersion: null }));
  await page.getByRole('textbox', { name: 'Describe your complaint' }).fill(DENTAL_COMPLAINT);
  await pressButton(page, 'Describe your complaint');

  await pressButton(page, 'Match');
  await page.getByRole('checkbox', { name: /^I consent/ }).click();
  expect(matchCount).toBe(0);
  await pressButton(page, 'Give consent');
  await pressButton(page, 'Match');

  await expect(page.getByRole('radio', { name: /^Dental/ })).toBeChecked();
});

import { randomUUID } from 'node:crypto';

import { getCentre, updateCentreHours } from '@/types/generated';

import { createPatient, createStaff } from './support/accounts';
import { navigateTo, openApp } from './support/app';
import { getButton, pressButton } from './support/buttons';
import { chooseFiles, pickDateOrTime } from './support/device';
import { createGradientPhoto } from './support/photos';
import { expect, test } from './support/test';

test('a patient finds centres without Turkish letters, compares them and starts a booking', async ({
  page,
}) => {
  const suffix = randomUUID().slice(0, 8);
  const names = [`Işık Diş ${suffix}`, `IŞIK Klinik ${suffix}`] as const;
  const [patient] = await Promise.all([
    createPatient(),
    ...names.map((name) => createStaff({ name })),
  ]);
  await openApp(page, patient);

  await page.getByRole('button', { name: 'Search centres or treatments' }).click();
  await page.getByRole('searchbox').fill(`isik ISTANBUL ${suffix}`);
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  for (const name of names) await page.getByRole('checkbox', { name: `Compare ${name}` }).click();
  await page.getByRole('button', { name: 'Compare 2 centres' }).click();
  await expect(page.getByLabel(`${names[1]}: ₺9,000 – 13,000`)).toBeVisible();
  await pressButton(page, names[1]);
  await pressButton(page, 'Book');

  await expect(page.getByRole('heading', { name: 'Book appointment' })).toBeVisible();
});

test('a centre is listed once its staff set opening hours', async ({ page }) => {
  const staff = await createStaff();
  await updateCentreHours({ client: staff.client, body: { hours: {} } });
  await openApp(page, staff);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Set your opening hours' }).click();
  await page.getByRole('switch', { name: 'Friday' }).click();
  await pickDateOrTime(page.getByLabel('Friday, closes'), '02:00');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Listed', { exact: true })).toBeVisible();
  const { data } = await getCentre({ client: staff.client, path: { centre_id: staff.centreId } });
  expect(data.hours).toEqual({ 5: [{ open: '09:00', close: '02:00' }] });
});

test('a patient sees the service and the photo that staff add', async ({
  page,
  openSecondPhone,
}) => {
  const [staff, patient] = await Promise.all([createStaff(), createPatient()]);
  await openApp(page, staff);

  await navigateTo(page, 'CentreServices');
  await page.getByRole('button', { name: 'Add a service' }).click();
  await page.getByLabel('Name').fill('Şeffaf plak');
  await page.getByLabel('Lowest price').fill('45.000');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getButton(page, /Şeffaf plak/)).toBeVisible();
  await navigateTo(page, 'CentrePhotos');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await chooseFiles(page.getByRole('dialog').getByRole('button').last(), [
    await createGradientPhoto(page, 200),
  ]);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();

  const patientPage = await openSecondPhone(patient);
  await navigateTo(patientPage, 'CentreProfile', { centreId: staff.centreId });
  await expect(getButton(patientPage, /Şeffaf plak.*₺45,000/)).toBeVisible();
  await expect(patientPage.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('leaving an edited form asks first', async ({ page }) => {
  await openApp(page, await createStaff());
  await navigateTo(page, 'CentreLocation');

  await page.getByLabel('Street address').fill('Moda Caddesi 1');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Street address')).toHaveValue('Moda Caddesi 1');
});

import { signOut } from '@/types/generated';

import { createPatient, createStaff } from './support/accounts';
import { openApp } from './support/app';
import { expect, test } from './support/test';

test('the session survives a restart', async ({ page }) => {
  await openApp(page, await createStaff());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Messages' })).toBeVisible();
});

test('a session that the server revokes ends at once', async ({ page }) => {
  const patient = await createPatient();
  await openApp(page, patient);

  await signOut({ client: patient.client });

  await expect(page.getByText('Your session has ended. Please sign in again.')).toBeVisible();
});

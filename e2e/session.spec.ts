import { signOut } from '@/types/generated';

import { createPatient, createStaff, signInAgain } from './support/accounts';
import { openApp } from './support/app';
import { pressButton } from './support/buttons';
import { createConversation, fetchMessages, openThreadScreen } from './support/messages';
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

test('a queued message outlives a revoked session, and is sent after sign-in', async ({
  page,
  context,
}) => {
  const { patient, staff, threadId } = await createConversation();
  await openThreadScreen(page, patient, threadId);
  await page.getByRole('textbox', { name: 'Message' }).fill('Is there parking?');
  await context.setOffline(true);
  await pressButton(page, 'Send');
  await signOut({ client: patient.client });
  await context.setOffline(false);
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();

  await openApp(page, await signInAgain(patient));

  await expect
    .poll(() => fetchMessages(staff, threadId))
    .toMatchObject([{ body: 'Is there parking?' }]);
});

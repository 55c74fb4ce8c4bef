import { createPatient } from './support/accounts';
import { openApp } from './support/app';
import { pressButton } from './support/buttons';
import { expect, test } from './support/test';

test('an article on Home opens offline without an earlier visit', async ({ page, context }) => {
  const patient = await createPatient();
  const prefetch = page.waitForResponse(
    async (response) =>
      /\/articles\/[\da-f-]{36}$/.test(response.url()) &&
      (await response.text()).includes('What to ask before an implant'),
    // The wait spans the app's start-up, so only the test's own timeout bounds it.
    { timeout: 0 },
  );
  await openApp(page, patient);
  await prefetch;
  await context.setOffline(true);

  await pressButton(page, /What to ask before an implant/);

  await expect(page.getByRole('heading', { name: 'About the price' })).toBeVisible();
});

test('a video found through its area filter plays', async ({ page }) => {
  await openApp(page, await createPatient());
  await page.getByRole('button', { name: 'See all articles and videos' }).click();
  await page.getByRole('radio', { name: 'Mental health' }).click();
  await pressButton(page, /One minute of slow breathing/);
  const video = page.getByLabel('One minute of slow breathing', { exact: true });

  await video.evaluate((element: HTMLVideoElement) => element.play());

  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
});

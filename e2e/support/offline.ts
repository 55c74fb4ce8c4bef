import type { Page } from '@playwright/test';

import { QUERY_CACHE_KEY } from '@/services/api/queryPersistence';

import { API_URL } from './environment';

/** Writes are throttled. A reconnect refetches, so the write that follows it is current. */
async function waitForCacheWrite(page: Page): Promise<void> {
  const cache = await page.evaluate(
    (suffix) => Object.entries(localStorage).find(([key]) => key.endsWith(suffix))?.[1],
    QUERY_CACHE_KEY,
  );
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.context().setOffline(false);
  await page.waitForFunction(
    ({ suffix, previous }) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.endsWith(suffix) && value !== previous,
      ),
    { suffix: QUERY_CACHE_KEY, previous: cache },
  );
}

/** A cold start without a network. Only the bundle, which a phone has on disk, still loads. */
export async function restartOffline(page: Page): Promise<void> {
  await waitForCacheWrite(page);
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem('isOffline') });
  });
  await page.evaluate(() => sessionStorage.setItem('isOffline', 'true'));
  await page.reload();
  await page.waitForFunction(() => window.preview?.isSignedIn);
}

/** Ends the offline state of `restartOffline`. */
export async function reconnect(page: Page): Promise<void> {
  await page.unroute(`${API_URL}/**`);
  await page.evaluate(() => {
    sessionStorage.removeItem('isOffline');
    dispatchEvent(new Event('online'));
  });
}

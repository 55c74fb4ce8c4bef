import type { Page } from '@playwright/test';

import type {} from '@/dev/previewControls';
import type { RootRoutes } from '@/types/navigation';

import type { Account } from './accounts';
import { API_URL } from './environment';

/** Opens the app on Welcome, or signed in as `account`. A reload keeps the session. */
export async function openApp(page: Page, account?: Account): Promise<void> {
  await page.addInitScript((apiUrl) => {
    window.previewOptions = { apiUrl, hasTestLogins: false };
  }, API_URL);
  await page.goto('/');
  await page.waitForFunction(() => window.preview, null, { timeout: 60_000 });
  if (!account) return;

  const session = { token: account.token, user: account.user };
  await page.evaluate((value) => window.preview?.signIn(value), session);
  await page.waitForFunction(() => window.preview?.isSignedIn);
}

/** Jumps to a route, past the taps that another test covers. */
export async function navigateTo<Name extends keyof RootRoutes>(
  page: Page,
  name: Name,
  params?: RootRoutes[Name],
): Promise<void> {
  const route: { name: string; params?: object } = { name, params };
  await page.evaluate((target) => window.preview?.navigate(target.name, target.params), route);
}

function matchApiPath(path: string | RegExp) {
  return (url: URL) =>
    url.origin === API_URL &&
    (typeof path === 'string' ? url.pathname === path : path.test(url.pathname));
}

/** Leaves requests to `path` unanswered, which shows the loading state. */
export async function stallRequests(page: Page, path: string | RegExp): Promise<void> {
  await page.route(matchApiPath(path), () => undefined);
}

/** Answers requests to `path` with a 500, which shows the error state. */
export async function failRequests(page: Page, path: string | RegExp): Promise<void> {
  await page.route(matchApiPath(path), (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

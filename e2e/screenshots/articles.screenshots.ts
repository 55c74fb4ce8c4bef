import type { Page } from '@playwright/test';

import { createPatient } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { getButton } from '../support/buttons';
import { captureScreens } from './captureScreens';

const DETAIL_PATH = /^\/articles\/[\da-f-]{36}$/;
const IMPLANT_TITLE = /before an implant|İmplanttan önce/;
const VIDEO_TITLE = /slow breathing|yavaş nefes/;

async function openList(page: Page): Promise<void> {
  await openApp(page, await createPatient());
  await navigateTo(page, 'Articles');
}

async function openArticle(page: Page, title: RegExp): Promise<void> {
  await openList(page);
  await page.getByRole('button', { name: title }).last().click();
}

captureScreens('articles', {
  async latest({ page }) {
    await openApp(page, await createPatient());
    await page.getByRole('button', { name: IMPLANT_TITLE }).scrollIntoViewIfNeeded();
  },
  async list({ page, capture }) {
    await openList(page);
    await page.getByRole('radio').nth(1).waitFor();
    await capture('list-all');
    await page.getByRole('radio').nth(1).click();
    await getButton(page, /your gums|Diş etlerinize/).waitFor();
  },
  async loading({ page }) {
    await stallRequests(page, '/articles');
    await openList(page);
    await page.getByRole('progressbar').last().waitFor();
  },
  async empty({ page, getT }) {
    await page.route('**/articles?*', (route) =>
      route.fulfill({
        json: { items: [], nextCursor: null },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
    );
    await openList(page);
    await page.getByText(getT('articles')('emptyTitle')).waitFor();
  },
  async error({ page, getT }) {
    await failRequests(page, '/articles');
    await openList(page);
    await page
      .getByRole('button', { name: getT('common')('retry') })
      .last()
      .waitFor();
  },
  async detail({ page, getT, capture }) {
    await openArticle(page, IMPLANT_TITLE);
    const disclaimer = page.getByText(getT('articles')('disclaimer'));
    await disclaimer.waitFor();
    await capture('detail-top');
    await page.context().setOffline(true);
    await disclaimer.evaluate((element) => element.scrollIntoView());
  },
  async 'detail-loading'({ page }) {
    await stallRequests(page, DETAIL_PATH);
    await openArticle(page, IMPLANT_TITLE);
    await page.getByRole('progressbar').last().waitFor();
  },
  async video({ page }) {
    await openArticle(page, VIDEO_TITLE);
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  },
  async 'video-error'({ page, getT }) {
    await failRequests(page, /\.mp4$/);
    await openArticle(page, VIDEO_TITLE);
    await page.getByText(getT('articles')('videoFailedTitle')).waitFor();
  },
});

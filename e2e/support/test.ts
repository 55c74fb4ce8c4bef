import { test as base, expect, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { openApp } from './app';

interface Fixtures {
  /** Opens the app on another phone, with its own storage and network state. */
  openSecondPhone: (account?: Account) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  async context({ context }, provide) {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },

  async openSecondPhone({ browser }, provide) {
    const pages: Page[] = [];
    await provide(async (account) => {
      const page = await browser.newPage();
      pages.push(page);
      await openApp(page, account);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect };

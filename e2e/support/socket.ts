import type { Page } from '@playwright/test';

import type { Account } from './accounts';
import { openApp } from './app';

/** Opens the app and waits for the socket's `ready` frame: an earlier push would be lost. */
export async function openConnectedApp(page: Page, account: Account): Promise<void> {
  const readyFrame = page
    .waitForEvent('websocket', { predicate: (socket) => socket.url().endsWith('/ws'), timeout: 0 })
    .then((socket) => socket.waitForEvent('framereceived'));
  await Promise.all([readyFrame, openApp(page, account)]);
}

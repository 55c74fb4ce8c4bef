import type { Locator, Page } from '@playwright/test';

import {
  DEVICE_STATE_KEY,
  type DeviceState,
  INITIAL_DEVICE_STATE,
  NOTIFICATION_RESPONSE_EVENT,
} from '@/dev/device/deviceState';
import type { NotificationResponse } from '@/types/localNotifications';

export async function getDeviceState(page: Page): Promise<DeviceState> {
  const json = await page.evaluate((key) => localStorage.getItem(key), DEVICE_STATE_KEY);
  return { ...INITIAL_DEVICE_STATE, ...JSON.parse(json ?? '{}') };
}

/** The page must already show the app. The state survives a reload. */
export async function setDeviceState(page: Page, changes: Partial<DeviceState>): Promise<void> {
  const json = JSON.stringify({ ...(await getDeviceState(page)), ...changes });
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: DEVICE_STATE_KEY,
    value: json,
  });
}

export async function respondToNotification(
  page: Page,
  response: NotificationResponse,
): Promise<void> {
  await page.evaluate(({ type, detail }) => dispatchEvent(new CustomEvent(type, { detail })), {
    type: NOTIFICATION_RESPONSE_EVENT,
    detail: response,
  });
}

/** Presses `button`, and answers the picker that it opens with `files`. */
export async function chooseFiles(
  button: Locator,
  files: { name: string; mimeType: string; buffer: Buffer }[],
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Presses a `DateTimeField`, and confirms `value` (`yyyy-MM-dd` or `HH:mm`) in its picker. */
export async function pickDateOrTime(field: Locator, value: string): Promise<void> {
  await field.click();
  const input = field.page().locator('input[type=date], input[type=time]');
  await input.fill(value);
  await input.press('Enter');
  await input.waitFor({ state: 'detached' });
}

import type { Page } from '@playwright/test';

import { navigateTo, openApp } from './support/app';
import { getButton, pressButton } from './support/buttons';
import { reconnect, restartOffline } from './support/offline';
import { chooseFiles, setDeviceState } from './support/device';
import {
  createConversation,
  dropSocketFrames,
  fetchMessages,
  openThreadScreen,
  postMessage,
} from './support/messages';
import { expect, test } from './support/test';

const getMark = (page: Page, name: string) => page.getByRole('img', { name, exact: true });

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}

test('acceptance 8: a voice message sent offline is pending, and sends on reconnect', async ({
  page,
}) => {
  const { patient, staff, threadId } = await createConversation();
  await openThreadScreen(page, patient, threadId);
  await page.getByText('Start the conversation').waitFor();
  await setDeviceState(page, { recordingDurationSec: 30 });
  await page.context().setOffline(true);

  await pressButton(page, 'Record a voice message');
  await page.getByRole('timer', { name: 'Recording, 0:30' }).waitFor();
  await pressButton(page, 'Send voice message');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  expect(await fetchMessages(staff, threadId)).toEqual([]);

  await page.context().setOffline(false);
  await expect(getMark(page, 'Sent')).toBeVisible();
  expect(await fetchMessages(staff, threadId)).toMatchObject([
    { attachment: { kind: 'audio', durationSec: 30 } },
  ]);
});

test('a patient and a centre chat live, with badges and read receipts', async ({
  page,
  openSecondPhone,
}) => {
  const { patient, staff, threadId } = await createConversation();
  const staffPage = await openSecondPhone(staff);
  await openThreadScreen(page, patient, threadId);

  await sendText(page, 'Can I come on Thursday?');
  await expect(getMark(page, 'Sent')).toBeVisible();
  await staffPage.getByRole('tab', { name: 'Messages, 1 new' }).click();
  await pressButton(staffPage, /^Elif Yılmaz, 1 unread message/);
  await expect(getMark(page, 'Read')).toBeVisible();

  await sendText(staffPage, 'Yes, at 10:30.');
  await expect(page.getByText('Yes, at 10:30.')).toBeVisible();
  await expect(page.getByText(/^Derya Aksoy · /)).toBeVisible();
});

test('a message whose acks are lost is stored and shown once', async ({ page }) => {
  const { patient, staff, threadId } = await createConversation();
  await dropSocketFrames(page, 'message.ack');
  await openThreadScreen(page, patient, threadId);
  const restSend = page.waitForResponse(
    (response) => response.url().endsWith('/messages') && response.status() === 201,
    { timeout: 30_000 },
  );

  await sendText(page, 'Hello');
  await restSend;

  await expect(getMark(page, 'Sent')).toHaveCount(1);
  await expect(page.getByText('Hello', { exact: true })).toHaveCount(1);
  expect(await fetchMessages(staff, threadId)).toHaveLength(1);
});

test('a photo reaches the centre, and opens full screen', async ({ page, openSecondPhone }) => {
  const { patient, staff, threadId } = await createConversation();
  await openThreadScreen(page, patient, threadId);
  const photo = { name: 'diş.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await pressButton(page, 'Attach a file');
  await chooseFiles(getButton(page, 'Choose photos'), [photo]);
  await pressButton(page, 'Send');
  const staffPage = await openSecondPhone(staff);
  await navigateTo(staffPage, 'Thread', { threadId });
  await pressButton(staffPage, 'Open diş.jpg');

  await expect(staffPage.getByRole('dialog').getByAltText('diş.jpg')).toHaveJSProperty(
    'naturalWidth',
    390,
  );
});

test('text named as a PDF is refused with a toast', async ({ page }) => {
  const { patient, threadId } = await createConversation();
  await openThreadScreen(page, patient, threadId);
  const file = { name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('notes') };

  await pressButton(page, 'Attach a file');
  await chooseFiles(getButton(page, 'Choose a PDF'), [file]);
  await pressButton(page, 'Send');

  await expect(page.getByText('That file can’t be sent. Choose a photo or a PDF.')).toBeVisible();
  await expect(page.getByText('notes.pdf')).toBeHidden();
});

test('after a cold start offline, a thread opens from the cache and catches up later', async ({
  page,
}) => {
  const { patient, staff, threadId } = await createConversation();
  await postMessage(staff, threadId, 'Before the tunnel');
  await openApp(page, patient);
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await pressButton(page, /Before the tunnel/);
  await page.getByText(/^Derya Aksoy · /).waitFor();
  await restartOffline(page);
  await postMessage(staff, threadId, 'In the tunnel');

  await page.getByRole('tab', { name: /^Messages/ }).click();
  await pressButton(page, /Before the tunnel/);
  await expect(page.getByText('messages send when you reconnect')).toBeVisible();
  await expect(page.getByText(/^Derya Aksoy · /)).toHaveCount(1);

  await reconnect(page);
  await expect(page.getByText(/^Derya Aksoy · /)).toHaveCount(2);
});

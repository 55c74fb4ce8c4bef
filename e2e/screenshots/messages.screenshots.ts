import type { Page } from '@playwright/test';

import { listThreads } from '@/types/generated';

import { createPatient, createStaff, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { getButton, pressButton } from '../support/buttons';
import { chooseFiles, setDeviceState } from '../support/device';
import {
  createConversation,
  dropSocketFrames,
  openThreadScreen,
  postMessage,
} from '../support/messages';
import { captureScreens } from './captureScreens';

const MESSAGES_PATH = /\/threads\/.+\/messages$/;
const CENTRE_NAME = 'Özel Nişantaşı Ağız ve Diş Sağlığı Polikliniği';

async function openSeededThread(page: Page, email: Parameters<typeof signInAs>[0], title: string) {
  const account = await signInAs(email);
  const { data } = await listThreads({ client: account.client });
  await openThreadScreen(page, account, data.items.find((item) => item.title === title)?.id ?? '');
}

async function openNewThread(page: Page) {
  const { patient, staff, threadId } = await createConversation(CENTRE_NAME);
  await postMessage(staff, threadId, 'Merhaba, size nasıl yardımcı olabiliriz?');
  await openThreadScreen(page, patient, threadId);
  await page.getByText('Merhaba, size').waitFor();
}

captureScreens('messages', {
  async 'list-offline'({ page, getT, capture }) {
    await openApp(page, await signInAs('patient@esen.test'));
    await navigateTo(page, 'PatientTabs', { screen: 'Messages' });
    await page.getByText('Is there parking').waitFor();
    await capture('list');
    await page.context().setOffline(true);
    await page.getByText(getT('common')('offlineDetail')).last().waitFor();
  },
  async 'list-staff'({ page }) {
    await openApp(page, await signInAs('staff@esen.test'));
    await navigateTo(page, 'CentreTabs', { screen: 'Messages' });
    await page.getByText('Lukas Brandt').waitFor();
  },
  async 'list-empty'({ page, getT }) {
    await openApp(page, await createPatient());
    await navigateTo(page, 'PatientTabs', { screen: 'Messages' });
    await page.getByText(getT('messages')('list.emptyTitle')).waitFor();
  },
  async 'list-loading'({ page, getT }) {
    await stallRequests(page, '/threads');
    await openApp(page, await createStaff());
    await navigateTo(page, 'CentreTabs', { screen: 'Messages' });
    await page.getByRole('heading', { name: getT('messages')('list.title') }).waitFor();
  },
  async 'list-error'({ page, getT }) {
    await failRequests(page, '/threads');
    await openApp(page, await createStaff());
    await navigateTo(page, 'CentreTabs', { screen: 'Messages' });
    await getButton(page, getT('common')('retry')).waitFor();
  },
  async 'thread-offline'({ page, getT, capture }) {
    const t = getT('messages');
    await openSeededThread(page, 'patient@esen.test', 'Boğaz Dental');
    await page.getByText('panoramic-xray.pdf').waitFor();
    await capture('thread');
    await page.context().setOffline(true);
    await setDeviceState(page, { recordingDurationSec: 30 });
    await pressButton(page, t('voice.record'));
    await page.getByRole('timer').getByText('0:30').waitFor();
    await capture('thread-recording');
    await pressButton(page, t('voice.send'));
    await page.getByText(t('status.pending')).waitFor();
  },
  async 'photo-viewer'({ page, getT, capture }) {
    await openSeededThread(page, 'staff@esen.test', 'Lukas Brandt');
    await page.getByAltText('x-ray.jpg').waitFor();
    await capture('thread-staff');
    await pressButton(page, getT('attachments')('openFile', { name: 'x-ray.jpg' }));
    await page.getByRole('dialog').getByAltText('x-ray.jpg').waitFor();
  },
  async 'thread-emergency'({ page, getT, capture }) {
    const t = getT('messages');
    const { patient, threadId } = await createConversation(CENTRE_NAME);
    await openThreadScreen(page, patient, threadId);
    await page.getByText(t('thread.emptyTitle')).waitFor();
    await capture('thread-empty');
    await page.getByRole('textbox', { name: t('composer.placeholder') }).fill('I have chest pain');
    await page.getByText(getT('emergency')('medical.title')).waitFor();
  },
  async 'thread-loading'({ page }) {
    const { patient, threadId } = await createConversation(CENTRE_NAME);
    await stallRequests(page, MESSAGES_PATH);
    await openThreadScreen(page, patient, threadId);
    await page.getByRole('heading', { name: CENTRE_NAME }).waitFor();
  },
  async 'thread-error'({ page, getT }) {
    const { patient, threadId } = await createConversation(CENTRE_NAME);
    await failRequests(page, MESSAGES_PATH);
    await openThreadScreen(page, patient, threadId);
    await getButton(page, getT('common')('retry')).waitFor();
  },
  async 'thread-failed'({ page, getT }) {
    const t = getT('messages');
    await dropSocketFrames(page, 'message.send');
    await openNewThread(page);
    await failRequests(page, MESSAGES_PATH);
    await page
      .getByRole('textbox', { name: t('composer.placeholder') })
      .fill('Perşembe günü gelebilir miyim?');
    await pressButton(page, t('composer.send'));
    await getButton(page, t('retry')).waitFor();
  },
  async 'thread-send-files'({ page, getT, capture }) {
    const t = getT('messages');
    await openNewThread(page);
    await setDeviceState(page, { permissions: { microphone: 'denied' } });
    await pressButton(page, t('voice.record'));
    await page.getByText(t('voice.deniedTitle')).waitFor();
    await capture('thread-microphone-denied');
    const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };
    await pressButton(page, t('composer.attach'));
    await capture('thread-attach');
    await chooseFiles(getButton(page, getT('attachments')('sources.library')), [photo, photo]);
    await page.getByText(t('composer.confirmTitle', { count: 2 })).waitFor();
  },
  async 'thread-blocked'({ page, getT, capture }) {
    const t = getT('messages');
    await openNewThread(page);
    await pressButton(page, t('thread.options'));
    await capture('thread-menu');
    await pressButton(page, t('report.action'));
    await capture('thread-choose-report');
    await pressButton(page, t('report.choose'));
    await page.getByRole('radio').first().click();
    await capture('report');
    await pressButton(page, getT('common')('close'));
    await pressButton(page, t('thread.options'));
    await pressButton(page, t('block.action'));
    await capture('thread-block');
    await pressButton(page, t('block.confirm'));
    await page.getByText(t('block.blockedBySelf')).waitFor();
  },
});

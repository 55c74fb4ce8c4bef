import type { Page } from '@playwright/test';

import { type Account, createPatient, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { getButton, pressButton } from '../support/buttons';
import { pickDateOrTime, setDeviceState } from '../support/device';
import { captureScreens } from './captureScreens';

async function openHealth(
  page: Page,
  patient: Account,
  permission: 'granted' | 'denied' = 'granted',
) {
  await openApp(page, patient);
  await setDeviceState(page, { permissions: { notifications: permission } });
  await page.reload();
  await page.waitForFunction(() => window.preview?.isSignedIn);
  await navigateTo(page, 'PatientTabs', { screen: 'Health' });
}

captureScreens('health', {
  async 'delete-medication'({ page, getT, capture }) {
    const t = getT('health');
    await openHealth(page, await signInAs('patient@esen.test'));
    await page.getByText('Amoksisilin').waitFor();
    await capture('health');
    await pressButton(page, t('water.entryCount', { count: 4 }));
    await capture('water-entries');
    await pressButton(page, /^Amoksisilin 500/);
    await page.getByText(t('detail.history')).waitFor();
    await capture('medication');
    await getButton(page, /08:00: /)
      .last()
      .click();
    await capture('dose');
    await pressButton(page, getT('common')('close'));
    await pressButton(page, t('detail.delete'));
  },

  async 'exact-alarms'({ page, getT, capture }) {
    const t = getT('device');
    await openHealth(page, await signInAs('patient@esen.test'));
    await setDeviceState(page, { isExactAlarmPermissionRequired: true });
    await page.reload();
    await page.waitForFunction(() => window.preview?.isSignedIn);
    await navigateTo(page, 'PatientTabs', { screen: 'Health' });
    await page.getByText(t('exactAlarms.missingMessage')).scrollIntoViewIfNeeded();
    await capture('exact-alarm-notice');
    await navigateTo(page, 'Account');
    await page.getByText(t('exactAlarms.settingDetail')).scrollIntoViewIfNeeded();
  },

  async 'water-amount-invalid'({ page, getT, capture }) {
    const t = getT('health');
    await openHealth(page, await createPatient());
    await page.getByText(t('medications.emptyTitle')).waitFor();
    await capture('empty');
    await pressButton(page, t('water.otherAmount'));
    await page.getByRole('textbox').fill('2500');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').waitFor();
  },

  async 'name-offer'({ page, getT, capture }) {
    const t = getT('health');
    await openHealth(page, await createPatient());
    await pressButton(page, t('medications.addMedication'));
    const nameField = page.getByRole('textbox', { name: t('editor.name') });
    await nameField.fill('amok');
    await capture('editor');
    await nameField.fill('Amoksisilin + klavulanik asit (uzatılmış salımlı)');
    await pressButton(page, t('editor.addTime'));
    await pickDateOrTime(getButton(page, /: 20:00$/), '08:00');
    await page.getByRole('switch', { name: t('editor.hasEndDate') }).click();
    await pickDateOrTime(getButton(page, new RegExp(`^${t('editor.endDate')}:`)), '2020-01-01');
    await capture('editor-invalid');
    await page.getByRole('switch', { name: t('editor.hasEndDate') }).click();
    await getButton(page, t('editor.removeTime', { time: '08:00' }))
      .last()
      .click();
    await pressButton(page, getT('common')('save'));
    await getButton(page, t('nameOffer.accept')).scrollIntoViewIfNeeded();
  },

  async 'reminders-off-offline'({ page, getT }) {
    await openHealth(page, await signInAs('patient@esen.test'), 'denied');
    await page
      .getByText(getT('health')('medications.remindersOff'))
      .last()
      .scrollIntoViewIfNeeded();
    await page.context().setOffline(true);
  },

  async rejected({ page, getT, capture }) {
    const t = getT('health');
    await openHealth(page, await createPatient());
    // The server refuses a record from a phone whose clock is set to another century.
    await page.clock.setSystemTime('2201-01-01');
    await pressButton(page, t('water.add', { amountMl: 200 }));
    await getButton(page, t('storage.review')).waitFor();
    await capture('rejected-notice');
    await pressButton(page, t('storage.review'));
  },

  async loading({ page, getT }) {
    await stallRequests(page, '/health-records');
    await openHealth(page, await createPatient());
    await page
      .getByRole('progressbar', { name: getT('common')('loading') })
      .scrollIntoViewIfNeeded();
  },

  async error({ page, getT }) {
    await failRequests(page, '/health-records');
    await openHealth(page, await createPatient());
    await page.getByText(getT('health')('medications.loadFailed')).scrollIntoViewIfNeeded();
  },
});

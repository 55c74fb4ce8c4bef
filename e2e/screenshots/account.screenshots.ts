import { createPatient, createStaff, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { sendDentalRequest } from '../support/requests';
import { openConnectedApp } from '../support/socket';
import { captureScreens } from './captureScreens';

captureScreens('account', {
  async deletion({ page, getT, capture }) {
    const t = getT('account');
    await openApp(page, await signInAs('patient@esen.test'));
    await navigateTo(page, 'Account');
    await page.getByRole('button', { name: t('details.edit') }).waitFor();
    await capture('profile');
    await page.getByRole('button', { name: t('waterGoal.title') }).click();
    await capture('water-goal');
    await page.getByRole('button', { name: getT('common')('close') }).click();
    const deleteButton = page.getByRole('button', { name: t('deletion.action') });
    await deleteButton.scrollIntoViewIfNeeded();
    await capture('profile-end');
    await deleteButton.click();
  },

  async 'staff-language'({ page, getT, capture }) {
    await openApp(page, await createStaff({ name: 'Nişantaşı Ağız ve Diş Sağlığı Polikliniği' }));
    await navigateTo(page, 'Account');
    const languageButton = page.getByRole('button', { name: getT('account')('language.device') });
    await languageButton.waitFor();
    await capture('staff');
    await languageButton.click();
  },

  async details({ page, getT }) {
    await openApp(page, await createPatient());
    await navigateTo(page, 'PersonalDetails');
    await page.getByRole('textbox', { name: getT('auth')('details.birthYear') }).fill('92');
    await page.getByRole('button', { name: getT('common')('save') }).click();
    await page.getByRole('alert').waitFor();
  },

  async 'consent-withdrawal'({ page, getT }) {
    await openApp(page, await createPatient());
    await navigateTo(page, 'Consent');
    await page.getByRole('button', { name: getT('privacy')('consent.withdraw') }).click();
  },

  async 'access-grants'({ page, getT, capture }) {
    const t = getT('privacy');
    await openApp(page, await signInAs('patient@esen.test'));
    await navigateTo(page, 'AccessLog');
    await page.getByText(t('access.kind.request')).first().waitFor();
    await capture('access-log');
    await page.getByRole('tab', { name: t('access.current') }).click();
    await page.getByText(t('access.revoke'), { exact: true }).first().waitFor();
  },

  async 'access-grants-empty'({ page, getT, capture }) {
    await openApp(page, await createPatient());
    await navigateTo(page, 'AccessLog');
    await page.getByText(getT('privacy')('access.emptyHistoryTitle')).waitFor();
    await capture('access-log-empty');
    await page.getByRole('tab', { name: getT('privacy')('access.current') }).click();
    await page.getByText(getT('privacy')('access.emptyCurrentTitle')).waitFor();
  },
});

captureScreens('notifications', {
  async list({ page }) {
    await openApp(page, await signInAs('patient@esen.test'));
    await navigateTo(page, 'Notifications');
    await page
      .getByRole('button', { name: /\d\d:\d\d$/ })
      .first()
      .waitFor();
  },

  async banner({ page, getT }) {
    const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
    await openConnectedApp(page, staff);
    await sendDentalRequest(patient, [staff]);
    await page.getByRole('button', { name: getT('notifications')('dismiss') }).waitFor();
  },

  async empty({ page, getT }) {
    await openApp(page, await createPatient());
    await navigateTo(page, 'Notifications');
    await page.getByText(getT('notifications')('emptyTitle')).waitFor();
  },

  async loading({ page }) {
    await stallRequests(page, '/notifications');
    await openApp(page, await createPatient());
    await navigateTo(page, 'Notifications');
    await page.getByRole('progressbar').first().waitFor();
  },

  async offline({ page, getT, capture }) {
    await failRequests(page, '/notifications');
    await openApp(page, await createPatient());
    await navigateTo(page, 'Notifications');
    await page.getByText(getT('common')('loadFailed')).waitFor();
    await capture('error');
    await page.context().setOffline(true);
    await page.getByText(getT('common')('offlineTitle')).first().waitFor();
  },
});

import { createEmail, createPatient, createUser } from '../support/accounts';
import { navigateTo, openApp } from '../support/app';
import { captureScreens } from './captureScreens';

captureScreens('auth', {
  async 'code-wrong'({ page, getT, capture }) {
    const t = getT('auth');
    await openApp(page);
    await page.getByText(t('welcome.disclaimer')).waitFor();
    await capture('welcome');
    await page.getByRole('button', { name: t('welcome.signIn') }).click();
    await page.getByRole('textbox', { name: t('email.label') }).fill(createEmail().slice(-22));
    await capture('email');
    await page.getByRole('button', { name: t('email.submit') }).click();
    const codeField = page.getByRole('textbox', { name: t('code.label') });
    await codeField.fill('482');
    await capture('code');
    await codeField.fill('000000');
    await page.getByText(getT('errors')('code_invalid')).waitFor();
  },

  async 'invite-invalid'({ page, getT, capture }) {
    const t = getT('auth');
    await openApp(page, await createUser());
    await page.getByRole('radio', { name: t('role.staff') }).click();
    await capture('role');
    await page.getByRole('button', { name: getT('common')('continue') }).click();
    await page.getByRole('textbox', { name: t('details.name') }).fill('Derya Aksoy');
    await page.getByRole('textbox', { name: t('invite.label') }).fill('ABCD EFGH');
    await page.getByRole('button', { name: t('invite.submit') }).click();
    await page.getByText(getT('errors')('invite_invalid')).waitFor();
  },

  async 'city-abroad'({ page, getT, capture }) {
    const t = getT('auth');
    await openApp(page, await createUser());
    await page.getByRole('button', { name: getT('common')('continue') }).click();
    await page.getByRole('button', { name: t('onboarding.submit') }).waitFor();
    await capture('onboarding');
    await page.getByRole('button', { name: t('details.city') }).click();
    await page.getByRole('searchbox').fill('Kar');
  },

  async 'consent-sheet'({ page, getT, capture }) {
    await openApp(page, await createPatient({ consentVersion: null }));
    await navigateTo(page, 'Consent');
    const consentButton = page.getByRole('button', { name: getT('consent')('confirm') });
    await consentButton.waitFor();
    await capture('consent-missing');
    await consentButton.click();
    await page.getByRole('checkbox').click();
  },
});

import type { Page } from '@playwright/test';

import { createPatient } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { pressButton } from '../support/buttons';
import { findCentreId } from '../support/centres';
import { setDeviceState } from '../support/device';
import { captureScreens } from './captureScreens';

const PROFILE_PATH = /^\/centres\/[^/]+$/;

async function openProfile(page: Page, query: string, beforeOpening?: () => Promise<void>) {
  const patient = await createPatient();
  await openApp(page, patient);
  await setDeviceState(page, { permissions: { location: 'granted' } });
  await beforeOpening?.();
  await navigateTo(page, 'CentreProfile', { centreId: await findCentreId(patient, query) });
}

captureScreens('centres', {
  async comparison({ page, getT, capture }) {
    const t = getT('centres');
    await openApp(page, await createPatient());
    await navigateTo(page, 'CentreSearch', { areaId: 'dental' });
    await page.getByText('Moda Ağız ve Diş').waitFor();
    await capture('search-by-city');
    await page.getByRole('button', { name: t('location.promptAction') }).click();
    await page.getByText(t('search.sort.distance'), { exact: true }).waitFor();
    await pressButton(page, t('search.rating'));
    await page.getByRole('button', { name: t('search.ratingAndUp', { rating: 4.5 }) }).click();
    for (const name of ['Moda Ağız ve Diş', 'Boğaz Dental', 'Ada Klinik']) {
      await page.getByRole('checkbox', { name: t('compare.toggleLabel', { name }) }).click();
    }
    await capture('search-selected');
    await page.getByRole('button', { name: t('compare.action', { count: 3 }) }).click();
    await page.getByText(t('compare.overview')).waitFor();
    await capture('comparison-overview');
    await page.getByText(t('compare.otherServices')).scrollIntoViewIfNeeded();
  },

  async 'search-empty'({ page, getT, capture }) {
    const t = getT('centres');
    await openApp(page, await createPatient());
    await setDeviceState(page, { permissions: { location: 'denied' } });
    await navigateTo(page, 'CentreSearch');
    await page.getByText(t('location.denied')).waitFor();
    await page.getByText('Moda Ağız ve Diş').waitFor();
    await capture('search-location-denied');
    await pressButton(page, t('search.area'));
    await capture('search-area-filter');
    await page.getByRole('button', { name: getT('common')('close') }).click();
    await page.getByRole('searchbox').fill('xyzzy');
    await page.getByText(t('search.emptyTitle')).waitFor();
  },

  async 'search-offline'({ page, getT, capture }) {
    await openApp(page, await createPatient());
    await stallRequests(page, '/centres/search');
    await navigateTo(page, 'CentreSearch');
    await capture('search-loading');
    await failRequests(page, '/centres/search');
    await page.getByRole('searchbox').fill('implant');
    await page.getByText(getT('common')('loadFailed')).waitFor();
    await capture('search-error');
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('lasik');
    await page.getByText(getT('common')('offlineTitle')).waitFor();
  },

  async reviews({ page, getT, capture }) {
    const t = getT('centres');
    await openProfile(page, 'Boğaz Dental Kadıköy whitening');
    await page.getByText('Zirconia crown').waitFor();
    await capture('profile');
    for (const tab of ['staff', 'hours', 'reviews'] as const) {
      await page.getByRole('tab', { name: t(`profile.tabs.${tab}`) }).click();
      await page
        .getByRole('tablist')
        .last()
        .evaluate((tabs) => tabs.scrollIntoView({ block: 'center' }));
      await capture(`profile-${tab}`);
    }
    await page.getByRole('button', { name: t('profile.report') }).scrollIntoViewIfNeeded();
    await capture('profile-location');
    await page.getByRole('button', { name: t('reviews.seeAll', { count: 126 }) }).click();
    await page.getByRole('heading', { name: t('reviews.title') }).waitFor();
  },

  async 'profile-unrated'({ page }) {
    await openProfile(page, 'Kestane');
    await page.getByText('İşitme testi').waitFor();
  },

  async 'profile-loading'({ page }) {
    await openProfile(page, 'Kestane', () => stallRequests(page, PROFILE_PATH));
    await page.getByRole('progressbar').last().waitFor();
  },

  async 'profile-error'({ page, getT }) {
    await openProfile(page, 'Kestane', () => failRequests(page, PROFILE_PATH));
    await page.getByText(getT('common')('loadFailed')).waitFor();
  },
});

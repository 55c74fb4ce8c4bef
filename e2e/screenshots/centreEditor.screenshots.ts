import { addDays } from 'date-fns';

import { archiveCentreService, updateCentreHours } from '@/types/generated';
import { formatIsoDate } from '@/utils/dates';
import { formatWeekday } from '@/utils/openingHours';

import { createStaff, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp } from '../support/app';
import { getButton, pressButton } from '../support/buttons';
import { chooseFiles, pickDateOrTime, setDeviceState } from '../support/device';
import { createGradientPhoto } from '../support/photos';
import { captureScreens } from './captureScreens';

captureScreens('centre-editor', {
  async reply({ page, getT, capture }) {
    const t = getT('centreEditor');
    const press = (name: string) => page.getByRole('button', { name }).first().click();
    const goBack = () => getButton(page, getT('common')('back')).click();
    await openApp(page, await signInAs('staff2@esen.test'));
    await navigateTo(page, 'CentreTabs', { screen: 'CentreAccount' });
    await page.getByText(t('overview.listed')).waitFor();
    await capture('overview');
    await page.getByText(t('location.title')).scrollIntoViewIfNeeded();
    await capture('overview-menu');
    for (const [section, name] of [
      ['services', 'Zirconia crown'],
      ['staff', 'Endodontics'],
    ] as const) {
      await press(t(`${section}.title`));
      await capture(section);
      await press(name);
      await capture(`${section}-form`);
      await goBack();
      await page.getByText(t(`${section}.edit`)).waitFor({ state: 'detached' });
      await goBack();
    }
    await press(t('areas.title'));
    await capture('areas');
    await goBack();
    await press(getT('centres')('reviews.title'));
    await page
      .getByRole('button', { name: getT('centres')('reviews.reply') })
      .first()
      .waitFor();
    await capture('reviews');
    await press(getT('centres')('reviews.reply'));
  },

  async 'service-errors'({ page, getT, capture }) {
    const t = getT('centreEditor');
    const staff = await createStaff({ name: 'Karadeniz Ağız ve Diş Sağlığı Polikliniği' });
    await updateCentreHours({ client: staff.client, body: { hours: {} } });
    await archiveCentreService({ client: staff.client, path: { service_id: staff.serviceId } });
    await openApp(page, staff);
    await navigateTo(page, 'CentreTabs', { screen: 'CentreAccount' });
    await page.getByText(t('overview.missingTitle')).waitFor();
    await capture('overview-not-listed');
    await navigateTo(page, 'CentreServices');
    await capture('services-archived');
    await page
      .getByRole('button', { name: t('services.add') })
      .last()
      .click();
    await page.getByLabel(t('services.priceMin')).fill('9.000');
    await page.getByLabel(t('services.priceMax')).fill('8.000');
    await page.getByRole('button', { name: getT('common')('save') }).click();
    await page.getByText(t('services.priceOrder')).waitFor();
  },

  async 'hours-offline'({ page, getT, capture }) {
    const t = getT('common');
    await openApp(page, await createStaff());
    await failRequests(page, '/me/centre');
    await navigateTo(page, 'CentreTabs', { screen: 'CentreAccount' });
    await page.getByText(t('loadFailed')).waitFor();
    await capture('overview-error');
    await page.unrouteAll();
    await page.getByRole('button', { name: t('retry') }).click();
    await page.getByText(getT('centreEditor')('overview.listed')).waitFor();
    await capture('overview-unrated');
    await navigateTo(page, 'CentreHours');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: t('save') }).click();
    await page.getByText(getT('errors')('offline')).waitFor();
  },

  async hours({ page, getT, language }) {
    const t = getT('centreEditor');
    const day = formatWeekday('1', language);
    await openApp(page, await createStaff());
    await navigateTo(page, 'CentreHours');
    await page
      .getByRole('button', { name: t('hours.addIntervalLabel', { day }) })
      .first()
      .click();
    await pickDateOrTime(page.getByLabel(`${t('hours.opens', { day })}: 19:00`), '17:00');
    await page.getByText(t('hours.problems.overlap')).waitFor();
  },

  async 'closed-dates'({ page, getT, capture }) {
    const t = getT('centreEditor');
    await openApp(page, await createStaff());
    await navigateTo(page, 'CentreClosedDates');
    await page.getByText(t('closedDates.emptyTitle')).waitFor();
    await capture('closed-dates-empty');
    await page.getByRole('button', { name: t('closedDates.add') }).click();
    await pickDateOrTime(
      page.getByLabel(t('closedDates.last')),
      formatIsoDate(addDays(new Date(), 3)),
    );
    await capture('closed-dates-sheet');
    await pressButton(page, t('add'));
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  },

  async 'reviews-empty'({ page, getT, capture }) {
    const staff = await createStaff();
    await openApp(page, staff);
    await navigateTo(page, 'CentreStaff');
    await page.getByText(getT('centreEditor')('staff.emptyTitle')).waitFor();
    await capture('staff-empty');
    await navigateTo(page, 'CentreReviews', { centreId: staff.centreId });
    await page.getByText(getT('centres')('reviews.emptyMessage')).waitFor();
  },

  async 'location-denied'({ page, getT, capture }) {
    const t = getT('centreEditor');
    await openApp(page, await createStaff());
    await setDeviceState(page, { permissions: { location: 'denied' } });
    await navigateTo(page, 'CentreLocation');
    await page.getByLabel(t('location.coordinates')).waitFor();
    await capture('location');
    await page.getByRole('button', { name: t('location.useCurrent') }).click();
    await page.getByText(t('location.denied')).scrollIntoViewIfNeeded();
  },

  async 'profile-with-photos'({ page, getT, capture }) {
    const t = getT('centreEditor');
    const staff = await createStaff();
    await openApp(page, staff);
    await navigateTo(page, 'CentrePhotos');
    await page.getByText(t('photos.emptyTitle')).waitFor();
    await capture('photos-empty');
    await page.getByRole('button', { name: t('photos.add') }).click();
    await chooseFiles(
      page.getByRole('button', { name: getT('attachments')('sources.library') }),
      await Promise.all([190, 20, 120].map((hue) => createGradientPhoto(page, hue))),
    );
    await page.getByLabel(getT('centres')('profile.photo', { position: 3, total: 3 })).waitFor();
    await capture('photos');
    await navigateTo(page, 'CentreProfile', { centreId: staff.centreId });
    await page.getByText('1 / 3').waitFor();
  },
});

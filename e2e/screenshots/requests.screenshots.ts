import type { Page } from '@playwright/test';

import { listRequests, type RequestStatus } from '@/types/generated';

import { createPatient, createStaff, signInAs } from '../support/accounts';
import { failRequests, navigateTo, openApp, stallRequests } from '../support/app';
import { getButton, pressButton } from '../support/buttons';
import { chooseFiles, setDeviceState } from '../support/device';
import { createPhoto } from '../support/photos';
import { sendCentreOffer, sendDentalRequest } from '../support/requests';
import { captureScreens } from './captureScreens';

const COMPLAINTS = {
  en: 'My lower back tooth broke last week and it aches with cold drinks. I think I need a crown.',
  tr: 'Alt arka dişim geçen hafta kırıldı, soğuk içince sızlıyor. Sanırım kaplama gerekiyor.',
};
const EMERGENCIES = {
  en: 'I have had chest pain since this morning and I fainted once.',
  tr: 'Sabahtan beri göğüs ağrım var, bir kez de bayıldım.',
};

async function openSeededRequest(page: Page, status: RequestStatus): Promise<void> {
  const patient = await signInAs('patient@esen.test');
  const { data } = await listRequests({ client: patient.client });
  const request = data.items.find((item) => item.status === status);
  if (!request) throw new Error(`The seed has no request with status ${status}`);
  await openApp(page, patient);
  await navigateTo(page, 'RequestDetail', { requestId: request.id });
}

captureScreens('home', {
  async home({ page, getT }) {
    await openApp(page, await signInAs('patient@esen.test'));
    await getButton(page, getT('home')('describe')).waitFor();
    await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  },
});

captureScreens('new-request', {
  async sent({ page, language, getT, capture }) {
    const t = getT('newRequest');
    const continueButton = getButton(page, getT('common')('continue'));
    await openApp(page, await createPatient());
    await navigateTo(page, 'NewRequest');
    await page.getByRole('textbox').fill(COMPLAINTS[language]);
    await capture('1-complaint');
    await pressButton(page, t('complaint.match'));
    await page.getByText(t('area.bestMatch')).waitFor();
    await capture('2-area');
    await continueButton.click();
    const photoButton = getButton(page, getT('attachments')('sources.library'));
    await chooseFiles(photoButton, [createPhoto('IMG_2041.png')]);
    await page.getByText(t('files.uploaded', { size: '' }).trim()).waitFor();
    await stallRequests(page, '/attachments');
    await chooseFiles(photoButton, [createPhoto('Panoramik diş röntgeni 2027.png')]);
    await capture('3-files');
    await pressButton(page, t('files.remove', { name: 'Panoramik diş röntgeni 2027.png' }));
    await continueButton.click();
    await pressButton(page, getT('centres')('location.promptAction'));
    await page.getByRole('checkbox', { name: ' km' }).nth(0).click();
    await page.getByRole('checkbox').nth(1).click();
    await capture('4-centres');
    await continueButton.click();
    await capture('5-review');
    await pressButton(page, t('review.send', { count: 2 }));
    await page.getByText(t('sent.title')).waitFor();
  },

  async 'location-denied'({ page, language, getT, capture }) {
    const t = getT('newRequest');
    await openApp(page, await createPatient());
    await setDeviceState(page, { permissions: { location: 'denied', camera: 'denied' } });
    await failRequests(page, '/match');
    await navigateTo(page, 'NewRequest');
    await page.getByRole('textbox').fill(EMERGENCIES[language]);
    await capture('emergency');
    await pressButton(page, t('complaint.match'));
    await page.getByRole('radio').first().click();
    await capture('manual-area');
    await pressButton(page, getT('common')('continue'));
    await pressButton(page, getT('attachments')('sources.camera'));
    await page.getByText(getT('attachments')('cameraDenied')).waitFor();
    await capture('camera-denied');
    await pressButton(page, t('files.skip'));
    await page.getByRole('checkbox').first().waitFor();
  },
});

captureScreens('requests', {
  async list({ page, getT }) {
    await openApp(page, await signInAs('patient@esen.test'));
    await navigateTo(page, 'PatientTabs', { screen: 'Requests' });
    await page.getByText(getT('requests')('status.offered')).first().waitFor();
  },

  async empty({ page, getT }) {
    await openApp(page, await createPatient());
    await navigateTo(page, 'PatientTabs', { screen: 'Requests' });
    await page.getByText(getT('requests')('emptyTitle')).waitFor();
  },

  async offline({ page, getT, capture }) {
    await stallRequests(page, '/requests');
    await openApp(page, await createPatient());
    await navigateTo(page, 'PatientTabs', { screen: 'Requests' });
    await page.getByRole('heading', { name: getT('requests')('title') }).waitFor();
    await capture('loading');
    await page.context().setOffline(true);
    await navigateTo(page, 'NewRequest');
    await page.getByText(getT('newRequest')('draft.offline')).waitFor();
  },

  async error({ page, getT }) {
    await failRequests(page, '/requests');
    await openApp(page, await createPatient());
    await navigateTo(page, 'PatientTabs', { screen: 'Requests' });
    await getButton(page, getT('common')('retry')).waitFor();
  },

  async accept({ page, getT, capture }) {
    const t = getT('offers');
    await openSeededRequest(page, 'offered');
    await page.getByText(t('lowest'), { exact: true }).waitFor();
    await capture('offers');
    await page.getByRole('tab', { name: t('views.table') }).click();
    await page.getByRole('table').evaluate((table) => table.scrollIntoView());
    await capture('comparison');
    await page
      .getByRole('button', { name: t('accept') })
      .first()
      .click();
    await page.getByText(t('confirm.title')).waitFor();
  },

  async 'add-centres'({ page, getT, capture }) {
    await openSeededRequest(page, 'open');
    const addButton = getButton(page, getT('requests')('centres.add'));
    await addButton.waitFor();
    await capture('waiting');
    await addButton.click();
    await page.getByRole('checkbox').first().waitFor();
  },

  async accepted({ page, getT }) {
    await openSeededRequest(page, 'accepted');
    await page.getByText(getT('offers')('acceptedTitle')).waitFor();
  },

  async currencies({ page, getT }) {
    const [patient, first, second] = await Promise.all([
      createPatient(),
      createStaff({ name: 'Özel Uluslararası Boğaziçi Ağız ve Diş Sağlığı Polikliniği' }),
      createStaff(),
    ]);
    const requestId = await sendDentalRequest(patient, [first, second]);
    await sendCentreOffer(first, requestId, { priceMin: '145000', priceMax: '182500.50' });
    await sendCentreOffer(second, requestId, { priceMin: '900', priceMax: '900', currency: 'EUR' });
    await openApp(page, patient);
    await navigateTo(page, 'RequestDetail', { requestId });
    await page.getByText(getT('offers')('currencyGroup.EUR')).scrollIntoViewIfNeeded();
  },
});

captureScreens('inbox', {
  async 'offer-form'({ page, getT, capture }) {
    const t = getT('inbox');
    await openApp(page, await signInAs('staff3@esen.test'));
    const card = page.getByRole('button', { name: getT('requests')('fileCount', { count: 2 }) });
    await card.first().waitFor();
    await capture('list');
    await card.first().click();
    await page.getByRole('img', { name: 'x-ray' }).waitFor();
    await capture('request');
    await page.getByRole('button', { name: 'x-ray' }).click();
    await capture('photo');
    await pressButton(page, getT('common')('close'));
    await pressButton(page, t('detail.makeOffer'));
    await page.getByLabel(t('form.priceMin')).fill('9.500');
    await page.getByLabel(t('form.priceMax')).fill('12000');
    await page.getByRole('checkbox').first().click();
  },

  async closed({ page, getT, capture }) {
    const t = getT('inbox');
    const [patient, staff] = await Promise.all([createPatient(), createStaff()]);
    const requestId = await sendDentalRequest(patient, [staff]);
    await sendCentreOffer(staff, requestId, { inclusionIds: ['imaging'] });
    await openApp(page, staff);
    await page.getByText(t('empty.new.title')).waitFor();
    await capture('empty');
    await navigateTo(page, 'InboxRequest', { requestId });
    await page.getByText(t('detail.yourOffer')).waitFor();
    await capture('offered');
    await pressButton(page, t('detail.withdraw'));
    await pressButton(page, t('detail.withdraw'));
    await pressButton(page, t('detail.decline'));
    await pressButton(page, t('detail.declineAction'));
    await page.getByRole('tab', { name: t('segments.closed') }).click();
    await page.getByText(t('closedRequest'), { exact: true }).waitFor();
  },
});

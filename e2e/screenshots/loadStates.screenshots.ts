import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, createPatient, createStaff } from '../support/accounts';
import { failRequests, navigateTo, openApp } from '../support/app';
import { API_URL } from '../support/environment';
import { captureScreens, type Scenario } from './captureScreens';

// No request reaches the server, so the ID need not exist.
const ID = randomUUID();

/** Holds API requests. The returned function passes them on to the earlier route handlers. */
async function holdRequests(page: Page): Promise<() => void> {
  let releaseRequests = () => {};
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(`${API_URL}/**`, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Captures a screen with nothing cached: loading, then failed, then offline. */
function captureLoadStates(
  name: string,
  createAccount: () => Promise<Account>,
  openScreen?: (page: Page) => Promise<void>,
): void {
  const scenario: Scenario = async ({ page, getT, capture }) => {
    const t = getT('common');
    await failRequests(page, /./);
    const releaseRequests = await holdRequests(page);
    await openApp(page, await createAccount());
    await openScreen?.(page);
    await page.getByRole('progressbar').last().waitFor();
    await capture(`${name}-loading`);
    releaseRequests();
    await page
      .getByRole('button', { name: t('retry') })
      .last()
      .waitFor();
    await capture(`${name}-error`);
    await page.context().setOffline(true);
    await page
      .getByRole('status')
      .filter({ hasText: t('offline') })
      .last()
      .waitFor();
  };
  captureScreens('load-states', { [`${name}-offline`]: scenario });
}

captureLoadStates('home', createPatient);
captureLoadStates('access-log', createPatient, (page) => navigateTo(page, 'AccessLog'));
captureLoadStates('article', createPatient, (page) =>
  navigateTo(page, 'Article', { articleId: ID }),
);
captureLoadStates('request', createPatient, (page) =>
  navigateTo(page, 'RequestDetail', { requestId: ID }),
);
captureLoadStates('add-centres', createPatient, (page) =>
  navigateTo(page, 'AddCentres', { requestId: ID }),
);
captureLoadStates('comparison', createPatient, (page) =>
  navigateTo(page, 'CentreComparison', { centreIds: [ID, randomUUID()] }),
);
captureLoadStates('reviews', createPatient, (page) =>
  navigateTo(page, 'CentreReviews', { centreId: ID }),
);
captureLoadStates('booking', createPatient, (page) =>
  navigateTo(page, 'Booking', { centreId: ID }),
);
captureLoadStates('appointment', createPatient, (page) =>
  navigateTo(page, 'AppointmentDetail', { appointmentId: ID }),
);
captureLoadStates('visit-review', createPatient, (page) =>
  navigateTo(page, 'VisitReview', { appointmentId: ID }),
);
captureLoadStates('inbox', createStaff);
captureLoadStates('inbox-request', createStaff, (page) =>
  navigateTo(page, 'InboxRequest', { requestId: ID }),
);
captureLoadStates('offer-form', createStaff, (page) =>
  navigateTo(page, 'OfferForm', { requestId: ID }),
);
captureLoadStates('calendar', createStaff, (page) =>
  navigateTo(page, 'CentreTabs', { screen: 'Calendar' }),
);
captureLoadStates('centre-account', createStaff, (page) =>
  navigateTo(page, 'CentreTabs', { screen: 'CentreAccount' }),
);
captureLoadStates('centre-services', createStaff, (page) => navigateTo(page, 'CentreServices'));

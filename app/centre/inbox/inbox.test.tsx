import { useQueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { useInboxEvents } from '@/hooks/useInbox';
import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { dentalArea } from '@/tests/areas';
import { fillField, pressButton, pressControl } from '@/tests/interactions';
import { renderScreen, renderWithProviders } from '@/tests/render';
import { COMPLAINT, createInboxDetail, createOffer } from '@/tests/requests';
import { createStaff } from '@/tests/users';
import { listInboxInfiniteOptions } from '@/types/generated/@tanstack/react-query.gen';

import { InboxRequestScreen } from './InboxRequestScreen';
import { InboxScreen } from './InboxScreen';
import { OfferFormScreen } from './OfferFormScreen';

const params = { requestId: 'request-1' };
const options = {
  user: createStaff(),
  wrapper: function InboxEvents({ children }: PropsWithChildren) {
    useInboxEvents();
    return children;
  },
};
const closedRequest = createInboxDetail({
  hasAccess: false,
  patientName: null,
  patientAge: null,
  patientCity: null,
  complaint: null,
  allowedActions: [],
});

function CachedInbox({ children }: PropsWithChildren) {
  const { queryKey } = listInboxInfiniteOptions({ query: { segment: 'new' } });
  useQueryClient().setQueryData(queryKey, {
    pages: [pageOf([createInboxDetail()])],
    pageParams: [{}],
  });
  return children;
}

beforeEach(() => {
  stubApi({ 'GET /areas': pageOf([dentalArea]), 'GET /inbox/request-1': createInboxDetail() });
});

describe('the Inbox', () => {
  test('shows a request as soon as its event arrives', async () => {
    stubApi({ 'GET /inbox': pageOf([]) });
    const { emitEvent } = renderWithProviders(<InboxScreen />, options);
    await screen.findByText('You’re all caught up');
    stubApi({ 'GET /inbox': pageOf([createInboxDetail()]) });

    await emitEvent({ type: 'request.new', requestId: 'request-1' });

    expect(await screen.findByText(COMPLAINT)).toBeOnTheScreen();
  });

  test('requests the areas without waiting for the list', async () => {
    const requests = stubApi({});
    renderWithProviders(<InboxScreen />, options);
    await waitFor(() => expect(requests.map(({ route }) => route)).toContain('GET /areas'));
  });

  test('counts the requests of each segment', async () => {
    stubApi({ 'GET /inbox/counts': { newCount: 4, offeredCount: 11 } });
    renderWithProviders(<InboxScreen />, options);
    expect(await screen.findByRole('tab', { name: 'Offered · 11' })).toBeOnTheScreen();
  });
});

describe('a request', () => {
  test('hides the complaint when the centre loses access', async () => {
    const { emitEvent } = renderScreen(InboxRequestScreen, params, options);
    await screen.findByText(COMPLAINT);
    stubApi({ 'GET /inbox/request-1': closedRequest });

    await emitEvent({ type: 'request.status', requestId: 'request-1' });

    await screen.findByText('This request is closed');
    expect(screen.queryByText(COMPLAINT)).toBeNull();
  });

  test('shows its listed complaint only until the server denies access', async () => {
    stubApi({ 'GET /inbox/request-1': errorResponse(404, 'not_found') });
    renderScreen(InboxRequestScreen, params, { ...options, wrapper: CachedInbox });
    expect(screen.getByText(COMPLAINT)).toBeOnTheScreen();

    await screen.findByText('This is no longer available.');

    expect(screen.queryByText(COMPLAINT)).toBeNull();
  });

  test('is declined after a confirmation', async () => {
    stubApi({ 'POST /inbox/request-1/decline': closedRequest });
    renderScreen(InboxRequestScreen, params, options);
    await pressButton('Decline');
    await pressButton('Decline request');
    expect(await screen.findByText('Request declined')).toBeOnTheScreen();
  });
});

describe('the offer form', () => {
  async function renderForm(price: string) {
    renderScreen(OfferFormScreen, params, options);
    await screen.findByRole('checkbox', { name: 'Crown' });
    await fillField('Price from', price);
  }

  test('echoes the amount that it read', async () => {
    await renderForm('45.000');
    expect(await screen.findByText('₺45,000')).toBeOnTheScreen();
  });

  test('sends decimal prices and the ticked inclusions', async () => {
    const requests = stubApi({ 'POST /inbox/request-1/offers': createInboxDetail() });
    await renderForm('1.250,50');
    await pressControl('checkbox', 'Crown');

    await pressButton('Send offer');

    await screen.findByText('Offer sent');
    expect(requests.find(({ route }) => route.startsWith('POST'))?.body).toMatchObject({
      priceMin: '1250.50',
      priceMax: '1250.50',
      inclusionIds: ['crown'],
    });
  });

  test('keeps its input when sending fails', async () => {
    stubApi({ 'POST /inbox/request-1/offers': errorResponse(500, 'internal_error') });
    await renderForm('9500');
    await pressButton('Send offer');
    await screen.findByText(/went wrong on our side/);
    expect(screen.getByLabelText('Price from')).toHaveDisplayValue('9500');
  });

  test('starts from the withdrawn offer', async () => {
    const offer = createOffer({ status: 'withdrawn' });
    stubApi({ 'GET /inbox/request-1': createInboxDetail({ offer }) });
    renderScreen(OfferFormScreen, params, options);
    expect(await screen.findByRole('checkbox', { name: 'X-ray' })).toBeChecked();
    expect(screen.getByLabelText('Price from')).toHaveDisplayValue('9,500');
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { HomeScreen } from '@/app/patient/home/HomeScreen';
import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { dentalArea } from '@/tests/areas';
import { createCentreCard } from '@/tests/centres';
import { pressButton, pressControl } from '@/tests/interactions';
import { renderScreen, renderWithProviders } from '@/tests/render';
import { createOffer, createRequestDetail, createTargetCentre } from '@/tests/requests';
import type { RequestDetail } from '@/types/generated';

import { AddCentresScreen } from './AddCentresScreen';
import { RequestDetailScreen } from './RequestDetailScreen';
import { RequestsScreen } from './RequestsScreen';

const params = { requestId: 'request-1' };

function renderDetail(overrides: Partial<RequestDetail> = {}) {
  stubApi({ 'GET /requests/request-1': createRequestDetail(overrides) });
  return renderScreen(RequestDetailScreen, params);
}

function matchRoute(name: string, routeParams: object) {
  return expect.objectContaining({
    payload: expect.objectContaining({ name, params: routeParams }),
  });
}

beforeEach(() => {
  stubApi({ 'GET /areas': pageOf([dentalArea]) });
});

test('an area chip on Home opens the centres of that area', async () => {
  const { onNavigate } = renderWithProviders(<HomeScreen />);
  await pressButton('Dental');
  expect(onNavigate).toHaveBeenCalledWith(matchRoute('CentreSearch', { areaId: 'dental' }));
});

test('a list that failed to load does not look empty', async () => {
  stubApi({ 'GET /requests': errorResponse(500, 'internal_error') });
  renderWithProviders(<RequestsScreen />);
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('No requests yet')).toBeNull();
});

test('tapping an offer opens its centre', async () => {
  const { onNavigate } = renderDetail();
  await pressButton(/₺9,500 – 12,000/);
  expect(onNavigate).toHaveBeenCalledWith(matchRoute('CentreProfile', { centreId: 'centre-1' }));
});

test('the comparison marks what each offer includes', async () => {
  renderDetail({
    centres: [createTargetCentre(), createTargetCentre({ id: 'centre-2', name: 'Ada Klinik' })],
    offers: [createOffer(), createOffer({ id: 'offer-2', centreId: 'centre-2', inclusionIds: [] })],
  });
  await pressControl('tab', 'Compare');
  expect(await screen.findByLabelText('Boğaz Dental, X-ray: included')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ada Klinik, X-ray: not included')).toBeOnTheScreen();
});

test('accepting a withdrawn offer explains why, and does not open Booking', async () => {
  stubApi({ 'POST /offers/offer-1/accept': errorResponse(409, 'offer_not_active') });
  const { onNavigate } = renderDetail();
  await pressButton('Accept');
  await pressButton('Accept and book');
  await screen.findByText('This offer has expired or been withdrawn.');
  expect(onNavigate).not.toHaveBeenCalled();
});

test('an accepted request without an appointment can still be booked', async () => {
  const { onNavigate } = renderDetail({
    status: 'accepted',
    offers: [createOffer({ status: 'accepted', allowedActions: [] })],
    allowedActions: ['book'],
  });
  await pressButton('Book appointment');
  expect(onNavigate).toHaveBeenCalledWith(
    matchRoute('Booking', { centreId: 'centre-1', offerId: 'offer-1' }),
  );
});

test('a request that every centre declined suggests other centres', async () => {
  renderDetail({
    status: 'open',
    offers: [],
    centres: [createTargetCentre({ status: 'declined' })],
  });
  expect(await screen.findByText('Send it to other centres to get offers.')).toBeOnTheScreen();
});

describe('adding centres', () => {
  function renderPicker(request: RequestDetail) {
    const requests = stubApi({
      'GET /requests/request-1': request,
      'POST /centres/search': pageOf([createCentreCard({ id: 'new-centre', name: 'Ada Klinik' })]),
      'POST /requests/request-1/centres': request,
    });
    renderScreen(AddCentresScreen, params);
    return requests;
  }

  test('sends the request to the new centres only', async () => {
    const requests = renderPicker(createRequestDetail());
    await pressControl('checkbox', /Ada Klinik/);
    await pressButton('Send to 1 centre');
    await waitFor(() =>
      expect(requests.map(({ body }) => body)).toContainEqual({ centreIds: ['new-centre'] }),
    );
  });

  test('refuses an eleventh centre', async () => {
    const centres = Array.from({ length: 10 }, (_, index) =>
      createTargetCentre({ id: `${index}` }),
    );
    renderPicker(createRequestDetail({ centres }));
    await pressControl('checkbox', /Ada Klinik/);
    expect(await screen.findByText('A request can go to 10 centres at most.')).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { errorResponse, getSentBodies, pageOf, stubApi } from '@/tests/api';
import { dentalArea, eyeArea } from '@/tests/areas';
import { createCentre, createCentreCard, createCentreService, createReview } from '@/tests/centres';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { fillField, pressButton, pressControl } from '@/tests/interactions';
import { renderScreen } from '@/tests/render';
import { createStaff } from '@/tests/users';

import { CentreComparisonScreen } from './CentreComparisonScreen';
import { CentreProfileScreen } from './CentreProfileScreen';
import { CentreReviewsScreen } from './CentreReviewsScreen';
import { CentreSearchScreen } from './CentreSearchScreen';

const params = { centreId: 'centre-1' };

beforeEach(() =>
  stubApi({
    'GET /areas': pageOf([dentalArea, eyeArea]),
    'POST /centres/search': pageOf([createCentreCard()]),
    'GET /centres/centre-1': createCentre(),
    'GET /centres/centre-1/reviews': pageOf([createReview()]),
  }),
);

describe('search', () => {
  const getLastSearch = () => getSentBodies('POST /centres/search').at(-1);

  test('a card shows the starting price and the next free slot', async () => {
    renderScreen(CentreSearchScreen, undefined);
    expect(await screen.findByText('from ₺9,000')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow 09:00')).toBeOnTheScreen();
  });

  test('a denied location sorts by city and says why', async () => {
    const deviceServices = createFakeDeviceServices({ permissions: { location: 'denied' } });
    renderScreen(CentreSearchScreen, undefined, { deviceServices });
    await screen.findByText('Boğaz Dental');
    expect(screen.getByText(/Location is off/)).toBeOnTheScreen();
    expect(getLastSearch()).toMatchObject({ sort: 'city', origin: null });
  });

  test('a search with a position is not stored on the device', async () => {
    const deviceServices = createFakeDeviceServices({ permissions: { location: 'granted' } });
    const { queryClient } = renderScreen(CentreSearchScreen, undefined, { deviceServices });
    await screen.findByText('Boğaz Dental');
    const queries = queryClient.getQueryCache().getAll();
    const withPosition = queries.filter(({ queryKey, state }) =>
      JSON.stringify([queryKey, state.data]).includes('40.99'),
    );
    expect(withPosition.map((query) => query.meta?.persist)).toEqual([false, false]);
  });

  test('a chosen rating filters the search', async () => {
    renderScreen(CentreSearchScreen, { areaId: 'dental' });
    await pressButton('Rating');
    await pressButton('4.5 and up');
    await waitFor(() =>
      expect(getLastSearch()).toMatchObject({ areaId: 'dental', minRating: 4.5 }),
    );
  });

  test('a fourth centre cannot be ticked', async () => {
    const names = ['A', 'B', 'C', 'D'];
    stubApi({
      'POST /centres/search': pageOf(names.map((name) => createCentreCard({ id: name, name }))),
    });
    renderScreen(CentreSearchScreen, undefined);
    for (const name of names) await pressControl('checkbox', `Compare ${name}`);
    expect(screen.getByText('You can compare up to 3 centres.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Compare D' })).not.toBeChecked();
  });
});

test('the comparison aligns services whose names differ in case', async () => {
  const service = createCentreService({ name: 'ZİRCONİA CROWN', priceMin: null, priceMax: null });
  stubApi({
    'GET /centres/centre-2': createCentre({ id: 'centre-2', name: 'Ada', services: [service] }),
  });
  renderScreen(CentreComparisonScreen, { centreIds: ['centre-1', 'centre-2'] });
  expect(await screen.findByLabelText('Ada: Price on request')).toBeOnTheScreen();
  expect(screen.queryByText('Other services')).toBeNull();
});

describe('profile', () => {
  test('shows the open state and the reply time', async () => {
    renderScreen(CentreProfileScreen, params);
    expect(await screen.findByText('Open until 18:00')).toBeOnTheScreen();
    expect(screen.getByText('~2 h')).toBeOnTheScreen();
  });

  test.each([
    ['Book', 'Booking', params],
    ['Request quote', 'NewRequest', params],
    [/Zirconia crown/, 'Booking', { ...params, serviceId: 'service-1' }],
  ])('%s opens %s', async (label, name, expected) => {
    const { onNavigate } = renderScreen(CentreProfileScreen, params);
    await pressButton(label);
    expect(onNavigate.mock.lastCall?.[0].payload).toEqual({ name, params: expected });
  });

  test('an unlisted centre cannot be booked', async () => {
    stubApi({ 'GET /centres/centre-1': createCentre({ isListed: false }) });
    renderScreen(CentreProfileScreen, params);
    expect(await screen.findByText(/isn’t taking requests/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });

  test('a closed date replaces the hours of today', async () => {
    stubApi({ 'GET /centres/centre-1': createCentre({ closedDates: ['2027-03-01'] }) });
    renderScreen(CentreProfileScreen, params);
    await pressControl('tab', 'Hours');
    expect(screen.getAllByText('Closed')).toHaveLength(7);
  });

  test('directions work in a build without a maps key', async () => {
    const deviceServices = { ...createFakeDeviceServices(), MapPreview: null };
    renderScreen(CentreProfileScreen, params, { deviceServices });
    await pressButton('Directions');
    expect(deviceServices.controls.getState().openedLinks).toEqual(['geo:40.9782,29.0431']);
  });
});

describe('reviews', () => {
  test('a patient sees the month and cannot reply', async () => {
    renderScreen(CentreReviewsScreen, params);
    expect(await screen.findByText('Verified patient · February 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
  });

  test('a reply that fails keeps its text', async () => {
    stubApi({
      'POST /me/centre/reviews/review-1/reply': errorResponse(503, 'service_unavailable'),
    });
    renderScreen(CentreReviewsScreen, params, { user: createStaff() });
    await pressButton('Reply');
    await fillField('Your reply', 'Thank you');
    await pressButton('Publish reply');
    expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Thank you')).toBeOnTheScreen();
  });
});

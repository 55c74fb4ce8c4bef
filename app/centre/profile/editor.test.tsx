import { screen, waitFor } from '@testing-library/react-native';

import { errorResponse, pageOf, stubApi } from '@/tests/api';
import { dentalArea, eyeArea } from '@/tests/areas';
import { createCentre, createCentreService } from '@/tests/centres';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { fillField, pressButton, pressControl } from '@/tests/interactions';
import { renderScreen, renderWithProviders } from '@/tests/render';
import { createStaff } from '@/tests/users';

import { AreasScreen } from './AreasScreen';
import { CentreAccountScreen } from './CentreAccountScreen';
import { ClosedDatesScreen } from './ClosedDatesScreen';
import { HoursScreen } from './HoursScreen';
import { LocationScreen } from './LocationScreen';
import { PhotosScreen } from './PhotosScreen';
import { ServiceFormScreen } from './ServiceFormScreen';
import { ServicesScreen } from './ServicesScreen';
import { StaffFormScreen } from './StaffFormScreen';
import { StaffScreen } from './StaffScreen';

const options = { user: createStaff() };

function getWrites() {
  return stubApi({}).filter(({ route }) => !route.startsWith('GET'));
}

async function waitForWrite() {
  await waitFor(() => expect(getWrites()).toHaveLength(1));
  return getWrites()[0];
}

beforeEach(() =>
  stubApi({ 'GET /areas': pageOf([dentalArea, eyeArea]), 'GET /me/centre': createCentre() }),
);

describe('overview', () => {
  test('a missing requirement opens its editor', async () => {
    stubApi({
      'GET /me/centre': createCentre({ isListed: false, missingRequirements: ['hours'] }),
    });
    const { onNavigate } = renderWithProviders(<CentreAccountScreen />, options);
    await pressButton('Set your opening hours');
    expect(onNavigate.mock.lastCall?.[0].payload).toEqual({ name: 'CentreHours' });
  });

  test('the account stays reachable when the centre fails to load', async () => {
    stubApi({ 'GET /me/centre': errorResponse(500, 'internal_error') });
    renderWithProviders(<CentreAccountScreen />, options);
    await screen.findByText('This didn’t load');
    expect(screen.getByText('My account')).toBeOnTheScreen();
  });
});

describe('services', () => {
  const renderForm = () => renderScreen(ServiceFormScreen, { serviceId: 'service-1' }, options);

  test('a price in Turkish notation is sent as a decimal', async () => {
    renderForm();
    await fillField('Lowest price', '1.250,50');
    await pressButton('Save');
    expect((await waitForWrite())?.body).toMatchObject({ priceMin: '1250.50', priceMax: '13000' });
  });

  test.each([
    ['Highest price', '8.000', 'This is below the lowest price.'],
    ['Lowest price', '1,2,3', 'Enter an amount, such as 1,250.50.'],
    ['Duration', '1,5', 'Enter whole minutes, from 5 to 720.'],
  ])('%s %j is refused and kept', async (label, text, expected) => {
    renderForm();
    await fillField(label, text);
    await pressButton('Save');
    await screen.findByText(expected);
    expect(screen.getByLabelText(label).props).toMatchObject({
      value: text,
      accessibilityHint: expected,
    });
    expect(getWrites()).toEqual([]);
  });

  test('archiving the only service warns that the centre will be unlisted', async () => {
    renderForm();
    await pressButton('Archive service');
    expect(screen.getByText(/This is your only service/)).toBeOnTheScreen();
  });

  test('a restored service leaves the archive', async () => {
    stubApi({
      'GET /me/centre': createCentre({ services: [], archivedServices: [createCentreService()] }),
      'POST /me/centre/services/service-1/restore': createCentre(),
    });
    renderScreen(ServicesScreen, undefined, options);
    await pressButton('Restore Zirconia crown');
    await screen.findByText('60 min');
    expect(screen.queryByText('Archived')).toBeNull();
  });
});

describe('specialists', () => {
  test('are listed with their title', async () => {
    renderScreen(StaffScreen, undefined, options);
    expect(await screen.findByText('Dt. Selin Koç')).toBeOnTheScreen();
  });

  test('a retried save uses the same id', async () => {
    const deviceServices = createFakeDeviceServices();
    deviceServices.createUuid = jest.fn().mockReturnValueOnce('first').mockReturnValue('second');
    stubApi({ 'PUT /me/centre/staff/first': errorResponse(503, 'service_unavailable') });
    renderScreen(StaffFormScreen, {}, { ...options, deviceServices });
    await fillField('Full name', 'Ayşe Kaya');
    await fillField('Speciality', 'Orthodontics');
    await pressButton('Save');
    await screen.findByText(/unavailable for a moment/);
    await pressButton('Save');
    await waitFor(() => expect(getWrites()).toHaveLength(2));
    expect(getWrites()[1]?.route).toBe('PUT /me/centre/staff/first');
  });
});

describe('hours', () => {
  test('overlapping hours are not sent', async () => {
    const hours = { 1: [{ open: '09:00', close: '24:00' }] };
    stubApi({ 'GET /me/centre': createCentre({ hours }) });
    renderWithProviders(<HoursScreen />, options);
    await pressButton('Add hours on Monday');
    await pressButton('Save');
    expect(screen.getByText('These hours overlap each other.')).toBeOnTheScreen();
    expect(getWrites()).toEqual([]);
  });

  test('Monday can be copied to the other weekdays', async () => {
    renderWithProviders(<HoursScreen />, options);
    await pressButton('Copy to weekdays');
    await pressButton('Save');
    const day = [{ open: '09:00', close: '18:00' }];
    expect((await waitForWrite())?.body).toEqual({
      hours: { 1: day, 2: day, 3: day, 4: day, 5: day },
    });
  });

  test('reopening a range keeps the other closed dates', async () => {
    const closedDates = ['2027-03-09', '2027-03-10', '2027-04-23'];
    stubApi({ 'GET /me/centre': createCentre({ closedDates }) });
    renderWithProviders(<ClosedDatesScreen />, options);
    await pressButton('Reopen 9 Mar – 10 Mar');
    expect((await waitForWrite())?.body).toEqual({ closedDates: ['2027-04-23'] });
  });
});

describe('location', () => {
  test('coordinates out of range are refused', async () => {
    renderWithProviders(<LocationScreen />, options);
    await fillField('Coordinates', '140.5, 29.1');
    await pressButton('Save');
    expect(await screen.findByText(/Latitude is from/)).toBeOnTheScreen();
    expect(getWrites()).toEqual([]);
  });

  test('the current location fills the coordinates', async () => {
    renderWithProviders(<LocationScreen />, options);
    await pressButton('Use my current location');
    expect(await screen.findByDisplayValue('40.99, 29.03')).toBeOnTheScreen();
  });
});

test('an area with a service cannot be removed', async () => {
  renderWithProviders(<AreasScreen />, options);
  await pressControl('checkbox', 'Dental');
  expect(screen.getByText(/Archive your services in Dental/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Dental' })).toBeChecked();
});

test('a photo is deleted after a confirmation', async () => {
  const photos = [{ id: 'photo-1', url: '/centre-photos/photo-1' }];
  stubApi({
    'GET /me/centre': createCentre({ photos }),
    'DELETE /me/centre/photos/photo-1': createCentre(),
  });
  renderWithProviders(<PhotosScreen />, options);
  for (const name of ['Photo 1 of 1', 'Delete photo', 'Delete']) await pressButton(name);
  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

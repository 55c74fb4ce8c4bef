import { screen } from '@testing-library/react-native';

import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { pressButton } from '@/tests/interactions';
import { renderWithProviders } from '@/tests/render';

import { EmergencyBanner } from './EmergencyBanner';

test('is absent for an ordinary complaint', () => {
  renderWithProviders(<EmergencyBanner text="My tooth aches" />);

  expect(screen.queryByRole('button', { name: 'Call 112' })).toBeNull();
});

test('opens the dialler with 112', async () => {
  const deviceServices = createFakeDeviceServices();
  const openDialler = jest.spyOn(deviceServices.links, 'openDialler');
  renderWithProviders(<EmergencyBanner text="GÖĞÜS AĞRISI" />, { deviceServices });

  await pressButton('Call 112');

  expect(openDialler).toHaveBeenCalledWith('112');
});

test('says to use another phone when the dialler fails', async () => {
  const deviceServices = createFakeDeviceServices();
  jest.spyOn(deviceServices.links, 'openDialler').mockRejectedValue(new Error('No dialler'));
  renderWithProviders(<EmergencyBanner text="chest pain" />, { deviceServices });

  await pressButton('Call 112');

  expect(await screen.findByText(/Dial 112 on any phone/)).toBeOnTheScreen();
});

test('uses gentler wording for self-harm', () => {
  renderWithProviders(<EmergencyBanner text="I want to end my life" />);

  expect(screen.getByText('You don’t have to face this alone')).toBeOnTheScreen();
});

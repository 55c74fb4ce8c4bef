import { screen } from '@testing-library/react-native';

import { errorResponse, stubApi } from '@/tests/api';
import { startApp } from '@/tests/app';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { createPatient, createStaff } from '@/tests/users';

jest.mock('@/services/realtime/socketTransport', () => ({
  openSocket: () => ({ send: jest.fn(), close: jest.fn() }),
}));

test.each([
  ['a patient', createPatient()],
  ['staff', createStaff()],
])('opens the tabs of %s on a cold start without a network', async (_role, user) => {
  const deviceServices = createFakeDeviceServices();
  deviceServices.controls.setIsOnline(false);

  await startApp(user, deviceServices);

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
});

test('says that the session has ended after a 401', async () => {
  stubApi({ 'GET /me': errorResponse(401, 'unauthorized') });

  await startApp(createPatient(), createFakeDeviceServices());

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

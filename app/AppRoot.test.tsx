import { act, render, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/context/sessionStore';
import { createSessionStorage } from '@/services/sessionStorage';
import { createEncryptedStorage } from '@/services/storage/encryptedStorage';
import { errorResponse, stubApi, TEST_API_URL } from '@/tests/api';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { createPatient, createStaff } from '@/tests/users';
import type { User } from '@/types/session';

import { AppRoot } from './AppRoot';

jest.mock('@/services/realtime/socketTransport', () => ({
  openSocket: () => ({ send: jest.fn(), close: jest.fn() }),
}));

async function startApp(user: User, { isOnline }: { isOnline: boolean }) {
  const deviceServices = createFakeDeviceServices();
  const storage = createSessionStorage(deviceServices, createEncryptedStorage(deviceServices));
  await storage.saveSession({ token: 'token', user });
  deviceServices.controls.setIsOnline(isOnline);
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<AppRoot apiUrl={TEST_API_URL} deviceServices={deviceServices} />);
  await act(async () => undefined);
}

test.each([
  ['a patient', createPatient()],
  ['staff', createStaff()],
])('opens the tabs of %s on a cold start without a network', async (_role, user) => {
  await startApp(user, { isOnline: false });

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
});

test('says that the session has ended after a 401', async () => {
  stubApi({ 'GET /me': errorResponse(401, 'unauthorized') });

  await startApp(createPatient(), { isOnline: true });

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

import { render } from '@testing-library/react-native';

import { AppRoot } from '@/app/AppRoot';
import { useSessionStore } from '@/context/sessionStore';
import { createSessionStorage } from '@/services/sessionStorage';
import { createEncryptedStorage } from '@/services/storage/encryptedStorage';
import type { DeviceServices } from '@/types/device';
import type { User } from '@/types/session';

import { TEST_API_URL } from './api';
import { flushEffects } from './interactions';

/** A cold start of the whole app, on a phone that holds a session of `user`. */
export async function startApp(user: User, deviceServices: DeviceServices): Promise<void> {
  const storage = createSessionStorage(deviceServices, createEncryptedStorage(deviceServices));
  await storage.saveSession({ token: 'token', user });
  useSessionStore.setState(useSessionStore.getInitialState());
  render(<AppRoot apiUrl={TEST_API_URL} deviceServices={deviceServices} />);
  await flushEffects();
}

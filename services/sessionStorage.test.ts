import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { createPatient } from '@/tests/users';

import { QUERY_CACHE_KEY } from './api/queryPersistence';
import { createSessionStorage } from './sessionStorage';
import { createEncryptedStorage } from './storage/encryptedStorage';

const session = { token: 'token-a', user: createPatient({ id: 'a' }) };

async function signInWithRecords() {
  const deviceServices = createFakeDeviceServices();
  const encryptedStorage = createEncryptedStorage(deviceServices);
  const storage = createSessionStorage(deviceServices, encryptedStorage);
  await storage.saveSession(session);
  await encryptedStorage.getAccountStorage('a').setItem('records', 'water');
  await encryptedStorage.getAccountStorage('a').setItem(QUERY_CACHE_KEY, 'rows');
  return {
    deviceServices,
    storage,
    clearReminders: jest.spyOn(deviceServices.notificationScheduler, 'clearAll'),
    readValue: (key: string) => encryptedStorage.getAccountStorage('a').getItem(key),
  };
}

test('restores the session after a restart', async () => {
  const { deviceServices } = await signInWithRecords();

  const storage = createSessionStorage(deviceServices, createEncryptedStorage(deviceServices));

  expect(await storage.loadSession()).toEqual(session);
});

test('ignores a token that the keychain kept through a reinstall', async () => {
  const { secureStore } = (await signInWithRecords()).deviceServices;
  const reinstalled = { ...createFakeDeviceServices(), secureStore };

  const storage = createSessionStorage(reinstalled, createEncryptedStorage(reinstalled));

  expect(await storage.loadSession()).toBeNull();
});

test('a 401 removes the token and the cached server data', async () => {
  const { storage, readValue } = await signInWithRecords();

  await storage.expireSession('a');

  expect([await storage.loadSession(), await readValue(QUERY_CACHE_KEY)]).toEqual([null, null]);
});

test('the same user keeps records and reminders after a 401', async () => {
  const { storage, readValue, clearReminders } = await signInWithRecords();
  await storage.expireSession('a');

  await storage.saveSession(session);

  expect(await readValue('records')).toBe('water');
  expect(clearReminders).not.toHaveBeenCalled();
});

test('a different user finds no records or reminders after a 401', async () => {
  const { storage, readValue, clearReminders } = await signInWithRecords();
  await storage.expireSession('a');

  await storage.saveSession({ token: 'token-b', user: createPatient({ id: 'b' }) });

  expect(await readValue('records')).toBeNull();
  expect(clearReminders).toHaveBeenCalled();
});

test('sign-out leaves nothing of the account on the device', async () => {
  const { storage, deviceServices, clearReminders } = await signInWithRecords();

  await storage.clearSession();

  expect(await deviceServices.keyValueStorage.getAllKeys()).toEqual([]);
  expect(clearReminders).toHaveBeenCalled();
});

import type { DeviceServices, KeyValueStore } from '@/types/device';
import { createSerialQueue } from '@/utils/serialQueue';

import { createEncryptedFiles, type EncryptedFiles } from './encryptedFiles';
import { createEnvelopeCodec } from './envelope';
import { createEnvelopeStore } from './envelopeStore';

const ACCOUNTS_NAMESPACE = 'accounts';
const INSTALLATION_ID_KEY = 'installationId';

export interface AccountStorage extends KeyValueStore {
  files: EncryptedFiles;
}

export interface EncryptedStorage {
  /** Values that belong to the installation and survive sign-out. */
  deviceStore: KeyValueStore;
  getInstallationId(): Promise<string>;
  /** Returns the same object for a `userId` until that account is cleared. */
  getAccountStorage(userId: string): AccountStorage;
  /** Deletes the values and files of every account other than `retainedUserId`. */
  clearAccounts(retainedUserId?: string): Promise<void>;
}

export function createEncryptedStorage(deviceServices: DeviceServices): EncryptedStorage {
  const { keyValueStorage, fileSystem, createUuid } = deviceServices;
  const codec = createEnvelopeCodec(deviceServices);
  // Encryption is asynchronous: without the queue, an earlier write could overwrite a later one.
  const enqueue = createSerialQueue();
  const accounts = new Map<string, AccountStorage>();
  let installationId: Promise<string> | undefined;

  function createStore(namespace: string, isWritable: () => boolean): KeyValueStore {
    const envelopes = createEnvelopeStore(deviceServices, namespace);
    return {
      getItem: (key) =>
        enqueue(async () => {
          const envelope = await envelopes.getItem(key);
          const bytes = envelope === null ? null : await codec.decode(envelope);
          return bytes && new TextDecoder().decode(bytes);
        }),
      setItem: (key, value) =>
        enqueue(async () => {
          if (!isWritable()) return;
          const envelope = await codec.encode(new TextEncoder().encode(value));
          await envelopes.setItem(key, envelope);
        }),
      removeItem: (key) => enqueue(() => envelopes.removeItem(key)),
    };
  }

  const deviceStore = createStore('device', () => true);

  async function loadOrCreateInstallationId(): Promise<string> {
    const id = (await deviceStore.getItem(INSTALLATION_ID_KEY)) ?? createUuid();
    await deviceStore.setItem(INSTALLATION_ID_KEY, id);
    return id;
  }

  function createAccountStorage(userId: string): AccountStorage {
    const namespace = `${ACCOUNTS_NAMESPACE}/${userId}`;
    const account: AccountStorage = {
      // A throttled write that arrives after sign-out must not restore the account's data.
      ...createStore(namespace, () => accounts.get(userId) === account),
      files: createEncryptedFiles(deviceServices, codec, namespace),
    };
    accounts.set(userId, account);
    return account;
  }

  async function deleteAccountData(retainedUserId?: string): Promise<void> {
    for (const key of await keyValueStorage.getAllKeys()) {
      const [namespace, userId] = key.split('/');
      if (namespace === ACCOUNTS_NAMESPACE && userId !== retainedUserId) {
        await keyValueStorage.removeItem(key);
      }
    }
    for (const userId of await fileSystem.listDirectory(ACCOUNTS_NAMESPACE)) {
      if (userId !== retainedUserId) {
        await fileSystem.deleteDirectory(`${ACCOUNTS_NAMESPACE}/${userId}`);
      }
    }
    await fileSystem.clearTemporaryFiles();
  }

  return {
    deviceStore,
    getInstallationId: () => (installationId ??= loadOrCreateInstallationId()),
    getAccountStorage: (userId) => accounts.get(userId) ?? createAccountStorage(userId),
    clearAccounts(retainedUserId) {
      for (const userId of accounts.keys()) {
        if (userId !== retainedUserId) accounts.delete(userId);
      }
      return enqueue(() => deleteAccountData(retainedUserId));
    },
  };
}

import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';

import { createEncryptedStorage } from './encryptedStorage';

const SECRET = 'Dişim ağrıyor';

function setUp() {
  const device = createFakeDeviceServices();
  const storage = createEncryptedStorage(device);
  async function createLocalFile() {
    const bytes = new TextEncoder().encode(SECRET);
    const uri = await device.fileSystem.writeTemporaryFile(bytes, 'application/pdf');
    return { uri, name: 'x.pdf', mime: 'application/pdf', sizeBytes: bytes.length };
  }
  return { device, storage, account: storage.getAccountStorage('ayse'), createLocalFile };
}

describe('values', () => {
  test('a value is readable after a restart', async () => {
    const { device, account } = setUp();
    await account.setItem('draft', SECRET);
    const restarted = createEncryptedStorage(device).getAccountStorage('ayse');
    expect(await restarted.getItem('draft')).toBe(SECRET);
  });

  test('a value is stored as a versioned ciphertext', async () => {
    const { device, account } = setUp();
    await account.setItem('draft', SECRET);
    const [version, base64 = ''] = (await device.keyValueStorage.getItem(
      'accounts/ayse/draft',
    ))!.split(':');
    expect(version).toBe('v1');
    expect(Buffer.from(base64, 'base64').toString()).not.toContain(SECRET);
  });

  test("an account cannot read another account's value", async () => {
    const { storage, account } = setUp();
    await account.setItem('draft', SECRET);
    expect(await storage.getAccountStorage('mert').getItem('draft')).toBeNull();
  });

  test('the later of two concurrent writes wins when the first encrypts slowly', async () => {
    const device = createFakeDeviceServices();
    const encrypt = jest.fn(device.cipher.encrypt).mockImplementationOnce(async (...parameters) => {
      await new Promise((resolve) => setImmediate(resolve));
      return device.cipher.encrypt(...parameters);
    });
    const { deviceStore } = createEncryptedStorage({
      ...device,
      cipher: { ...device.cipher, encrypt },
    });
    await Promise.all([deviceStore.setItem('key', 'first'), deviceStore.setItem('key', 'second')]);
    expect(await deviceStore.getItem('key')).toBe('second');
  });

  test('a value restored without its key reads as missing', async () => {
    const { device, account } = setUp();
    await account.setItem('draft', SECRET);
    await device.secureStore.removeItem('storageKey');
    expect(
      await createEncryptedStorage(device).getAccountStorage('ayse').getItem('draft'),
    ).toBeNull();
  });

  test('a keychain failure does not replace the key', async () => {
    const { device, account } = setUp();
    await account.setItem('draft', SECRET);
    jest.spyOn(device.secureStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
    const restarted = createEncryptedStorage(device).getAccountStorage('ayse');
    await expect(restarted.getItem('draft')).rejects.toThrow('locked');
    expect(await restarted.getItem('draft')).toBe(SECRET);
  });

  test('an unknown format version is an error', async () => {
    const { device, account } = setUp();
    await device.keyValueStorage.setItem('accounts/ayse/draft', 'v2:AAAA');
    await expect(account.getItem('draft')).rejects.toThrow('Unsupported storage format');
  });
});

describe('a value too large for AsyncStorage', () => {
  const largeValue = 'x'.repeat(3_000_000);

  test('is stored in a file', async () => {
    const { device, account } = setUp();
    await account.setItem('health', largeValue);
    expect((await device.keyValueStorage.getItem('accounts/ayse/health'))?.length).toBeLessThan(
      100,
    );
    expect(await account.getItem('health')).toBe(largeValue);
  });

  test('leaves no file behind when it is replaced', async () => {
    const { device, account } = setUp();
    await account.setItem('health', largeValue);
    await account.setItem('health', 'small');
    expect(device.controls.files.size).toBe(0);
  });

  test('survives a failed replacement', async () => {
    const { device, account } = setUp();
    await account.setItem('health', largeValue);
    jest.spyOn(device.fileSystem, 'writeText').mockRejectedValueOnce(new Error('disk full'));
    await expect(account.setItem('health', `${largeValue}y`)).rejects.toThrow('disk full');
    expect(await account.getItem('health')).toBe(largeValue);
  });
});

describe('files', () => {
  test('saving a file leaves no plaintext', async () => {
    const { device, account, createLocalFile } = setUp();
    await account.files.saveFile(await createLocalFile());
    expect(device.controls.temporaryFiles.size).toBe(0);
    expect([...device.controls.files.values()].join()).not.toContain(
      Buffer.from(SECRET).toString('base64'),
    );
  });

  test('a stored file decrypts to a data URI', async () => {
    const { account, createLocalFile } = setUp();
    const file = await account.files.saveFile(await createLocalFile());
    expect(await account.files.readDataUri(file)).toBe(
      `data:application/pdf;base64,${Buffer.from(SECRET).toString('base64')}`,
    );
  });

  test('a temporary file is deleted when its task fails', async () => {
    const { device, account, createLocalFile } = setUp();
    const file = await account.files.saveFile(await createLocalFile());
    const task = account.files.withTemporaryFile(file, () => Promise.reject(new Error('offline')));
    await expect(task).rejects.toThrow('offline');
    expect(device.controls.temporaryFiles.size).toBe(0);
  });
});

describe('clearAccounts', () => {
  test('deletes the values and files of an account', async () => {
    const { device, storage, account, createLocalFile } = setUp();
    await account.setItem('draft', SECRET);
    await account.files.saveFile(await createLocalFile());
    await storage.clearAccounts();
    expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
    expect(device.controls.files.size).toBe(0);
  });

  test('keeps the retained account', async () => {
    const { storage, account } = setUp();
    await account.setItem('draft', SECRET);
    await storage.clearAccounts('ayse');
    expect(await account.getItem('draft')).toBe(SECRET);
  });

  test('keeps the installation id', async () => {
    const { device, storage } = setUp();
    const installationId = await storage.getInstallationId();
    await storage.clearAccounts();
    expect(await createEncryptedStorage(device).getInstallationId()).toBe(installationId);
  });

  test('ignores a write that arrives afterwards', async () => {
    const { device, storage, account } = setUp();
    await storage.clearAccounts();
    await account.setItem('queries', SECRET);
    expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
  });
});

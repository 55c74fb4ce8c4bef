import { cipher } from './cipher';

// The module's WebCrypto implementation stands in for the native one, under the real JavaScript API.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const module = jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web');
  return { __esModule: true, default: new module.default() };
});
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  NativeModule: class {},
  registerWebModule: (moduleClass: unknown) => moduleClass,
}));

test.each(['', 'a', 'ab', 'Işık'])('decrypts what it encrypted: %j', async (text) => {
  const key = await cipher.generateKey();
  const ciphertext = await cipher.encrypt(key, new TextEncoder().encode(text));
  expect(new TextDecoder().decode(await cipher.decrypt(key, ciphertext))).toBe(text);
});

test('rejects a ciphertext of another key', async () => {
  const ciphertext = await cipher.encrypt(await cipher.generateKey(), Uint8Array.of(1));
  await expect(cipher.decrypt(await cipher.generateKey(), ciphertext)).rejects.toBeDefined();
});

import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '@/types/device';

/** The 12-byte nonce occupies exactly 16 base64 characters. */
const NONCE_BASE64_LENGTH = 16;
const TAG_LENGTH_BYTES = 16;

export const cipher: Cipher = {
  generateKey: async () => (await AESEncryptionKey.generate()).encoded('base64'),
  async encrypt(key, plaintext) {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key, 'base64'));
    return sealed.combined('base64');
  },
  async decrypt(key, ciphertext) {
    // On Android, `fromCombined` rejects a base64 string, although its type allows one.
    const sealed = AESSealedData.fromParts(
      ciphertext.slice(0, NONCE_BASE64_LENGTH),
      ciphertext.slice(NONCE_BASE64_LENGTH),
      TAG_LENGTH_BYTES,
    );
    return aesDecryptAsync(sealed, await AESEncryptionKey.import(key, 'base64'));
  },
};

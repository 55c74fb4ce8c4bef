import type { DeviceServices } from '@/types/device';

const KEY_NAME = 'storageKey';
const FORMAT_PREFIX = 'v1:';

/** Encrypts to, and decrypts from, the stored format: `v1:` and the base64 ciphertext. */
export interface EnvelopeCodec {
  encode(plaintext: Uint8Array): Promise<string>;
  /** Null when the envelope is corrupt, or was restored from a backup without its key. */
  decode(envelope: string): Promise<Uint8Array | null>;
}

export function createEnvelopeCodec({
  cipher,
  secureStore,
}: Pick<DeviceServices, 'cipher' | 'secureStore'>): EnvelopeCodec {
  let keyPromise: Promise<string> | undefined;

  async function loadOrCreateKey(): Promise<string> {
    const storedKey = await secureStore.getItem(KEY_NAME);
    if (storedKey !== null) return storedKey;
    const key = await cipher.generateKey();
    await secureStore.setItem(KEY_NAME, key);
    return key;
  }

  function getKey(): Promise<string> {
    keyPromise ??= loadOrCreateKey().catch((error: unknown) => {
      // A locked keychain is a temporary failure, so the rejection is not cached.
      keyPromise = undefined;
      throw error;
    });
    return keyPromise;
  }

  return {
    encode: async (plaintext) => FORMAT_PREFIX + (await cipher.encrypt(await getKey(), plaintext)),
    async decode(envelope) {
      if (!envelope.startsWith(FORMAT_PREFIX)) {
        throw new Error(`Unsupported storage format: expected the prefix "${FORMAT_PREFIX}"`);
      }
      const key = await getKey();
      return cipher.decrypt(key, envelope.slice(FORMAT_PREFIX.length)).catch(() => null);
    },
  };
}

import type { DeviceServices, KeyValueStore } from '@/types/device';

/** On Android, AsyncStorage holds 6 MB in total and cannot read back a value over 2 MB. */
const MAX_INLINE_LENGTH = 500_000;
const FILE_PREFIX = 'file:';

function getFilePath(entry: string | null): string | null {
  return entry?.startsWith(FILE_PREFIX) ? entry.slice(FILE_PREFIX.length) : null;
}

/** Stores envelopes under `namespace`. A large one goes to a file, and its entry holds the path. */
export function createEnvelopeStore(
  { keyValueStorage, fileSystem, createUuid }: DeviceServices,
  namespace: string,
): KeyValueStore {
  /** Deletes the previous file last, so that an interrupted write keeps the previous value. */
  async function replaceEntry(key: string, entry: string | null): Promise<void> {
    const storageKey = `${namespace}/${key}`;
    const previousPath = getFilePath(await keyValueStorage.getItem(storageKey));
    if (entry === null) await keyValueStorage.removeItem(storageKey);
    else await keyValueStorage.setItem(storageKey, entry);
    if (previousPath !== null) await fileSystem.deleteFile(previousPath);
  }

  return {
    async getItem(key) {
      const entry = await keyValueStorage.getItem(`${namespace}/${key}`);
      const path = getFilePath(entry);
      return path === null ? entry : fileSystem.readText(path);
    },
    async setItem(key, envelope) {
      if (envelope.length <= MAX_INLINE_LENGTH) return replaceEntry(key, envelope);
      const path = `${namespace}/${createUuid()}`;
      await fileSystem.writeText(path, envelope);
      return replaceEntry(key, FILE_PREFIX + path);
    },
    removeItem: (key) => replaceEntry(key, null),
  };
}

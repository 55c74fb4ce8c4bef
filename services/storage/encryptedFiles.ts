import type { DeviceServices } from '@/types/device';
import type { LocalFile, StoredFile } from '@/types/media';
import { encodeBase64 } from '@/utils/base64';

import type { EnvelopeCodec } from './envelope';

export interface EncryptedFiles {
  /** Stores an encrypted copy, and deletes the plaintext at `file.uri`. */
  saveFile(file: LocalFile): Promise<StoredFile>;
  /** Decrypts into memory, for an image preview. */
  readDataUri(file: StoredFile): Promise<string>;
  /** Decrypts into a temporary file, which the caller deletes. */
  createTemporaryFile(file: StoredFile): Promise<LocalFile>;
  /** Decrypts into a temporary file that exists until `task` settles. */
  withTemporaryFile<Result>(
    file: StoredFile,
    task: (temporaryFile: LocalFile) => Promise<Result>,
  ): Promise<Result>;
  deleteFile(file: StoredFile): Promise<void>;
}

export function createEncryptedFiles(
  { fileSystem, createUuid }: Pick<DeviceServices, 'fileSystem' | 'createUuid'>,
  codec: EnvelopeCodec,
  directory: string,
): EncryptedFiles {
  async function readBytes(id: string): Promise<Uint8Array> {
    const bytes = await codec.decode(await fileSystem.readText(`${directory}/${id}`));
    if (bytes === null) throw new Error(`Stored file ${id} cannot be decrypted`);
    return bytes;
  }

  async function createTemporaryFile({ id, ...metadata }: StoredFile): Promise<LocalFile> {
    const uri = await fileSystem.writeTemporaryFile(await readBytes(id), metadata.mime);
    return { ...metadata, uri };
  }

  return {
    async saveFile({ uri, ...metadata }) {
      const id = createUuid();
      try {
        const envelope = await codec.encode(await fileSystem.readTemporaryFile(uri));
        await fileSystem.writeText(`${directory}/${id}`, envelope);
      } finally {
        await fileSystem.deleteTemporaryFile(uri);
      }
      return { ...metadata, id };
    },
    readDataUri: async ({ id, mime }) => `data:${mime};base64,${encodeBase64(await readBytes(id))}`,
    createTemporaryFile,
    async withTemporaryFile(file, task) {
      const temporaryFile = await createTemporaryFile(file);
      try {
        return await task(temporaryFile);
      } finally {
        await fileSystem.deleteTemporaryFile(temporaryFile.uri);
      }
    },
    deleteFile: ({ id }) => fileSystem.deleteFile(`${directory}/${id}`),
  };
}

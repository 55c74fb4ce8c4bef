import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileSystem } from '@/types/device';

const TEMPORARY_DIRECTORY = 'temporary';

/** The cache directories that can hold plaintext: ours, and those of the Expo modules. */
const PLAINTEXT_DIRECTORIES = [
  TEMPORARY_DIRECTORY,
  'Audio',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];

/** The iOS audio player selects its decoder by file extension. */
const EXTENSIONS_BY_MIME: Record<string, string> = {
  'application/pdf': '.pdf',
  'audio/mp4': '.m4a',
  'image/jpeg': '.jpg',
};

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createTemporaryDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY, name);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export const fileSystem: FileSystem = {
  readText: (path) => new File(Paths.document, path).text(),
  async writeText(path, text) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
  },
  deleteFile: async (path) => deleteIfExists(new File(Paths.document, path)),
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  deleteDirectory: async (path) => deleteIfExists(new Directory(Paths.document, path)),
  readTemporaryFile: (uri) => new File(uri).bytes(),
  async writeTemporaryFile(bytes, mime) {
    const name = randomUUID() + (EXTENSIONS_BY_MIME[mime] ?? '');
    const file = new File(createTemporaryDirectory('decrypted'), name);
    file.create();
    file.write(bytes);
    return file.uri;
  },
  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),
  async clearTemporaryFiles() {
    for (const name of PLAINTEXT_DIRECTORIES) deleteIfExists(new Directory(Paths.cache, name));
  },
};

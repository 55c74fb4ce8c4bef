import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import { TextInput, View } from 'react-native';

import {
  createMemoryStateStore,
  type DeviceState,
  type DeviceStateStore,
} from '@/dev/device/deviceState';
import { simulateRecorder } from '@/dev/device/simulatedRecorder';
import { simulatePermission, simulateServices } from '@/dev/device/simulatedServices';
import type { Cipher, DeviceServices, FileSystem, KeyValueStorage } from '@/types/device';
import type { NotificationResponse } from '@/types/localNotifications';
import type { LocalFile } from '@/types/media';

const cipher: Cipher = {
  generateKey: async () => randomBytes(32).toString('base64'),
  async encrypt(key, plaintext) {
    const nonce = randomBytes(12);
    const aes = createCipheriv('aes-256-gcm', Buffer.from(key, 'base64'), nonce);
    const parts = [nonce, aes.update(plaintext), aes.final(), aes.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },
  async decrypt(key, ciphertext) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const aes = createDecipheriv('aes-256-gcm', Buffer.from(key, 'base64'), bytes.subarray(0, 12));
    aes.setAuthTag(bytes.subarray(-16));
    return Uint8Array.from(Buffer.concat([aes.update(bytes.subarray(12, -16)), aes.final()]));
  },
};

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function getFile<Content>(files: Map<string, Content>, path: string): Content {
  const content = files.get(path);
  if (content === undefined) throw new Error(`File ${path} does not exist`);
  return content;
}

function createMemoryFileSystem(
  files: Map<string, string>,
  temporaryFiles: Map<string, Uint8Array>,
): FileSystem {
  const listPaths = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  return {
    readText: async (path) => getFile(files, path),
    writeText: async (path, text) => void files.set(path, text),
    deleteFile: async (path) => void files.delete(path),
    listDirectory: async (directory) =>
      listPaths(directory).map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => files.delete(path)),
    readTemporaryFile: async (uri) => getFile(temporaryFiles, uri),
    async writeTemporaryFile(bytes) {
      const uri = `file:///cache/${randomUUID()}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
    clearTemporaryFiles: async () => temporaryFiles.clear(),
  };
}

/** `fireEvent.changeText` on the test id `picker` confirms that text as the picked value. */
const fakeViews: Pick<DeviceServices, 'DateTimePicker' | 'MapPreview' | 'VideoPlayer'> = {
  DateTimePicker: ({ title, value, onConfirm }) => (
    <TextInput aria-label={title} onChangeText={onConfirm} testID="picker" value={value} />
  ),
  MapPreview: ({ accessibilityLabel }) => <View accessible aria-label={accessibilityLabel} />,
  VideoPlayer: ({ accessibilityLabel }) => <View accessible aria-label={accessibilityLabel} />,
};

export interface FakeDeviceServices extends DeviceServices {
  /** Sets the inputs of the fakes, and exposes their effects. */
  controls: DeviceStateStore & {
    files: Map<string, string>;
    temporaryFiles: Map<string, Uint8Array>;
    setIsOnline(isOnline: boolean): void;
    respondToNotification(response: NotificationResponse): void;
    /** Creates temporary files, and makes them the result of the next picker. */
    selectFiles(...files: Partial<LocalFile>[]): void;
  };
}

/** `uploader`, `fileViewer` and `audioPlayer` are Jest mocks: configure them with `jest.mocked`. */
export function createFakeDeviceServices(initialState?: Partial<DeviceState>): FakeDeviceServices {
  const store = createMemoryStateStore(initialState);
  const files = new Map<string, string>();
  const temporaryFiles = new Map<string, Uint8Array>();
  const fileSystem = createMemoryFileSystem(files, temporaryFiles);
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const responseListeners = new Set<(response: NotificationResponse) => void>();
  const selectedFiles: Partial<LocalFile>[] = [];
  let isOnline = true;

  const pickFiles = (name: string, mime: string) =>
    Promise.all(
      selectedFiles.splice(0).map(async (file) => {
        const uri = await fileSystem.writeTemporaryFile(Uint8Array.of(1, 2, 3), mime);
        return { uri, name, mime, sizeBytes: 3, ...file };
      }),
    );

  return {
    ...fakeViews,
    ...simulateServices(store, randomUUID, (listener) => {
      responseListeners.add(listener);
      return () => responseListeners.delete(listener);
    }),
    secureStore: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    cipher,
    createUuid: randomUUID,
    fileSystem,
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    mediaPicker: {
      requestCameraPermission: simulatePermission(store, 'camera').requestPermission,
      takePhoto: () => pickFiles('photo.jpg', 'image/jpeg'),
      pickPhotos: () => pickFiles('photo.jpg', 'image/jpeg'),
      pickPdfs: () => pickFiles('document.pdf', 'application/pdf'),
    },
    uploader: {
      uploadFile: jest.fn(async () => ({
        status: 201,
        body: JSON.stringify({ id: randomUUID() }),
      })),
    },
    fileViewer: { openRemoteFile: jest.fn(async () => undefined) },
    audioRecorder: simulateRecorder(store, fileSystem),
    audioPlayer: {
      startPlayback: jest.fn(async () => ({
        pause: jest.fn(),
        resume: jest.fn(),
        seekTo: jest.fn(),
        release: jest.fn(),
      })),
    },
    controls: {
      ...store,
      files,
      temporaryFiles,
      setIsOnline(value) {
        isOnline = value;
        networkListeners.forEach((listener) => listener(value));
      },
      respondToNotification: (response) =>
        responseListeners.forEach((listener) => listener(response)),
      selectFiles: (...selection) => void selectedFiles.push(...selection),
    },
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileSystem } from './fileSystem';
import { fileViewer } from './fileViewer';
import { mediaPicker } from './mediaPicker';
import { uploader } from './uploader';

// expo-file-system runs its real JavaScript on the in-memory native module that it ships.
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

function createCacheFile(path: string) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write('content');
  return file;
}

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

describe('fileSystem', () => {
  test('writes into a directory that does not exist yet', async () => {
    await fileSystem.writeText('accounts/a/file', 'text');
    expect(await fileSystem.readText('accounts/a/file')).toBe('text');
    expect(await fileSystem.listDirectory('accounts')).toEqual(['a']);
  });

  test('deleting a missing file succeeds', async () => {
    await expect(fileSystem.deleteFile('missing')).resolves.toBeUndefined();
  });

  test('gives a temporary recording the extension that iOS needs', async () => {
    expect(await fileSystem.writeTemporaryFile(Uint8Array.of(1), 'audio/mp4')).toMatch(/\.m4a$/);
  });

  test("clears the pickers' copies with the temporary files", async () => {
    const pickerCopy = createCacheFile('ImagePicker/photo.heic');
    const uri = await fileSystem.writeTemporaryFile(Uint8Array.of(1), 'image/jpeg');
    await fileSystem.clearTemporaryFiles();
    expect([pickerCopy.exists, new File(uri).exists]).toEqual([false, false]);
  });
});

describe('uploader', () => {
  const request = {
    url: 'http://localhost/attachments',
    headers: { Authorization: 'Bearer token' },
    file: { uri: 'file:///a.pdf', name: 'Diş Röntgeni.pdf', mime: 'application/pdf', sizeBytes: 9 },
  };

  function startStalledUpload(signal?: AbortSignal) {
    jest.useFakeTimers();
    const upload = jest.spyOn(File.prototype, 'upload').mockImplementationOnce(
      (_url, options) =>
        new Promise((_resolve, reject) => {
          options?.signal?.addEventListener('abort', () => reject(new Error('aborted')));
        }),
    );
    const result = uploader
      .uploadFile({ ...request, signal })
      .catch((error: Error) => error.message);
    return { result, options: upload.mock.calls[0]![1]! };
  }

  test('sends the file name as its own multipart field', async () => {
    const upload = jest.spyOn(File.prototype, 'upload');
    await uploader.uploadFile(request);
    expect(upload.mock.calls[0]![1]).toMatchObject({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: request.headers,
      parameters: { fileName: 'Diş Röntgeni.pdf' },
    });
  });

  test('aborts after 30 seconds without progress', async () => {
    const { result } = startStalledUpload();
    jest.advanceTimersByTime(30_000);
    expect(await result).toBe('aborted');
  });

  test('progress restarts the timeout', () => {
    const { options } = startStalledUpload();
    jest.advanceTimersByTime(29_000);
    options.onProgress?.({ bytesSent: 1, totalBytes: 9 });
    jest.advanceTimersByTime(29_000);
    expect(options.signal?.aborted).toBe(false);
  });

  test("aborts with the caller's signal", async () => {
    const controller = new AbortController();
    const { result } = startStalledUpload(controller.signal);
    controller.abort();
    expect(await result).toBe('aborted');
  });
});

describe('fileViewer', () => {
  const url = 'http://localhost/file';

  test('a file name cannot leave the download directory', async () => {
    await fileViewer.openRemoteFile({ url, name: '../../export.zip', mime: 'application/zip' });
    expect(jest.mocked(shareAsync).mock.calls[0]![0]).toMatch(/\/download\/[^/]+export\.zip$/);
  });

  test("opens a PDF in the platform's viewer", async () => {
    await fileViewer.openRemoteFile({ url, name: 'a.pdf', mime: 'application/pdf' });
    expect(Platform.OS === 'ios' ? shareAsync : startActivityAsync).toHaveBeenCalledTimes(1);
  });
});

describe('mediaPicker', () => {
  function selectPhoto(width: number, height: number) {
    const original = createCacheFile('ImagePicker/original.heic');
    const saveAsync = jest.fn(async () => ({ uri: createCacheFile('encoded.jpg').uri }));
    const context = {
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: original.uri, width, height, fileName: 'IMG_1.HEIC' }],
    });
    return { original, context, saveAsync };
  }

  test('re-encodes a HEIC photo as JPEG', async () => {
    const { saveAsync } = selectPhoto(800, 600);
    const [photo] = await mediaPicker.pickPhotos(1);
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
    expect(photo).toMatchObject({ name: 'IMG_1.jpg', mime: 'image/jpeg', sizeBytes: 7 });
  });

  test("deletes the picker's copy of the original", async () => {
    const { original } = selectPhoto(800, 600);
    await mediaPicker.pickPhotos(1);
    expect(original.exists).toBe(false);
  });

  test('limits the longer edge of a large photo', async () => {
    const { context } = selectPhoto(6048, 8064);
    await mediaPicker.pickPhotos(1);
    expect(context.resize).toHaveBeenCalledWith({ height: 2560 });
  });

  test('a cancelled document picker gives no files', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await mediaPicker.pickPdfs({ allowsMultiple: true })).toEqual([]);
  });
});

import axios from 'axios';

import { runWithInactivityTimeout } from '@/services/device/inactivityTimeout';
import type { FileSystem, FileViewer, Uploader } from '@/types/device';
import type { LocalFile } from '@/types/media';

const temporaryFiles = new Map<string, Blob>();

function addTemporaryFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  temporaryFiles.set(uri, blob);
  return uri;
}

function getTemporaryFile(uri: string): Blob {
  const blob = temporaryFiles.get(uri);
  if (!blob) throw new Error(`Temporary file ${uri} does not exist`);
  return blob;
}

function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
  temporaryFiles.delete(uri);
}

/** Cache Storage survives a reload and, unlike localStorage, holds 10 MB files. */
const openCache = (): Promise<Cache> => caches.open('files');

async function listPaths(directory: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map(({ url }) => new URL(url).pathname.slice(1))
    .filter((path) => path.startsWith(`${directory}/`));
}

export const fileSystem: FileSystem = {
  async readText(path) {
    const response = await (await openCache()).match(`/${path}`);
    if (!response) throw new Error(`File ${path} does not exist`);
    return response.text();
  },
  writeText: async (path, text) => (await openCache()).put(`/${path}`, new Response(text)),
  async deleteFile(path) {
    await (await openCache()).delete(`/${path}`);
  },
  async listDirectory(directory) {
    const paths = await listPaths(directory);
    return [...new Set(paths.map((path) => path.slice(directory.length + 1).replace(/\/.*/, '')))];
  },
  async deleteDirectory(directory) {
    await Promise.all((await listPaths(directory)).map(fileSystem.deleteFile));
  },
  readTemporaryFile: async (uri) => new Uint8Array(await getTemporaryFile(uri).arrayBuffer()),
  writeTemporaryFile: async (bytes, mime) =>
    addTemporaryFile(new Blob([new Uint8Array(bytes)], { type: mime })),
  deleteTemporaryFile: async (uri) => removeTemporaryFile(uri),
  clearTemporaryFiles: async () => [...temporaryFiles.keys()].forEach(removeTemporaryFile),
};

/** Opens the browser's file chooser, which Playwright answers through its `filechooser` event. */
export function chooseFiles(accept: string, multiple: boolean): Promise<LocalFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: addTemporaryFile(file),
          name: file.name,
          mime: file.type,
          sizeBytes: file.size,
        })),
      );
    input.click();
  });
}

export const uploader: Uploader = {
  uploadFile: ({ url, headers, file, fields, onProgress, signal: callerSignal }) =>
    runWithInactivityTimeout(async (signal, reportActivity) => {
      const { status, data } = await axios.postForm<string>(
        url,
        { ...fields, fileName: file.name, file: getTemporaryFile(file.uri) },
        {
          headers,
          signal,
          responseType: 'text',
          validateStatus: null,
          onUploadProgress({ progress = 0 }) {
            reportActivity();
            onProgress?.(progress);
          },
        },
      );
      return { status, body: data };
    }, callerSignal),
};

export const fileViewer: FileViewer = {
  async openRemoteFile({ url, headers, name }) {
    const { data } = await axios.get<Blob>(url, { headers, responseType: 'blob' });
    const href = addTemporaryFile(data);
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};

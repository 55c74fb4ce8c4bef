import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileViewer, RemoteFile } from '@/types/device';

import { createTemporaryDirectory, deleteIfExists } from './fileSystem';
import { runWithInactivityTimeout } from './inactivityTimeout';

const DOWNLOAD_DIRECTORY = 'download';
const FLAG_GRANT_READ_URI_PERMISSION = 1;
const RESERVED_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]]|^\./g;

function downloadFile({ url, headers, name }: RemoteFile): Promise<File> {
  createTemporaryDirectory(DOWNLOAD_DIRECTORY).delete();
  const destination = new File(
    createTemporaryDirectory(DOWNLOAD_DIRECTORY),
    name.replace(RESERVED_NAME_CHARACTERS, '_'),
  );
  return runWithInactivityTimeout((signal, onProgress) =>
    File.downloadFileAsync(url, destination, { headers, signal, onProgress }),
  );
}

async function openOnAndroid(file: File, mime: string): Promise<void> {
  // Android's share sheet lists apps that send a file, not those that display it.
  if (mime !== 'application/pdf') return shareAsync(file.uri, { mimeType: mime });
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const fileViewer: FileViewer = {
  async openRemoteFile(remoteFile) {
    const file = await downloadFile(remoteFile);
    // An Android app may read the file later, so it stays until the next download or launch.
    if (Platform.OS === 'android') return openOnAndroid(file, remoteFile.mime);
    try {
      await shareAsync(file.uri);
    } finally {
      deleteIfExists(file);
    }
  },
};

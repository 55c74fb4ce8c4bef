import { File, UploadType } from 'expo-file-system';

import type { Uploader } from '@/types/device';

import { runWithInactivityTimeout } from './inactivityTimeout';

export const uploader: Uploader = {
  uploadFile: ({ url, headers, file, fields, onProgress, signal: callerSignal }) =>
    runWithInactivityTimeout(
      (signal, reportActivity) =>
        new File(file.uri).upload(url, {
          uploadType: UploadType.MULTIPART,
          // A background session waits for connectivity instead of failing, which blocks a queue.
          sessionType: 'foreground',
          headers,
          fieldName: 'file',
          mimeType: file.mime,
          parameters: { ...fields, fileName: file.name },
          signal,
          onProgress({ bytesSent, totalBytes }) {
            reportActivity();
            if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
          },
        }),
      callerSignal,
    ),
};

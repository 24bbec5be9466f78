import { File } from 'expo-file-system';

import type { FileTransferClient } from '../../backup/fileTransferClient';

// A refused download rejects with "response has status 401" on iOS and "status: 401" on Android.
const REFUSAL_PATTERN = /response has status:? (\d{3})/;

export const expoFileTransferClient: FileTransferClient = {
  uploadFile: ({ url, fileUri, headers, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      headers,
      signal,
      // A background session waits for connectivity without reporting an error.
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  async downloadFile({ url, fileUri, headers, signal, onProgress }) {
    const file = new File(fileUri);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return { status: 200, body: '' };
    } catch (error) {
      const status = REFUSAL_PATTERN.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { status: Number(status), body: '' };
    }
  },
};

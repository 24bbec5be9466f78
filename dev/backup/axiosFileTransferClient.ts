import axios from 'axios';

import type { FileTransferClient } from '../../src/adapters/backup/fileTransferClient';
import type { FileStorage } from '../../src/adapters/fileStorage';

/** For the browser and Node. Unlike the phone's client, it holds each file in memory. */
export function createAxiosFileTransferClient(fileStorage: FileStorage): FileTransferClient {
  return {
    async uploadFile({ url, fileUri, headers, signal, onProgress }) {
      const { buffer } = new Uint8Array(await fileStorage.readBytes(fileUri));
      const { status, data } = await axios.post<string>(url, buffer, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
      return { status, body: data };
    },
    async downloadFile({ url, fileUri, headers, signal, onProgress }) {
      const { status, data } = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      if (status === 200) await fileStorage.writeFile(fileUri, new Uint8Array(data));
      return { status, body: '' };
    },
  };
}

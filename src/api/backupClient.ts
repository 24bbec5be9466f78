import axios, { type Method } from 'axios';

import type { FileTransferClient } from '../adapters/backup/fileTransferClient';
import { AppError } from '../domain/appError';
import { ARCHIVE_MIME_TYPE } from '../domain/backup/archiveEntries';
import type { BackupFile, SignInRequest, SignInResponse, UploadQuery } from './apiTypes';
import { sendRequest } from './sendRequest';

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (byteCount: number) => void;
}

interface ClientOptions {
  apiUrl: string;
  fileTransferClient: FileTransferClient;
  /** Absent only for `signInWithGoogle`. */
  token?: string;
}

function parseBody<Body>(body: string): Body {
  try {
    return JSON.parse(body) as Body;
  } catch {
    // A Wi-Fi sign-in page answers every request with HTML.
    throw new AppError('backup.errors.unreachable', 'response body is not JSON');
  }
}

/** JSON goes through axios. Archives are streamed natively, since axios would buffer them. */
export function createBackupClient({ apiUrl, fileTransferClient, token }: ClientOptions) {
  const baseURL = apiUrl.replace(/\/+$/, '');
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({ baseURL, headers, responseType: 'text', validateStatus: null });
  const getBackupPath = (name: string) => `/backups/${encodeURIComponent(name)}`;

  function requestJson(method: Method, url: string, data?: object): Promise<string> {
    return sendRequest(async (signal) => {
      const response = await http.request<string>({ method, url, data, signal });
      return { status: response.status, body: response.data };
    });
  }

  function transferFile(
    method: keyof FileTransferClient,
    request: { url: string; fileUri: string; headers: Record<string, string> },
    options: TransferOptions,
  ): Promise<string> {
    return sendRequest(
      (signal, restartTimeout) =>
        fileTransferClient[method]({
          ...request,
          signal,
          onProgress(byteCount) {
            restartTimeout();
            options.onProgress?.(byteCount);
          },
        }),
      options.signal,
    );
  }

  return {
    signInWithGoogle: async (request: SignInRequest) =>
      parseBody<SignInResponse>(await requestJson('POST', '/auth/google', request)),

    signOut: () => requestJson('POST', '/auth/logout'),

    listBackups: async () => parseBody<BackupFile[]>(await requestJson('GET', '/backups')),

    deleteBackup: (name: string) => requestJson('DELETE', getBackupPath(name)),

    async uploadBackup(fileUri: string, { schemaVersion }: UploadQuery, options: TransferOptions) {
      const request = {
        url: `${baseURL}/backups?schemaVersion=${schemaVersion}`,
        fileUri,
        headers: { ...headers, 'Content-Type': ARCHIVE_MIME_TYPE },
      };
      return parseBody<BackupFile>(await transferFile('uploadFile', request, options));
    },

    downloadBackup: (name: string, fileUri: string, options: TransferOptions) =>
      transferFile(
        'downloadFile',
        { url: baseURL + getBackupPath(name), fileUri, headers },
        options,
      ),
  };
}

export type BackupClient = ReturnType<typeof createBackupClient>;

export interface TransferRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the number of bytes transferred so far. */
  onProgress: (byteCount: number) => void;
}

export interface TransferResponse {
  status: number;
  /** Empty for a download: the platforms discard the body of a refused one. */
  body: string;
}

/** Streams files. Both methods resolve on any HTTP status, and reject on an abort or network error. */
export interface FileTransferClient {
  uploadFile(request: TransferRequest): Promise<TransferResponse>;
  /** Can leave a partial file at `fileUri`. */
  downloadFile(request: TransferRequest): Promise<TransferResponse>;
}

import type { TransferResponse } from '../adapters/backup/fileTransferClient';
import { AppError } from '../domain/appError';
import { createRefusalError } from './apiErrors';

const INACTIVITY_TIMEOUT_MS = 30_000;

type Send = (signal: AbortSignal, restartTimeout: () => void) => Promise<TransferResponse>;

function assertNotCanceled(cancelSignal?: AbortSignal): void {
  if (cancelSignal?.aborted) throw new AppError('backup.errors.canceled', 'cancelSignal aborted');
}

/**
 * Resolves with the body of a 2xx response, and maps every other outcome to an `AppError`.
 * The request is aborted by `cancelSignal`, or after 30 s without a call to `restartTimeout`.
 */
export async function sendRequest(send: Send, cancelSignal?: AbortSignal): Promise<string> {
  assertNotCanceled(cancelSignal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
  }

  let response: TransferResponse;
  restartTimeout();
  cancelSignal?.addEventListener('abort', abortRequest);
  try {
    response = await send(controller.signal, restartTimeout);
  } catch (error) {
    assertNotCanceled(cancelSignal);
    throw controller.signal.aborted
      ? new AppError('backup.errors.timeout', `no progress for ${INACTIVITY_TIMEOUT_MS} ms`)
      : new AppError('backup.errors.unreachable', `request failed: ${error}`);
  } finally {
    clearTimeout(timeoutId);
    cancelSignal?.removeEventListener('abort', abortRequest);
  }

  if (response.status >= 300) throw createRefusalError(response.status, response.body);
  return response.body;
}

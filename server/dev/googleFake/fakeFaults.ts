import type { Response } from 'express';

export type Operation =
  'certificates' | 'token' | 'list' | 'download' | 'delete' | 'startUpload' | 'uploadChunk';

export type Fault =
  /** Answers with an error, without performing the operation. */
  | { type: 'error'; status: number; reason: string }
  /** Performs the operation after `promise` resolves. */
  | { type: 'delay'; promise: Promise<void> }
  /** uploadChunk: stores only the first `byteCount` bytes, then answers or disconnects. */
  | { type: 'partialChunk'; byteCount: number; shouldDisconnect: boolean }
  /** uploadChunk: stores zeros instead of the content. */
  | { type: 'corruptChunk' }
  /** download: disconnects after the first byte. */
  | { type: 'truncatedDownload' };

export function sendDriveError(response: Response, status: number, reason: string): void {
  const errors = [{ domain: 'global', reason, message: reason }];
  response.status(status).json({ error: { code: status, message: reason, errors } });
}

export function sendOAuthError(response: Response, status: number, reason: string): void {
  response.status(status).json({ error: reason, error_description: reason });
}

/** Counts the requests of each operation, and holds the faults queued for the next ones. */
export class FakeFaults {
  private readonly queues = new Map<Operation, Fault[]>();
  private readonly requestCounts = new Map<Operation, number>();

  enqueue(operation: Operation, fault: Fault, requestCount = 1): void {
    const queue = this.queues.get(operation) ?? [];
    this.queues.set(operation, [...queue, ...Array<Fault>(requestCount).fill(fault)]);
  }

  getRequestCount(operation: Operation): number {
    return this.requestCounts.get(operation) ?? 0;
  }

  /** Counts a request and returns its fault, if any. An error fault has already been sent. */
  async applyNextFault(operation: Operation, response: Response): Promise<Fault | undefined> {
    this.requestCounts.set(operation, this.getRequestCount(operation) + 1);
    const fault = this.queues.get(operation)?.shift();
    if (fault?.type === 'delay') await fault.promise;
    if (fault?.type === 'error') {
      const sendError = operation === 'token' ? sendOAuthError : sendDriveError;
      sendError(response, fault.status, fault.reason);
    }
    return fault;
  }
}

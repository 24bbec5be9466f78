import { useState } from 'react';

import { isCancellationError } from '../../../api/apiErrors';
import { playErrorHaptic } from '../../../components/haptics';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import type { SnackbarMessage } from '../../../components/overlays/SnackbarProvider';
import { toErrorDescriptor } from '../../../domain/appError';
import type { TranslationKey } from '../../../i18n/translationKey';
import { baseApi } from '../../../store/baseApi';
import { useAppDispatch } from '../../../store/hooks';

const RETRYABLE_MESSAGE_KEYS: readonly TranslationKey[] = [
  'backup.errors.timeout',
  'backup.errors.unreachable',
  'backup.errors.serverFailed',
  'backup.errors.googleUnavailable',
  'backup.errors.rateLimited',
  'errors.unexpected',
];

export type DriveTaskName = 'signIn' | 'signOut' | 'upload' | 'restore' | 'delete';

export interface DriveFailure {
  error: unknown;
  retry?: () => void;
}

/** Runs one Drive task at a time, and keeps the last failure until it is retried or dismissed. */
export function useDriveTask() {
  const dispatch = useAppDispatch();
  const runWrite = useWriteAction();
  const [runningTaskName, setRunningTaskName] = useState<DriveTaskName | null>(null);
  const [failure, setFailure] = useState<DriveFailure | null>(null);

  function runTask(name: DriveTaskName, task: () => Promise<SnackbarMessage | false>) {
    return runWrite(async () => {
      setFailure(null);
      setRunningTaskName(name);
      try {
        return await task();
      } catch (error) {
        if (isCancellationError(error)) return false;
        playErrorHaptic();
        const isRetryable = RETRYABLE_MESSAGE_KEYS.includes(toErrorDescriptor(error).messageKey);
        setFailure({ error, retry: isRetryable ? () => void runTask(name, task) : undefined });
        return false;
      } finally {
        setRunningTaskName(null);
        // Also after a failure: a 401 ends the session, and an aborted upload may have been stored.
        dispatch(baseApi.util.invalidateTags(['Backup']));
      }
    });
  }

  return { runTask, runningTaskName, failure, dismissFailure: () => setFailure(null) };
}

import { useCallback, useRef } from 'react';

import { useSnackbar, type SnackbarMessage } from '../overlays/SnackbarProvider';

/**
 * Returns a runner for writes outside forms. It ignores a call while one is pending, announces the
 * message that `write` resolves with, and shows the cause when `write` rejects.
 */
export function useWriteAction() {
  const snackbar = useSnackbar();
  const isPendingRef = useRef(false);
  return useCallback(
    async (write: () => Promise<SnackbarMessage | false | void>): Promise<void> => {
      if (isPendingRef.current) return;
      isPendingRef.current = true;
      try {
        const message = await write();
        if (message) snackbar.showSuccess(message);
      } catch (error) {
        snackbar.showError(error);
      } finally {
        isPendingRef.current = false;
      }
    },
    [snackbar],
  );
}

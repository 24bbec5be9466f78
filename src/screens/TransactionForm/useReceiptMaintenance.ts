import { useEffect } from 'react';

import { UNDO_DURATION_MS } from '../../components/overlays/SnackbarProvider';
import { deleteUnusedReceipts, listUnreferencedReceipts } from '../../services/receiptService';
import { useServiceContext } from '../../store/hooks';
import { useWatchTransactionWritesQuery } from '../../store/transactionFormApi';

const STEP_DELAY_MS = UNDO_DURATION_MS + 2000;

/**
 * Deletes receipt files that nothing refers to, after launch and after each write. A file must be
 * unreferenced at two checks `STEP_DELAY_MS` apart, which excludes one that is being
 * imported. A write restarts the sequence, so every Undo expires before a deletion.
 */
export function useReceiptMaintenance(): void {
  const context = useServiceContext();
  const { requestId } = useWatchTransactionWritesQuery();

  useEffect(() => {
    let isCanceled = false;
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleStep(step: () => Promise<void>) {
      if (isCanceled) return;
      timeoutId = setTimeout(
        () => step().catch((error) => context.crashReporter.captureError(error)),
        STEP_DELAY_MS,
      );
    }

    scheduleStep(async () => {
      const fileNames = await listUnreferencedReceipts(context);
      scheduleStep(() => deleteUnusedReceipts(context, fileNames));
    });
    return () => {
      isCanceled = true;
      clearTimeout(timeoutId);
    };
  }, [context, requestId]);
}

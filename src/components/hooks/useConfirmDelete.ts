import { useTranslate } from '../../i18n/useTranslate';
import { useConfirm } from '../overlays/ConfirmProvider';
import type { SnackbarMessage } from '../overlays/SnackbarProvider';

interface ConfirmDeleteOptions {
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  /** Runs only after the user confirms. */
  deleteRecord: () => Promise<unknown>;
  /** Runs after `deleteRecord` resolves, for example to leave the deleted record's screen. */
  onDeleted?: () => void;
  successMessage: SnackbarMessage;
}

/**
 * Returns a function that asks, deletes, and resolves with `successMessage`, or with false if the
 * user declines. Call it inside `useWriteAction`'s runner or `FormScreen`'s `onDelete`.
 */
export function useConfirmDelete() {
  const t = useTranslate();
  const confirm = useConfirm();
  return async (options: ConfirmDeleteOptions): Promise<SnackbarMessage | false> => {
    const { title, message, confirmLabel = t('common.delete') } = options;
    const isConfirmed = await confirm({ title, message, confirmLabel, isDestructive: true });
    if (!isConfirmed) return false;
    await options.deleteRecord();
    options.onDeleted?.();
    return options.successMessage;
  };
}

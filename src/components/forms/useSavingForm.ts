import { useFormik, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { Schema } from 'yup';

import { useTranslate } from '../../i18n/useTranslate';
import { playErrorHaptic } from '../haptics';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useConfirm } from '../overlays/ConfirmProvider';
import { useSnackbar, type SnackbarMessage } from '../overlays/SnackbarProvider';

export interface SavingFormOptions<Values> {
  initialValues: Values;
  /** Its error messages are translation keys: see `domain/fieldSchemas`. */
  validationSchema: Schema;
  /**
   * Resolves with the snackbar message, with nothing for no message, or with false to keep the
   * form open. A rejection keeps the values and shows the cause.
   */
  onSave: (values: Values) => Promise<SnackbarMessage | false | void>;
}

/** Formik, with a save that runs once however often it is pressed. */
export function useSavingForm<Values extends FormikValues>(
  { onSave, ...formikOptions }: SavingFormOptions<Values>,
  onSaved: () => void,
) {
  const snackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  // Stays true after a successful save, so that a press during the closing animation is ignored.
  const isSaveStartedRef = useRef(false);

  async function saveValues(values: Values) {
    if (isSaveStartedRef.current) return;
    isSaveStartedRef.current = true;
    setSaveErrorMessage(null);
    try {
      const result = await onSave(values);
      isSaveStartedRef.current = result !== false;
      if (result !== false) onSaved();
      if (result) snackbar.showSuccess(result);
    } catch (error) {
      isSaveStartedRef.current = false;
      playErrorHaptic();
      setSaveErrorMessage(getErrorMessage(error));
    }
  }

  const formik = useFormik({ ...formikOptions, onSubmit: saveValues });
  return { formik, saveErrorMessage };
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const t = useTranslate();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discardConfirm'),
      cancelLabel: t('common.discardCancel'),
      icon: 'create-outline',
      isDestructive: true,
    });
}

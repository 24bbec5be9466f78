import { FormikProvider, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { IconButton } from '../Button';
import { useWriteAction } from '../hooks/useWriteAction';
import { useDismissSnackbarOnMount, type SnackbarMessage } from '../overlays/SnackbarProvider';
import { ScrollScreen } from '../Screen';
import { SaveFooter } from './SaveFooter';
import { useLeaveGuard, useScreenExit } from './useLeaveGuard';
import { useSavingForm, type SavingFormOptions } from './useSavingForm';

interface FormScreenProps<Values> extends SavingFormOptions<Values> {
  title: string;
  saveLabel: string;
  /** Adds a delete button. Confirms and deletes, then resolves with a message, or false if declined. */
  onDelete?: () => Promise<SnackbarMessage | false>;
  /** Fields. They read the form through Formik's context. */
  children: ReactNode;
}

/** A stack screen that validates, saves once, goes back, and asks before discarding changes. */
export function FormScreen<Values extends FormikValues>({
  title,
  saveLabel,
  onDelete,
  children,
  ...formOptions
}: FormScreenProps<Values>) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const runWrite = useWriteAction();
  const { isLeaving, leaveScreen } = useScreenExit();
  const { formik, saveErrorMessage } = useSavingForm(formOptions, leaveScreen);
  useLeaveGuard(formik.dirty, isLeaving);
  useDismissSnackbarOnMount();

  async function deleteRecord() {
    const message = await onDelete?.();
    if (!message) return;
    leaveScreen();
    return message;
  }

  return (
    <FormikProvider value={formik}>
      <ScrollScreen
        title={title}
        navigationButton="close"
        actions={
          onDelete && (
            <IconButton
              icon="trash-outline"
              size={22}
              color="danger"
              label={t('common.delete')}
              onPress={() => runWrite(deleteRecord)}
            />
          )
        }
        footer={<SaveFooter label={saveLabel} errorMessage={saveErrorMessage} />}
      >
        <View style={tw`gap-4`}>{children}</View>
      </ScrollScreen>
    </FormikProvider>
  );
}

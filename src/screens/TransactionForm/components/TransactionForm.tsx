import { FormikProvider } from 'formik';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useScreenExit } from '../../../components/forms/useLeaveGuard';
import { useSavingForm } from '../../../components/forms/useSavingForm';
import { useLedger } from '../../../components/hooks/useLedger';
import { KeyboardScrollView } from '../../../components/KeyboardScrollView';
import { Screen } from '../../../components/Screen';
import { useTranslate } from '../../../i18n/useTranslate';
import type { TransactionFormData } from '../../../services/transactionFormService';
import { usePreference, useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import {
  createInitialValues,
  getFormMode,
  TRANSACTION_FORM_SCHEMA,
  type FormParams,
  type TransactionFormValues,
} from '../formValues';
import { useFormLayout } from '../hooks/useFormLayout';
import { useNoteSuggestions } from '../hooks/useNoteSuggestions';
import { useReceipts } from '../hooks/useReceipts';
import { useSaveTransaction } from '../hooks/useSaveTransaction';
import { useTypeChange } from '../hooks/useTypeChange';
import { createKeypadStore } from '../keypadStore';
import { AmountDisplay } from './AmountDisplay';
import { CategoryPicker } from './CategoryPicker';
import { DetailChips } from './DetailChips';
import { EditActions } from './EditActions';
import { Keypad } from './Keypad';
import { LeaveGuard } from './LeaveGuard';
import { NoteField } from './NoteField';
import { ReceiptChips } from './ReceiptChips';
import { ReceiptNotice } from './ReceiptNotice';
import { TypeChip, TypeTabs } from './TypeControls';

interface TransactionFormProps extends TransactionFormData {
  title: string;
  params: FormParams;
}

export function TransactionForm({ title, params, source, ...props }: TransactionFormProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const today = useToday();
  const { currency, paymentMethods } = useLedger();
  const lastPaymentMethodId = usePreference('lastPaymentMethodId');
  const edited = getFormMode(params) === 'edit' ? source : null;
  const saveTransaction = useSaveTransaction(edited);
  const { isLeaving, leaveScreen } = useScreenExit();

  const [keypad] = useState(() => createKeypadStore(source?.amount ?? null, currency.decimalCount));
  const [initialValues] = useState(() =>
    createInitialValues(params, source, { today, lastPaymentMethodId, paymentMethods }),
  );

  const receipts = useReceipts(source);

  async function saveValues(values: TransactionFormValues) {
    const { amount, errorKey } = keypad.getResult();
    if (errorKey !== null) return false;
    return saveTransaction({ ...values, amount, receiptPaths: await receipts.waitForFileNames() });
  }

  const { formik, saveErrorMessage } = useSavingForm(
    { initialValues, validationSchema: TRANSACTION_FORM_SCHEMA, onSave: saveValues },
    leaveScreen,
  );

  const typeProps = { type: formik.values.type, onChange: useTypeChange(formik) };
  const suggestions = useNoteSuggestions(formik.values);
  const layout = useFormLayout({
    hasBanner: saveErrorMessage !== null || receipts.noticeName !== null,
    hasSuggestions: suggestions.items.length > 0,
  });

  function submitForm() {
    // The keyboard hides the categories, and with them their error.
    Keyboard.dismiss();
    void formik.submitForm();
  }

  const { isKeyboardVisible, hasTypeTabs } = layout;
  return (
    <FormikProvider value={formik}>
      <LeaveGuard
        keypad={keypad}
        areFieldsDirty={formik.dirty || receipts.isDirty}
        isLeaving={isLeaving}
      />
      <Screen
        title={title}
        navigationButton="close"
        actions={edited && <EditActions transactionId={edited.id} onDeleted={leaveScreen} />}
        toolbar={hasTypeTabs && !isKeyboardVisible && <TypeTabs {...typeProps} />}
        footer={
          <>
            <ReceiptNotice receipts={receipts} />
            {saveErrorMessage !== null && (
              <Banner tone="danger" title={t('common.notSavedTitle')} message={saveErrorMessage} />
            )}
            {!isKeyboardVisible && <Keypad isCompact={layout.isCompact} onKey={keypad.pressKey} />}
            <Button
              label={t(`transactionForm.save.${formik.values.type}`)}
              isCompact={!hasTypeTabs}
              onPress={submitForm}
            />
          </>
        }
      >
        <AmountDisplay
          keypad={keypad}
          layout={layout}
          leading={!hasTypeTabs && <TypeChip {...typeProps} />}
        />
        <KeyboardScrollView
          style={isKeyboardVisible ? tw`flex-1` : tw`grow-0`}
          contentContainerStyle={tw`px-4`}
          showsVerticalScrollIndicator
        >
          <View style={tw.style(isKeyboardVisible && 'hidden')}>
            <CategoryPicker layout={layout} mostUsedIds={props.mostUsedCategoryIds} />
          </View>
          <NoteField suggestions={suggestions} />
          <DetailChips>
            <ReceiptChips receipts={receipts} />
          </DetailChips>
        </KeyboardScrollView>
      </Screen>
    </FormikProvider>
  );
}

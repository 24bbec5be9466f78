import { useFormikContext } from 'formik';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { SuggestionButton } from '../../../components/forms/SuggestionButton';
import { AmountField } from '../../../components/forms/TextField';
import { useLedger } from '../../../components/hooks/useLedger';
import { useAmountText } from '../../../components/hooks/useMoney';
import { suggestInstallmentForTexts, type LoanFormValues } from '../../../domain/loanForm';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

/** Follows the suggested instalment until the user types another amount. */
export function InstallmentField() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { moneyFormatter } = useLedger();
  const { decimalCount, formatAmountText } = useAmountText();
  const { values, setFieldValue } = useFormikContext<LoanFormValues>();
  const { principal, rate, monthCount, installment, isInstallmentOverridden } = values;

  const suggestedAmount = useMemo(
    () => suggestInstallmentForTexts({ principal, rate, monthCount }, decimalCount),
    [decimalCount, monthCount, principal, rate],
  );
  const suggestedText = formatAmountText(suggestedAmount);
  const isSuggestionShown = installment === suggestedText;

  useEffect(() => {
    if (!isInstallmentOverridden && !isSuggestionShown) {
      void setFieldValue('installment', suggestedText);
    }
  }, [isInstallmentOverridden, isSuggestionShown, setFieldValue, suggestedText]);

  // The flag has no rule, and validating here would use the instalment from before the keystroke.
  const setIsOverridden = (isOverridden: boolean) =>
    void setFieldValue('isInstallmentOverridden', isOverridden, false);
  const hintKey =
    suggestedAmount === null ? 'loans.form.installmentPending' : 'loans.form.installmentSuggested';

  return (
    <View style={tw`gap-1`}>
      <AmountField
        name="installment"
        label={t('loans.form.installment')}
        hint={isSuggestionShown ? t(hintKey) : undefined}
        onChangeText={() => setIsOverridden(true)}
      />
      {isInstallmentOverridden && !isSuggestionShown && suggestedAmount !== null && (
        <SuggestionButton
          label={t('loans.form.useSuggestion', {
            amount: moneyFormatter.format(suggestedAmount),
          })}
          onPress={() => setIsOverridden(false)}
        />
      )}
    </View>
  );
}

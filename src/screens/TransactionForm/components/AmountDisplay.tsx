import { useFormikContext } from 'formik';
import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { FieldError } from '../../../components/forms/FieldFrame';
import { useErrorMessage } from '../../../components/hooks/useErrorMessage';
import { useLedger } from '../../../components/hooks/useLedger';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { joinMoneyParts } from '../../../domain/moneyFormatter';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { GUTTER, TEXT_VARIANTS } from '../../../theme/tokens';
import { formatCalculation, formatEntryParts } from '../amountText';
import type { TransactionFormValues } from '../formValues';
import type { FormLayout } from '../hooks/useFormLayout';
import type { KeypadStore } from '../keypadStore';

const DIGIT_WIDTH_EM = 0.6;
const SYMBOL_SIZE_RATIO = 0.7;

/** The amount being entered. As an input, it is not masked by "hide amounts". */
export function AmountDisplay({ keypad, layout }: { keypad: KeypadStore; layout: FormLayout }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { width } = useWindowDimensions();
  const { moneyFormatter } = useLedger();
  const getErrorMessage = useErrorMessage();
  const { values, submitCount } = useFormikContext<TransactionFormValues>();
  const { expression, refusalKey } = useSyncExternalStore(keypad.subscribe, keypad.getState);

  const result = keypad.getResult();
  const calculation = formatCalculation(expression, moneyFormatter.decimalSeparator);
  const isResultChecked = submitCount > 0 || calculation !== null;
  const errorKey = refusalKey ?? (isResultChecked ? result.errorKey : null);

  const parts = formatEntryParts(expression, result, moneyFormatter);
  const text = joinMoneyParts(parts);
  const variant = layout.isCompact || layout.isKeyboardVisible ? 'display' : 'entry';
  const fittingSize = Math.floor((width - 2 * GUTTER) / (text.length * DIGIT_WIDTH_EM));
  const fontSize = Math.min(TEXT_VARIANTS[variant].fontSize, fittingSize);
  const typeColor = values.type === 'income' ? 'success' : 'text';
  const renderSymbol = (symbol: string) => (
    <Text
      variant={variant}
      color="textMuted"
      allowFontScaling={false}
      style={{ fontSize: fontSize * SYMBOL_SIZE_RATIO }}
    >
      {symbol}
    </Text>
  );

  return (
    <View
      style={tw.style('px-4 pb-1 items-center', !layout.isKeyboardVisible && 'grow justify-center')}
    >
      <View style={tw`min-h-4.5 max-w-full flex-row flex-wrap justify-center gap-x-2`}>
        {calculation !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="head">
            {calculation}
          </Text>
        )}
        {errorKey !== null && <FieldError message={getErrorMessage({ messageKey: errorKey })} />}
      </View>
      {/* Closing the keyboard brings the keypad back. */}
      <Touchable
        aria-live="polite"
        aria-label={t('common.fieldValue', { label: t('common.amount'), value: text })}
        onPress={() => Keyboard.dismiss()}
        style={tw`self-stretch`}
      >
        <Text
          variant={variant}
          color={expression === '' ? 'textMuted' : typeColor}
          numberOfLines={1}
          allowFontScaling={false}
          style={[tw`text-center`, { fontSize }]}
        >
          {parts.sign}
          {renderSymbol(parts.prefix)}
          {parts.integer + parts.fraction}
          {renderSymbol(parts.suffix)}
        </Text>
      </Touchable>
    </View>
  );
}

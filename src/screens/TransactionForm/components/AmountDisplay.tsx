import { useFormikContext } from 'formik';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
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
import type { FormLayout } from '../formLayout';
import type { TransactionFormValues } from '../formValues';
import type { KeypadStore } from '../keypadStore';

const DIGIT_WIDTH_EM = 0.6;
const SYMBOL_SIZE_RATIO = 0.7;

interface AmountDisplayProps {
  keypad: KeypadStore;
  layout: FormLayout;
  /** Shares the amount's row, and aligns the amount to the right. */
  leading: ReactNode;
}

/** The amount being entered. As an input, it is not masked by "hide amounts". */
export function AmountDisplay({ keypad, layout, leading }: AmountDisplayProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const [amountWidth, setAmountWidth] = useState(useWindowDimensions().width - 2 * GUTTER);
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
  const fittingSize = Math.floor(amountWidth / (text.length * DIGIT_WIDTH_EM));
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
      style={tw.style(
        'px-4',
        !leading && 'pb-1',
        !layout.isKeyboardVisible && 'grow justify-center',
      )}
    >
      <View
        style={tw.style(
          'flex-row flex-wrap gap-x-2',
          leading ? 'justify-end' : 'min-h-4.5 justify-center',
        )}
      >
        {calculation !== null && (
          <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="head">
            {calculation}
          </Text>
        )}
        {errorKey !== null && <FieldError message={getErrorMessage({ messageKey: errorKey })} />}
      </View>
      <View style={tw`flex-row items-center gap-3`}>
        {leading}
        {/* Closing the keyboard brings the keypad back. */}
        <Touchable
          aria-live="polite"
          aria-label={t('common.fieldValue', { label: t('common.amount'), value: text })}
          onPress={() => Keyboard.dismiss()}
          onLayout={({ nativeEvent }) => setAmountWidth(nativeEvent.layout.width)}
          style={tw`flex-1`}
        >
          <Text
            variant={variant}
            color={expression === '' ? 'textMuted' : typeColor}
            numberOfLines={1}
            allowFontScaling={false}
            style={[leading ? tw`text-right` : tw`text-center`, { fontSize }]}
          >
            {parts.sign}
            {renderSymbol(parts.prefix)}
            {parts.integer + parts.fraction}
            {renderSymbol(parts.suffix)}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

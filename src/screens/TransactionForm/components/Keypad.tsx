import { memo } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '../../../components/haptics';
import { useLedger } from '../../../components/hooks/useLedger';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { KeypadKey } from '../../../domain/keypad';
import type { TranslationKey } from '../../../i18n/translationKey';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const KEY_ROWS: readonly (readonly KeypadKey[])[] = [
  ['1', '2', '3', '÷'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '−'],
  ['.', '0', 'backspace', '+'],
];

const LABEL_KEYS: Partial<Record<KeypadKey, TranslationKey>> = {
  '.': 'transactionForm.keys.decimalPoint',
  backspace: 'transactionForm.keys.backspace',
  '+': 'transactionForm.keys.plus',
  '−': 'transactionForm.keys.minus',
  '×': 'transactionForm.keys.multiply',
  '÷': 'transactionForm.keys.divide',
};

interface KeypadProps {
  isCompact: boolean;
  onKey: (key: KeypadKey) => void;
}

export const Keypad = memo(function Keypad({ isCompact, onKey }: KeypadProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { decimalSeparator } = useLedger().moneyFormatter;

  function pressKey(key: KeypadKey) {
    playSelectionHaptic();
    onKey(key);
  }

  function renderKey(key: KeypadKey, isOperator: boolean) {
    const labelKey = LABEL_KEYS[key];
    const isBackspace = key === 'backspace';
    return (
      <Touchable
        key={key}
        aria-label={labelKey ? t(labelKey) : key}
        accessibilityHint={isBackspace ? t('transactionForm.keys.backspaceHint') : undefined}
        onPress={() => pressKey(key)}
        onLongPress={isBackspace ? () => pressKey('clear') : undefined}
        style={tw.style(
          'flex-1 items-center justify-center rounded-field',
          isCompact ? 'h-11' : 'h-12',
          isOperator ? 'bg-surfaceRaised' : 'bg-surface',
        )}
      >
        {isBackspace ? (
          <Icon name="backspace-outline" size={22} />
        ) : (
          <Text variant="title" weight="medium" color={isOperator ? 'accent' : 'text'}>
            {key === '.' ? decimalSeparator : key}
          </Text>
        )}
      </Touchable>
    );
  }

  const gapClass = isCompact ? 'gap-1' : 'gap-1.5';
  return (
    <View style={tw.style(gapClass)}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={tw.style('flex-row', gapClass)}>
          {keys.map((key, index) => renderKey(key, index === keys.length - 1))}
        </View>
      ))}
    </View>
  );
});

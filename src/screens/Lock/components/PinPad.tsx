import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { playSelectionHaptic } from '../../../components/haptics';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MIN_KEY_SIZE = 48;
const MAX_KEY_SIZE = 72;

export interface PinPadProps {
  isDisabled?: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Adds a biometrics key. */
  onBiometricsPress?: () => void;
}

export function PinPad({ isDisabled, onDigit, onDelete, onBiometricsPress }: PinPadProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const size = Math.max(MIN_KEY_SIZE, Math.min(MAX_KEY_SIZE, useWindowDimensions().height / 11.5));
  const sizeStyle = { width: size, height: size };
  const rowStyle = tw`flex-row justify-center gap-6`;

  function renderKey(label: string, onPress: () => void, icon?: ReactNode) {
    return (
      <Touchable
        key={label}
        aria-label={label}
        disabled={isDisabled}
        onPress={() => {
          playSelectionHaptic();
          onPress();
        }}
        style={[
          tw.style(
            'items-center justify-center rounded-sheet',
            !icon && 'bg-surface border border-border',
          ),
          sizeStyle,
        ]}
      >
        {icon ?? (
          <Text variant="heading" weight="medium">
            {label}
          </Text>
        )}
      </Touchable>
    );
  }

  const renderDigitKey = (digit: string) => renderKey(digit, () => onDigit(digit));
  return (
    <View style={tw`gap-3`}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {onBiometricsPress ? (
          renderKey(
            t('lock.useBiometrics'),
            onBiometricsPress,
            <Icon name="finger-print" size={32} color="accent" />,
          )
        ) : (
          <View style={sizeStyle} />
        )}
        {renderDigitKey('0')}
        {renderKey(t('lock.deleteDigit'), onDelete, <Icon name="backspace-outline" size={26} />)}
      </View>
    </View>
  );
}

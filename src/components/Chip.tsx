import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { GUTTER } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** At the default text size. */
const MAX_CHIP_WIDTH = 256;

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({ label, icon, trailingIcon, isSelected, ...touchableProps }: ChipProps) {
  const { tw } = useAppTheme();
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(MAX_CHIP_WIDTH * fontScale, width - 2 * GUTTER);
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable aria-label={label} style={tw`min-h-11 justify-center`} {...touchableProps}>
      <View
        style={tw.style(
          'flex-row items-center gap-1.5 px-3.5 min-h-9.5 rounded-full border',
          isSelected ? 'bg-accentSoft border-accent' : 'bg-surface border-border',
          { maxWidth },
        )}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <Text variant="caption" weight="medium" color={color} numberOfLines={1} style={tw`shrink`}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls horizontally across the full width of a parent that has the standard gutter. */
export function ChipScroller({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 grow-0 shrink-0`}
      contentContainerStyle={tw`px-4 gap-2`}
    >
      {children}
    </ScrollView>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among wrapping chips. */
export function ChipGroup<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  const { tw } = useAppTheme();
  return (
    <View role="radiogroup" style={tw`flex-row flex-wrap gap-x-2`}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

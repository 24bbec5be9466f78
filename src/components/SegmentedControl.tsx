import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ choices, value, onChange }: ChoiceProps<Value>) {
  const { tw } = useAppTheme();
  return (
    <View role="tablist" style={tw`flex-row px-0.75 rounded-field bg-surface border border-border`}>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(choice.value)}
            style={tw`flex-1 min-h-11 py-0.75`}
          >
            <View
              style={tw.style(
                'flex-1 px-1 items-center justify-center rounded-xl',
                isSelected && 'bg-accentSoft',
              )}
            >
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'accent' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {choice.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionLabelProps {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionLabel({ title, action, trailing }: SectionLabelProps) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row items-center gap-2 px-1 mt-1 min-h-6`}>
      <View style={tw`w-0.75 h-3.5 rounded-full bg-accent`} />
      <Text
        role="heading"
        variant="micro"
        weight="semibold"
        color="textMuted"
        style={[tw`flex-1 uppercase`, { letterSpacing: 0.9 }]}
      >
        {title}
      </Text>
      {trailing}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={tw`min-h-11 min-w-11 -my-2.5 items-end justify-center`}
        >
          <Text variant="caption" weight="semibold" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

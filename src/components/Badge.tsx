import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { TONE_COLOR_NAMES, type Tone } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** Sized by its parent's alignment: in a column, wrap it in a row or use `items-start`. */
export function Badge({ label, tone, icon }: BadgeProps) {
  const { tw } = useAppTheme();
  const { text, soft } = TONE_COLOR_NAMES[tone];
  return (
    <View style={tw`flex-row items-center shrink gap-1 px-2 py-0.75 rounded-lg bg-${soft}`}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="micro" weight="semibold" color={text} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}

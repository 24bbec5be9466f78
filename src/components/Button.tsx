import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import type { ColorName } from '../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { backgroundColor: 'accent', textColor: 'onAccent' },
  secondary: { backgroundColor: 'accentSoft', textColor: 'accent' },
  neutral: { backgroundColor: 'surfaceRaised', textColor: 'text' },
  danger: { backgroundColor: 'danger', textColor: 'onDanger' },
  text: { backgroundColor: 'transparent', textColor: 'accent' },
  dangerText: { backgroundColor: 'transparent', textColor: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, variant = 'primary', icon, isLoading, ...props }: ButtonProps) {
  const { tw, colors } = useAppTheme();
  const { backgroundColor, textColor } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={props.isDisabled}
      onPress={() => !isLoading && props.onPress()}
      style={[
        tw`flex-row items-center justify-center gap-2 py-2 bg-${backgroundColor}`,
        props.isCompact ? tw`min-h-11 px-4 rounded-field` : tw`min-h-13 px-5 rounded-button`,
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[textColor]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={textColor} />}
      <Text weight="semibold" color={textColor} style={tw`shrink text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 24,
  isDisabled,
}: IconButtonProps) {
  const { tw } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw`w-11 h-11 items-center justify-center`}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const PRESSED_STYLE: ViewStyle = { opacity: 0.75, transform: [{ scale: 0.98 }] };
const DISABLED_STYLE: ViewStyle = { opacity: 0.45 };

/** The base of every control: a button role, press feedback and a disabled look. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, disabled && DISABLED_STYLE]}
      {...props}
    />
  );
}

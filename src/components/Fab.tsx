import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../theme/appTheme';
import { applyAlpha } from '../theme/color';
import { GUTTER } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The height above the bottom inset that scrolling content and the snackbar leave free. */
export const FAB_CLEARANCE = 88;

export interface FabProps {
  label: string;
  onPress: () => void;
}

export function Fab({ label, onPress }: FabProps) {
  const { tw, colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        tw`absolute right-5 w-14 h-14 items-center justify-center rounded-fab bg-accent`,
        {
          bottom: insets.bottom + GUTTER,
          boxShadow: `0 8px 20px ${applyAlpha(colors.accent, 0.4)}`,
        },
      ]}
    >
      <Icon name="add" size={28} color="onAccent" />
    </Touchable>
  );
}

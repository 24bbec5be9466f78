import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { applyAlpha } from '../theme/color';
import type { ColorName } from '../theme/palette';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

interface IconTileProps {
  name: IconName;
  /** `#RRGGBB`, from a record or the palette. */
  color: string;
  size?: number;
  isFilled?: boolean;
}

export function IconTile({ name, color, size = 40, isFilled = false }: IconTileProps) {
  const { tw, colors } = useAppTheme();
  const backgroundColor = isFilled ? color : applyAlpha(color, 0.15);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center`,
        { width: size, height: size, borderRadius: size * 0.325, backgroundColor },
      ]}
    >
      <Ionicons name={name} size={size * 0.5} color={isFilled ? colors.onFill : color} />
    </View>
  );
}

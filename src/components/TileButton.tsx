import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TileButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: IconName;
  /** `#RRGGBB`. */
  color: string;
  isSelected?: boolean;
}

/** An icon tile above its label. A quarter of the row wide unless `style` says otherwise. */
export function TileButton({ label, icon, color, isSelected, style, ...props }: TileButtonProps) {
  const { tw } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[tw`w-1/4 px-0.5 items-center gap-0.5`, style]}
      {...props}
    >
      <View
        style={[
          tw`p-0.5 rounded-card border-2`,
          { borderColor: isSelected ? color : 'transparent' },
        ]}
      >
        <IconTile name={icon} color={color} size={48} isFilled={isSelected} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </Touchable>
  );
}

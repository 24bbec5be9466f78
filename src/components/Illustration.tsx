import { View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { applyAlpha } from '../theme/color';
import { IconTile, type IconName } from './Icon';

export interface IllustrationItem {
  icon: IconName;
  /** `#RRGGBB`. */
  color: string;
}

const CARD_OFFSETS = [-18, 18, -8];

/** Up to three staggered miniature rows, which preview what a screen will hold. */
export function RowsIllustration({ items }: { items: readonly IllustrationItem[] }) {
  const { tw, colors } = useAppTheme();
  const boxShadow = `0 8px 28px ${applyAlpha(colors.accent, 0.12)}`;
  return (
    <View aria-hidden style={tw`items-center gap-2.5`}>
      {items.map(({ icon, color }, index) => (
        <View
          key={icon}
          style={[
            tw`flex-row items-center gap-3 w-52 p-2.5 rounded-button bg-surface border border-border`,
            { boxShadow, transform: [{ translateX: CARD_OFFSETS[index] ?? 0 }] },
          ]}
        >
          <IconTile name={icon} color={color} size={32} />
          <View style={tw`flex-1 gap-1.5`}>
            <View style={tw`h-1.75 w-18 rounded-full bg-surfaceRaised`} />
            <View style={tw`h-1.75 w-11 rounded-full bg-surfaceRaised`} />
          </View>
          <View style={[tw`h-2 w-8.5 rounded-full`, { backgroundColor: applyAlpha(color, 0.4) }]} />
        </View>
      ))}
    </View>
  );
}

/** One icon inside concentric rings, for errors, results and single-subject screens. */
export function IconIllustration({ icon, color }: IllustrationItem) {
  const { tw } = useAppTheme();
  const ringStyle = { backgroundColor: applyAlpha(color, 0.06) };
  return (
    <View aria-hidden style={[tw`self-center p-4 rounded-full`, ringStyle]}>
      <View style={[tw`p-5 rounded-full`, ringStyle]}>
        <IconTile name={icon} color={color} size={64} />
      </View>
    </View>
  );
}

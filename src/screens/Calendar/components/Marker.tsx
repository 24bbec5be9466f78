import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const MARKER_KINDS = ['gain', 'loss', 'due'] as const;
type MarkerKind = (typeof MARKER_KINDS)[number];

const MARKER_COLORS = { gain: 'successFill', loss: 'textMuted', due: 'warning' } as const;

/** Each kind has its own shape: a pill, a dot or a ring. */
export function Marker({ kind, isOnAccent }: { kind: MarkerKind; isOnAccent?: boolean }) {
  const { tw } = useAppTheme();
  const color = isOnAccent ? 'onAccent' : MARKER_COLORS[kind];
  const shapeClasses = {
    gain: `w-3.5 h-1.5 bg-${color}`,
    loss: `w-1.5 h-1.5 bg-${color}`,
    due: `w-2 h-2 border-[1.5px] border-${color}`,
  };
  return <View testID={`marker-${kind}`} style={tw`rounded-full ${shapeClasses[kind]}`} />;
}

export function MarkerLegend() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <View aria-hidden style={tw`flex-row flex-wrap justify-center gap-x-4 gap-y-1 px-2`}>
      {MARKER_KINDS.map((kind) => (
        <View key={kind} style={tw`flex-row items-center gap-1.5`}>
          <Marker kind={kind} />
          <Text variant="micro" color="textMuted">
            {t(`calendar.markers.${kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

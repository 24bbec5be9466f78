import { useState } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native';

import type { ChartSlice } from '../../domain/categorySlices';
import { sumAmounts } from '../../domain/money';
import { formatShare } from '../../i18n/formatShare';
import { useAppTheme } from '../../theme/appTheme';
import { FadeInView } from '../FadeInView';
import { useMoney } from '../hooks/useMoney';
import { Text } from '../Text';

const SIZE = 132;
const RADIUS = SIZE / 2;
const INNER_RADIUS = 45;
/** At the default text size. With less room beside the ring, the legend moves below it. */
const MIN_LEGEND_WIDTH = 144;

function findSliceAt(slices: readonly ChartSlice[], turnRatio: number): ChartSlice | undefined {
  let remainingAmount = turnRatio * sumAmounts(slices, ({ amount }) => amount);
  return slices.find(({ amount }) => (remainingAmount -= amount) <= 0);
}

/** A ring with a legend. A tap on the ring shows that slice's share in the centre. */
export function DonutChart({ title, slices }: { title: string; slices: readonly ChartSlice[] }) {
  const { tw } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const money = useMoney();
  const total = sumAmounts(slices, ({ amount }) => amount);
  const [tappedId, setTappedId] = useState<string>();
  const selected = slices.find(({ id }) => id === tappedId) ?? slices[0];
  const summary = slices.map(({ label, amount }) => `${label} ${money.format(amount)}`).join(', ');

  function selectTappedSlice({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const clockwiseAngle = Math.atan2(locationX - RADIUS, RADIUS - locationY);
    setTappedId(findSliceAt(slices, (clockwiseAngle / (2 * Math.PI) + 1) % 1)?.id);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${summary}`}
      style={tw`flex-row flex-wrap items-center justify-center gap-4`}
    >
      <View onStartShouldSetResponder={() => true} onResponderRelease={selectTappedSlice}>
        <FadeInView style={{ pointerEvents: 'none' }}>
          <Svg width={SIZE} height={SIZE}>
            <VictoryPie
              standalone={false}
              width={SIZE}
              height={SIZE}
              padding={0}
              data={slices.map(({ id, amount }) => ({ x: id, y: amount }))}
              colorScale={slices.map(({ color }) => color)}
              radius={({ datum }) => (datum.x === selected?.id ? RADIUS : RADIUS - 4)}
              innerRadius={INNER_RADIUS}
              padAngle={slices.length > 1 ? 2 : 0}
              cornerRadius={3}
              labels={() => null}
            />
          </Svg>
          {selected && (
            <View style={tw`absolute inset-0 px-7 items-center justify-center`}>
              <Text variant="title" maxFontSizeMultiplier={1.1}>
                {formatShare(selected.amount, total)}
              </Text>
              <Text variant="micro" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {selected.label}
              </Text>
            </View>
          )}
        </FadeInView>
      </View>
      <View style={[tw`grow shrink gap-1.5`, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
        {slices.map(({ id, label, amount, color }) => (
          <View key={id} style={tw`flex-row items-center gap-2`}>
            <View style={[tw`w-2 h-2 rounded-full`, { backgroundColor: color }]} />
            <Text variant="caption" weight="medium" numberOfLines={1} style={tw`flex-1`}>
              {label}
            </Text>
            <Text variant="caption" weight="medium" color="textMuted" style={tw`tabular-nums`}>
              {formatShare(amount, total)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

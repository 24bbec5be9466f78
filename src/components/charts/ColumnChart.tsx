import { useState } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { VictoryBar } from 'victory-native';

import { useAppTheme } from '../../theme/appTheme';
import { useMoney } from '../hooks/useMoney';
import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { ChartFrame } from './ChartFrame';
import { CALLOUT_HEIGHT, ValueCallout } from './ValueCallout';

const HEIGHT = 180;
const PADDING = { top: CALLOUT_HEIGHT + 4, bottom: AXIS_HEIGHT + 4, left: 0, right: 0 };
const GROUP_FILL_RATIO = 0.72;

export interface ColumnGroup {
  /** Names the group in the callout and the summary. */
  label: string;
  axisLabel?: string;
  /** One non-negative amount for each series. */
  amounts: number[];
}

interface ColumnChartProps {
  title: string;
  groups: readonly ColumnGroup[];
  /** The color of each series. */
  seriesColors: readonly string[];
}

/** Columns of amounts over time. The tallest group is selected until another is tapped. */
export function ColumnChart({ title, groups, seriesColors }: ColumnChartProps) {
  const { colors } = useAppTheme();
  const money = useMoney();
  const [tappedLabel, setTappedLabel] = useState<string>();

  const maxAmount = Math.max(1, ...groups.flatMap(({ amounts }) => amounts));
  const selected =
    groups.find(({ label }) => label === tappedLabel) ??
    groups.find(({ amounts }) => amounts.includes(maxAmount));
  const selectedIndex = selected ? groups.indexOf(selected) : -1;
  const describeGroup = ({ label, amounts }: ColumnGroup) =>
    `${label} · ${amounts.map((amount) => money.format(amount)).join(' / ')}`;
  const summary = groups
    .filter(({ amounts }) => amounts.some((amount) => amount > 0))
    .map(describeGroup);

  function renderPlot(width: number) {
    const groupWidth = width / groups.length;
    const seriesRatio = GROUP_FILL_RATIO / seriesColors.length;
    const baselineY = HEIGHT - PADDING.bottom;
    return (
      <>
        <Svg width={width} height={HEIGHT}>
          {selected && (
            <Rect
              x={selectedIndex * groupWidth}
              y={CALLOUT_HEIGHT - 2}
              width={groupWidth}
              height={baselineY - CALLOUT_HEIGHT + 2}
              rx={4}
              fill={colors.surfaceRaised}
            />
          )}
          <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.border} />
          {seriesColors.map((color, seriesIndex) => (
            <VictoryBar
              key={color}
              standalone={false}
              width={width}
              height={HEIGHT}
              padding={PADDING}
              domain={{ x: [0, groups.length], y: [0, maxAmount] }}
              data={groups
                .map(({ amounts }, index) => ({
                  x: index + (1 - GROUP_FILL_RATIO) / 2 + (seriesIndex + 0.5) * seriesRatio,
                  y: amounts[seriesIndex] ?? 0,
                }))
                .filter(({ y }) => y > 0)}
              barWidth={groupWidth * seriesRatio - 1}
              cornerRadius={2}
              style={{ data: { fill: color } }}
            />
          ))}
        </Svg>
        {selected && (
          <ValueCallout
            text={describeGroup(selected)}
            positionRatio={selectedIndex / (groups.length - 1)}
          />
        )}
        <AxisLabels
          labels={groups.flatMap(({ axisLabel: text }, index) =>
            text
              ? [{ text, x: (index + 0.5) * groupWidth, isSelected: index === selectedIndex }]
              : [],
          )}
        />
      </>
    );
  }

  return (
    <ChartFrame
      height={HEIGHT}
      summary={`${title}: ${summary.join(', ')}`}
      onTap={(positionRatio) =>
        setTappedLabel(groups[Math.floor(positionRatio * groups.length)]?.label)
      }
    >
      {renderPlot}
    </ChartFrame>
  );
}

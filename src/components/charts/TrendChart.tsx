import { useId, useState } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea, VictoryLine } from 'victory-native';

import { useAppTheme } from '../../theme/appTheme';
import { useMoney } from '../hooks/useMoney';
import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { ChartFrame } from './ChartFrame';
import { CALLOUT_HEIGHT, ValueCallout } from './ValueCallout';

const PADDING = { top: CALLOUT_HEIGHT + 4, bottom: AXIS_HEIGHT + 6, left: 14, right: 14 };

export interface TrendPoint {
  /** Names the point in the callout and the summary. */
  label: string;
  /** Shown below the point. Give one to at most six points. */
  axisLabel?: string;
  /** Null leaves the rest of the axis empty, as for days still to come. */
  amount: number | null;
  /** Drawn as a dashed line, such as the plan. */
  referenceAmount?: number;
}

interface TrendChartProps {
  title: string;
  points: readonly TrendPoint[];
  /** `#RRGGBB`; the accent by default. */
  color?: string;
  /** The point selected before any tap; the last one with an amount by default. */
  initialIndex?: number;
  height?: number;
  /** Starts the vertical axis near the smallest amount, so that changes in a large total show. */
  isZoomed?: boolean;
}

function listCoordinates(amounts: (number | null | undefined)[]) {
  return amounts.flatMap((y, x) => (typeof y === 'number' ? [{ x, y }] : []));
}

function calculateVerticalAxis(values: number[], isZoomed = false) {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const zoomedMinY = lowest - (highest - lowest) / 2;
  if (isZoomed && highest > lowest && zoomedMinY > 0) {
    return { minY: zoomedMinY, maxY: highest, baselineY: zoomedMinY };
  }
  const minY = Math.min(0, lowest);
  return { minY, maxY: Math.max(minY + 1, 0, highest), baselineY: 0 };
}

/** An area chart of amounts over time. A tap selects the nearest point. */
export function TrendChart({ title, points, height = 160, ...props }: TrendChartProps) {
  const { colors } = useAppTheme();
  const money = useMoney();
  const gradientId = useId().replace(/\W/g, '');
  const [tappedLabel, setTappedLabel] = useState<string | null>(null);

  const color = props.color ?? colors.accent;
  const data = listCoordinates(points.map((point) => point.amount));
  const referenceData = listCoordinates(points.map((point) => point.referenceAmount));
  const values = [...data, ...referenceData].map(({ y }) => y);
  const { minY, maxY, baselineY } = calculateVerticalAxis(values, props.isZoomed);
  const maxX = points.length - 1;
  const selected =
    data.find(({ x }) => points[x]?.label === tappedLabel) ??
    data.find(({ x }) => x === props.initialIndex) ??
    data.at(-1);

  const getPositionRatio = (x: number) => (maxX > 0 ? x / maxX : 0.5);
  const toPixelY = (y: number) =>
    PADDING.top + ((maxY - y) / (maxY - minY)) * (height - PADDING.top - PADDING.bottom);
  const describePoint = ({ x, y }: { x: number; y: number }) =>
    `${points[x]?.label} · ${money.format(y)}`;
  const summaryData = data.filter(
    ({ x }) => points[x]?.axisLabel !== undefined || x === selected?.x,
  );

  function selectNearestPoint(positionRatio: number) {
    const index = Math.min(Math.round(positionRatio * maxX), data.at(-1)?.x ?? 0);
    setTappedLabel(points[index]?.label ?? null);
  }

  function renderPlot(width: number) {
    const toPixelX = (x: number) =>
      PADDING.left + getPositionRatio(x) * (width - PADDING.left - PADDING.right);
    const plotProps = {
      standalone: false,
      width,
      height,
      padding: PADDING,
      domain: { x: [0, maxX] as [number, number], y: [minY, maxY] as [number, number] },
      interpolation: 'monotoneX' as const,
      groupComponent: <G />,
    };
    const guideStyle = { stroke: colors.textMuted, strokeWidth: 1.5, strokeDasharray: '4,5' };
    return (
      <>
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.32} />
              <Stop offset="1" stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Line
            x1={0}
            x2={width}
            y1={toPixelY(baselineY)}
            y2={toPixelY(baselineY)}
            stroke={colors.border}
          />
          {referenceData.length > 1 && (
            <VictoryLine {...plotProps} data={referenceData} style={{ data: guideStyle }} />
          )}
          {data.length > 1 && (
            <VictoryArea
              {...plotProps}
              data={data}
              y0={() => baselineY}
              style={{ data: { fill: `url(#${gradientId})`, stroke: color, strokeWidth: 2.5 } }}
            />
          )}
          {selected && (
            <Circle
              cx={toPixelX(selected.x)}
              cy={toPixelY(selected.y)}
              r={5}
              fill={colors.surface}
              stroke={color}
              strokeWidth={3}
            />
          )}
        </Svg>
        {selected && (
          <ValueCallout
            text={describePoint(selected)}
            positionRatio={getPositionRatio(selected.x)}
          />
        )}
        <AxisLabels
          labels={points.flatMap(({ axisLabel }, x) =>
            axisLabel ? [{ text: axisLabel, x: toPixelX(x), isSelected: x === selected?.x }] : [],
          )}
        />
      </>
    );
  }

  return (
    <ChartFrame
      height={height}
      summary={`${title}: ${summaryData.map(describePoint).join(', ')}`}
      horizontalInset={PADDING.left}
      onTap={selectNearestPoint}
    >
      {renderPlot}
    </ChartFrame>
  );
}

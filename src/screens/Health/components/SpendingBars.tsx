import { useState } from 'react';
import { View } from 'react-native';

import { AXIS_HEIGHT, AxisLabels } from '../../../components/charts/AxisLabels';
import { ChartFrame } from '../../../components/charts/ChartFrame';
import { CALLOUT_HEIGHT, ValueCallout } from '../../../components/charts/ValueCallout';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { useTranslate } from '../../../i18n/useTranslate';
import type { HealthReport } from '../../../services/healthService';
import { useAppTheme } from '../../../theme/appTheme';
import { applyAlpha } from '../../../theme/color';

const PLOT_HEIGHT = 60;

interface SpendingBarsProps {
  months: HealthReport['monthlyExpenses'];
  /** `#RRGGBB`. */
  color: string;
}

/** One bar for each month's expenses. A tap selects a month; the last is selected at first. */
export function SpendingBars({ months, color }: SpendingBarsProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const { formatMonth } = useDates();
  const lastIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const maxAmount = Math.max(1, ...months.map(({ amount }) => amount));
  const descriptions = months.map(
    ({ month, amount }) => `${formatMonth(month, 'name')} · ${money.format(amount)}`,
  );
  return (
    <ChartFrame
      height={CALLOUT_HEIGHT + PLOT_HEIGHT + AXIS_HEIGHT}
      summary={`${t('common.expenses')}: ${descriptions.join(', ')}`}
      onTap={(ratio) =>
        setSelectedIndex(Math.max(0, Math.min(lastIndex, Math.floor(ratio * months.length))))
      }
    >
      {(width) => (
        <>
          <View
            style={[tw`flex-row items-end`, { marginTop: CALLOUT_HEIGHT, height: PLOT_HEIGHT }]}
          >
            {months.map(({ month, amount }, index) => (
              <View
                key={month}
                style={[
                  tw`flex-1 mx-2 min-h-1 rounded-lg`,
                  {
                    height: (PLOT_HEIGHT * amount) / maxAmount,
                    backgroundColor: index === selectedIndex ? color : applyAlpha(color, 0.25),
                  },
                ]}
              />
            ))}
          </View>
          <ValueCallout
            text={descriptions[selectedIndex] ?? ''}
            positionRatio={selectedIndex / lastIndex}
          />
          <AxisLabels
            labels={months.map(({ month }, index) => ({
              text: formatMonth(month, 'short'),
              x: (width * (index + 0.5)) / months.length,
              isSelected: index === selectedIndex,
            }))}
          />
        </>
      )}
    </ChartFrame>
  );
}

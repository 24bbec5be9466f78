import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useOpenDrawerScreen } from '../../../components/hooks/useOpenDrawerScreen';
import { IconTile } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { RATING_LIMITS, type HealthMetricName } from '../../../domain/health';
import { useTranslate } from '../../../i18n/useTranslate';
import type { HealthReport } from '../../../services/healthService';
import { useAppTheme } from '../../../theme/appTheme';
import { METRIC_APPEARANCES, RATING_APPEARANCES } from '../appearance';
import { useMetricText } from '../hooks/useMetricText';
import { RatingGauge } from './RatingGauge';
import { SpendingBars } from './SpendingBars';

interface MetricTileProps {
  name: HealthMetricName;
  report: HealthReport;
}

function MetricVisual({ name, report }: MetricTileProps) {
  const { colors } = useAppTheme();
  const metric = report.metrics[name];
  if (metric === null) return null;
  const color = colors[RATING_APPEARANCES[metric.rating].fillColor];
  if (name === 'emergencyFund') return <ProgressBar ratio={metric.percent / 100} color={color} />;
  if (name === 'spendingTrend') {
    return <SpendingBars key={report.month} months={report.monthlyExpenses} color={color} />;
  }
  return <RatingGauge metric={metric} limits={RATING_LIMITS[name]} />;
}

/** What a metric lacks apart from income, which the card above the tiles asks for. */
function MissingDataHint({ name, report }: MetricTileProps) {
  const t = useTranslate();
  const openDrawerScreen = useOpenDrawerScreen();
  if (name === 'emergencyFund' && report.fund === null) {
    return (
      <Button
        variant="secondary"
        isCompact
        label={t('health.emergencyFund.setUp')}
        onPress={() => openDrawerScreen('EmergencyFund')}
      />
    );
  }
  if (name !== 'spendingTrend' || report.totals.income === 0) return null;
  return <Text variant="caption">{t('health.spendingTrend.missing')}</Text>;
}

export function MetricTile({ name, report }: MetricTileProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formula, calculation, value } = useMetricText(name, report);
  const { icon, color } = METRIC_APPEARANCES[name];
  const rating = report.metrics[name]?.rating;
  return (
    <Card>
      <View accessible testID={name} style={tw`flex-row items-center gap-3`}>
        <IconTile name={icon} color={color} size={48} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text weight="semibold">{t(`health.${name}.title`)}</Text>
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
            {value !== null && (
              <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit style={tw`shrink`}>
                {value}
              </Text>
            )}
            {rating ? (
              <Badge
                label={t(`health.${name}.${rating}`)}
                tone={RATING_APPEARANCES[rating].tone}
                icon={RATING_APPEARANCES[rating].icon}
              />
            ) : (
              <Badge label={t('health.notEnoughData')} tone="neutral" />
            )}
          </View>
        </View>
      </View>
      <MetricVisual name={name} report={report} />
      <View accessible style={tw`gap-0.5 px-3 py-2.5 rounded-field bg-background`}>
        <Text variant="caption" color="textMuted">
          {formula}
        </Text>
        {calculation !== null && (
          <Text variant="caption" weight="semibold">
            {calculation}
          </Text>
        )}
      </View>
      {rating === undefined && <MissingDataHint name={name} report={report} />}
    </Card>
  );
}

import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { GradientCard } from '../../../components/GradientCard';
import { useDates } from '../../../components/hooks/useDates';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatPeriod } from '../../../domain/reportPeriod';
import { useTranslate } from '../../../i18n/useTranslate';
import type { Report } from '../../../services/reportService';
import { useAppTheme } from '../../../theme/appTheme';

export function SavingsCard({ report }: { report: Report }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const period = formatPeriod(report.period, useDates().formatMonth);
  const { savings, savingsPercent } = report;
  return (
    <GradientCard style={tw`gap-3`}>
      <View accessible testID="report-savings" style={tw`gap-0.5`}>
        <Text weight="medium" color="onGradientMuted">
          {t(savings < 0 ? 'reports.overspentIn' : 'reports.savedIn', { period })}
        </Text>
        <Amount amount={savings} variant="display" color="onGradient" hasSmallFraction />
      </View>
      <View style={tw`pt-3 border-t border-onGradient/15`}>
        <StatRow>
          {(['income', 'expense'] as const).map((type) => (
            <Stat key={type} label={t(`reports.figures.${type}`)} labelColor="onGradientMuted">
              <Amount amount={report[type].total} color="onGradient" />
            </Stat>
          ))}
          {savingsPercent !== null && savings >= 0 && (
            <Stat label={t('reports.savingsRate')} labelColor="onGradientMuted">
              <Text weight="semibold" color="onGradient">
                {t('common.percent', { percent: savingsPercent })}
              </Text>
            </Stat>
          )}
        </StatRow>
      </View>
    </GradientCard>
  );
}

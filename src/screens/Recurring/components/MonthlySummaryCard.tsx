import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { calculatePercent } from '../../../domain/money';
import { calculateMonthlyRuleTotals, type RecurringRule } from '../../../domain/recurringRule';
import { calculateNet } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

export function MonthlySummaryCard({ rules }: { rules: RecurringRule[] }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const totals = calculateMonthlyRuleTotals(rules);
  const committedPercent = calculatePercent(totals.expense, totals.income);
  return (
    <Card>
      <View accessible>
        <Text variant="caption" color="textMuted">
          {t('recurring.monthlyNet')}
        </Text>
        <Amount amount={calculateNet(totals)} variant="display" isSigned hasSmallFraction />
      </View>
      {committedPercent !== null && (
        <View style={tw`gap-1.5`}>
          <ProgressBar ratio={totals.expense / totals.income} />
          <Text variant="caption" color="textMuted">
            {t('recurring.committedShare', { percent: committedPercent })}
          </Text>
        </View>
      )}
      <StatRow>
        <Stat label={t('recurring.comingIn')}>
          <Amount amount={totals.income} isSigned />
        </Stat>
        <Stat label={t('recurring.goingOut')}>
          <Amount amount={-totals.expense} />
        </Stat>
      </StatRow>
    </Card>
  );
}

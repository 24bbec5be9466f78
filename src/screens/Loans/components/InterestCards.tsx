import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { useIsAmountWide } from '../../../components/hooks/useIsAmountWide';
import { Stat } from '../../../components/Stat';
import type { LoanSummary } from '../../../domain/loan';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

/** The interest paid, and the interest to pay or, for a closed loan, the total paid. */
export function InterestCards({ summary }: { summary: LoanSummary }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { loan, paidInterestAmount, remainingInterestAmount } = summary;
  const figures = [
    { label: t('loans.interestPaid'), amount: paidInterestAmount },
    summary.remainingCount > 0
      ? { label: t('loans.interestToPay'), amount: remainingInterestAmount }
      : { label: t('loans.totalPaid'), amount: loan.principalAmount + paidInterestAmount },
  ];
  const isStacked = useIsAmountWide(Math.max(...figures.map(({ amount }) => amount)));
  return (
    <View style={tw.style('gap-3', !isStacked && 'flex-row')}>
      {figures.map(({ label, amount }) => (
        <Card key={label} style={!isStacked && tw`flex-1`}>
          <Stat label={label}>
            <Amount amount={amount} maxWidthRatio={isStacked ? 0.76 : 0.32} />
          </Stat>
        </Card>
      ))}
    </View>
  );
}

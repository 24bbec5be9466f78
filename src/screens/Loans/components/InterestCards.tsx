import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { Stat } from '../../../components/Stat';
import type { LoanSummary } from '../../../domain/loan';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

function AmountCard({ label, amount }: { label: string; amount: number }) {
  const { tw } = useAppTheme();
  return (
    <Card style={tw`flex-1`}>
      <Stat label={label}>
        <Amount amount={amount} maxWidthRatio={0.32} />
      </Stat>
    </Card>
  );
}

export function InterestCards({ summary }: { summary: LoanSummary }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { loan, paidInterestAmount } = summary;
  return (
    <View style={tw`flex-row gap-3`}>
      <AmountCard label={t('loans.interestPaid')} amount={paidInterestAmount} />
      {summary.remainingCount > 0 ? (
        <AmountCard label={t('loans.interestToPay')} amount={summary.remainingInterestAmount} />
      ) : (
        <AmountCard
          label={t('loans.totalPaid')}
          amount={loan.principalAmount + paidInterestAmount}
        />
      )}
    </View>
  );
}

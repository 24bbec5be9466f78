import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { GradientCard } from '../../../components/GradientCard';
import { useDates } from '../../../components/hooks/useDates';
import { Icon } from '../../../components/Icon';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import type { LoanPortfolio } from '../../../services/loanService';
import { useAppTheme } from '../../../theme/appTheme';

function DebtFreeCard() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <GradientCard style={tw`items-center gap-1 py-7`}>
      <View style={tw`p-3.5 mb-2 rounded-full bg-onGradient/15`}>
        <Icon name="ribbon-outline" size={32} color="onGradient" />
      </View>
      <Text variant="heading" color="onGradient" style={tw`text-center`}>
        {t('loans.allRepaidTitle')}
      </Text>
      <Text color="onGradientMuted" style={tw`text-center`}>
        {t('loans.allRepaidMessage')}
      </Text>
    </GradientCard>
  );
}

export function PortfolioCard({ portfolio }: { portfolio: LoanPortfolio }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatMonth } = useDates();
  if (portfolio.endDate === null) return <DebtFreeCard />;
  return (
    <GradientCard style={tw`gap-4`}>
      <View accessible style={tw`gap-0.5`}>
        <Text weight="medium" color="onGradientMuted">
          {t('loans.totalOwed')}
        </Text>
        <Amount
          amount={portfolio.outstandingAmount}
          variant="display"
          color="onGradient"
          hasSmallFraction
        />
      </View>
      <View style={tw`pt-3 border-t border-onGradient/15`}>
        <StatRow>
          <Stat label={t('loans.eachMonth')} labelColor="onGradientMuted">
            <Amount amount={portfolio.monthlyAmount} color="onGradient" />
          </Stat>
          <Stat label={t('loans.interestToPay')} labelColor="onGradientMuted">
            <Amount amount={portfolio.remainingInterestAmount} color="onGradient" />
          </Stat>
          <Stat label={t('loans.debtFree')} labelColor="onGradientMuted">
            <Text weight="semibold" color="onGradient">
              {formatMonth(getMonth(portfolio.endDate), 'shortWithYear')}
            </Text>
          </Stat>
        </StatRow>
      </View>
    </GradientCard>
  );
}

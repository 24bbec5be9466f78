import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { RowsIllustration } from '../../components/Illustration';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { RECORD_COLORS } from '../../domain/category';
import { useTranslate } from '../../i18n/useTranslate';
import type { LoanPortfolio } from '../../services/loanService';
import { useGetLoanPortfolioQuery } from '../../store/loanApi';
import { ReminderBanner } from '../Reminders';
import { ClosedLoanRow, OpenLoanCard } from './components/LoanListItems';
import { PortfolioCard } from './components/PortfolioCard';

const ILLUSTRATION_ITEMS = [
  { icon: 'home-outline', color: RECORD_COLORS.violet },
  { icon: 'car-outline', color: RECORD_COLORS.blue },
  { icon: 'school-outline', color: RECORD_COLORS.amber },
] as const;

function LoanList({ portfolio }: { portfolio: LoanPortfolio }) {
  const t = useTranslate();
  const { openLoans, closedLoans } = portfolio;
  return (
    <>
      <PortfolioCard portfolio={portfolio} />
      {openLoans.length > 0 && (
        <>
          <ReminderBanner hasDues />
          <SectionLabel title={t('loans.open')} />
        </>
      )}
      {openLoans.map((summary) => (
        <OpenLoanCard key={summary.loan.id} summary={summary} />
      ))}
      {closedLoans.length > 0 && (
        <>
          <SectionLabel title={t('loans.closed')} />
          <ListCard>
            {closedLoans.map((summary) => (
              <ClosedLoanRow key={summary.loan.id} summary={summary} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function LoansScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const query = useGetLoanPortfolioQuery(undefined, useFocusedQueryOptions());
  const loanCount = query.data ? query.data.openLoans.length + query.data.closedLoans.length : 0;
  const addAction = { label: t('loans.add'), onPress: () => navigation.navigate('LoanForm', {}) };
  return (
    <ScrollScreen title={t('navigation.Loans')} fab={loanCount > 0 ? addAction : undefined}>
      <QueryContent query={query}>
        {(portfolio) =>
          loanCount > 0 ? (
            <LoanList portfolio={portfolio} />
          ) : (
            <EmptyState
              illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
              title={t('loans.emptyTitle')}
              message={t('loans.emptyMessage')}
              action={addAction}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

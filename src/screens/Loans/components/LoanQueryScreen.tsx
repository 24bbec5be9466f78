import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { useFocusedQueryOptions } from '../../../components/hooks/useIsScreenFocused';
import { IconIllustration } from '../../../components/Illustration';
import { QueryContent } from '../../../components/QueryContent';
import { ScrollScreen } from '../../../components/Screen';
import { useTranslate } from '../../../i18n/useTranslate';
import type { LoanDetail } from '../../../services/loanService';
import { useGetLoanDetailQuery } from '../../../store/loanApi';
import { useAppTheme } from '../../../theme/appTheme';

interface LoanQueryScreenProps {
  loanId: string;
  /** Returns the whole screen. */
  children: (detail: LoanDetail) => ReactNode;
}

/** Loads a loan for a stack screen, and shows the loading, error and deleted states. */
export function LoanQueryScreen({ loanId, children }: LoanQueryScreenProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const query = useGetLoanDetailQuery(loanId, useFocusedQueryOptions());
  if (query.data && !query.error) return children(query.data);
  return (
    <ScrollScreen title={t('loans.loan')} navigationButton="back">
      <QueryContent query={query}>
        {() => (
          <EmptyState
            illustration={<IconIllustration icon="business-outline" color={colors.neutralFill} />}
            title={t('loans.missingTitle')}
            message={t('loans.missingMessage')}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

import { useMemo } from 'react';

import { Card } from '../../../components/Card';
import { listMonthPoints } from '../../../components/charts/monthPoints';
import { TrendChart } from '../../../components/charts/TrendChart';
import { useDates } from '../../../components/hooks/useDates';
import { SectionLabel } from '../../../components/SectionLabel';
import { getMonth } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import type { LoanDetail } from '../../../services/loanService';

export function BalanceChart({ detail }: { detail: LoanDetail }) {
  const t = useTranslate();
  const { formatMonth } = useDates();
  const { loan, installments, endDate } = detail;
  const points = useMemo(() => {
    const balances = installments.map((installment) => installment.outstandingAmount);
    return listMonthPoints([loan.principalAmount, ...balances], getMonth(endDate), formatMonth);
  }, [endDate, formatMonth, installments, loan.principalAmount]);
  return (
    <>
      <SectionLabel title={t('loans.balanceChart')} />
      <Card>
        <TrendChart
          key={detail.paidCount}
          title={t('loans.balanceChart')}
          points={points}
          initialIndex={detail.paidCount}
          height={180}
        />
      </Card>
    </>
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { useTranslate } from '../../../i18n/useTranslate';
import type { LoanDetail } from '../../../services/loanService';
import { InstallmentRow } from './InstallmentRow';

const ROW_COUNT = 4;

/** The last paid instalment and those that follow it. */
export function SchedulePreview({ detail }: { detail: LoanDetail }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { loan, installments, installmentCount } = detail;
  const firstIndex = Math.max(0, Math.min(detail.paidCount - 1, installmentCount - ROW_COUNT));
  return (
    <>
      <SectionLabel
        title={t('loans.schedule.title')}
        action={{
          label: t('loans.schedule.seeAll', { count: installmentCount }),
          onPress: () => navigation.navigate('LoanSchedule', { loanId: loan.id }),
        }}
      />
      <ListCard>
        {installments.slice(firstIndex, firstIndex + ROW_COUNT).map((installment) => (
          <InstallmentRow key={installment.number} detail={detail} installment={installment} />
        ))}
      </ListCard>
    </>
  );
}

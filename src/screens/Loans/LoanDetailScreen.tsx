import { ScrollScreen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { BalanceChart } from './components/BalanceChart';
import { InterestCards } from './components/InterestCards';
import { LoanMenuButton } from './components/LoanMenuButton';
import { LoanProgressCard } from './components/LoanProgressCard';
import { LoanQueryScreen } from './components/LoanQueryScreen';
import { RecordPaymentButton } from './components/RecordPaymentButton';
import { SchedulePreview } from './components/SchedulePreview';
import { WhatIfCard } from './components/WhatIfCard';

export function LoanDetailScreen({ route }: RootScreenProps<'LoanDetail'>) {
  return (
    <LoanQueryScreen loanId={route.params.loanId}>
      {(detail) => (
        <ScrollScreen
          title={detail.loan.name}
          navigationButton="back"
          actions={<LoanMenuButton detail={detail} />}
          footer={
            detail.nextInstallment && (
              <RecordPaymentButton summary={detail} installment={detail.nextInstallment} />
            )
          }
        >
          <LoanProgressCard summary={detail} />
          <InterestCards summary={detail} />
          {detail.remainingCount > 1 && <WhatIfCard summary={detail} />}
          <SchedulePreview detail={detail} />
          <BalanceChart detail={detail} />
        </ScrollScreen>
      )}
    </LoanQueryScreen>
  );
}

import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Amount } from '../../components/Amount';
import { Card, CardSegment } from '../../components/Card';
import { useMoney } from '../../components/hooks/useMoney';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, useScrollEndPadding } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { sumInterest } from '../../domain/amortization';
import { groupInstallmentsByYear, type InstallmentYear } from '../../domain/loan';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import type { LoanDetail } from '../../services/loanService';
import { useAppTheme } from '../../theme/appTheme';
import { GUTTER } from '../../theme/tokens';
import { InstallmentRow } from './components/InstallmentRow';
import { LoanQueryScreen } from './components/LoanQueryScreen';

function createScheduleItems({ loan, installments }: LoanDetail) {
  return groupInstallmentsByYear(loan, installments).flatMap((group) => [
    { type: 'year' as const, key: `year-${group.year}`, group },
    ...group.installments.map((installment, index) => ({
      type: 'installment' as const,
      key: String(installment.number),
      installment,
      isFirst: index === 0,
      isLast: index === group.installments.length - 1,
    })),
  ]);
}

type ScheduleItem = ReturnType<typeof createScheduleItems>[number];

function YearLabel({ group }: { group: InstallmentYear }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const amount = useMoney().format(sumInterest(group.installments));
  return (
    <View style={tw`py-2.5`}>
      <SectionLabel
        title={group.year}
        trailing={
          <Text variant="caption" weight="medium" color="textMuted">
            {t('loans.schedule.yearInterest', { amount })}
          </Text>
        }
      />
    </View>
  );
}

function ScheduleTotals({ detail }: { detail: LoanDetail }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { paidCount, installmentCount } = detail;
  const interestAmount = sumInterest(detail.installments);
  return (
    <Card>
      <StatRow>
        <Stat label={t('loans.schedule.status.paid')}>
          {t('loans.schedule.progress', { paidCount, total: installmentCount })}
        </Stat>
        <Stat label={t('loans.totalInterest')}>
          <Amount amount={interestAmount} />
        </Stat>
        <Stat label={t('loans.totalCost')}>
          <Amount amount={detail.loan.principalAmount + interestAmount} />
        </Stat>
      </StatRow>
      <ProgressBar ratio={paidCount / installmentCount} color={colors.successFill} />
    </Card>
  );
}

function ScheduleList({ detail }: { detail: LoanDetail }) {
  const paddingBottom = useScrollEndPadding({ hasFab: false });
  const items = useMemo(() => createScheduleItems(detail), [detail]);
  const nextIndex = items.findIndex((item) => item.key === String(detail.nextInstallment?.number));

  function renderItem({ item }: ListRenderItemInfo<ScheduleItem>) {
    if (item.type === 'year') return <YearLabel group={item.group} />;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <InstallmentRow detail={detail} installment={item.installment} isDetailed />
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      initialScrollIndex={nextIndex > 1 ? nextIndex - 1 : undefined}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

export function LoanScheduleScreen({ route }: RootScreenProps<'LoanSchedule'>) {
  const t = useTranslate();
  return (
    <LoanQueryScreen loanId={route.params.loanId}>
      {(detail) => (
        <Screen
          title={t('loans.schedule.title')}
          navigationButton="back"
          toolbar={<ScheduleTotals detail={detail} />}
        >
          <ScheduleList detail={detail} />
        </Screen>
      )}
    </LoanQueryScreen>
  );
}

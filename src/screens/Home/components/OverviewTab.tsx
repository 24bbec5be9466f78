import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useFocusedQueryOptions } from '../../../components/hooks/useIsScreenFocused';
import { useOpenDrawerScreen } from '../../../components/hooks/useOpenDrawerScreen';
import { RowsIllustration } from '../../../components/Illustration';
import { QueryContent } from '../../../components/QueryContent';
import { TransactionRow } from '../../../components/records/TransactionRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { RECORD_COLORS } from '../../../domain/category';
import { useTranslate } from '../../../i18n/useTranslate';
import type { Overview } from '../../../services/overviewService';
import { useToday } from '../../../store/hooks';
import { useGetOverviewQuery } from '../../../store/overviewApi';
import { BackupReminder } from '../../Backup';
import { HomeBudgetCard, SafeToSpendCard } from '../../Budgets';
import { useStartCsvImport } from '../../Csv';
import { HomeGoalsSection } from '../../Goals';
import { NetWorthCard } from '../../NetWorth';
import { HomeDuesSection } from '../../Subscriptions';
import { BalanceCard } from './BalanceCard';
import { Carousel } from './Carousel';
import { QuickActions } from './QuickActions';

const ILLUSTRATION_ITEMS = [
  { icon: 'cafe-outline', color: RECORD_COLORS.amber },
  { icon: 'cart-outline', color: RECORD_COLORS.green },
  { icon: 'bus-outline', color: RECORD_COLORS.blue },
] as const;

function EmptyOverview({ overview }: { overview: Overview }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const startCsvImport = useStartCsvImport();
  return (
    <>
      <View>
        <BalanceCard overview={overview} />
      </View>
      <EmptyState
        illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
        action={{
          label: t('home.empty.add'),
          onPress: () => navigation.navigate('TransactionForm', {}),
        }}
        secondaryAction={{ label: t('home.empty.import'), onPress: startCsvImport }}
      />
      <HomeDuesSection />
      <HomeGoalsSection />
    </>
  );
}

function FullOverview({ overview }: { overview: Overview }) {
  const t = useTranslate();
  const openDrawerScreen = useOpenDrawerScreen();
  return (
    <>
      <Carousel>
        <BalanceCard overview={overview} />
        <SafeToSpendCard />
        <NetWorthCard />
      </Carousel>
      <QuickActions />
      <HomeBudgetCard />
      <HomeDuesSection />
      <BackupReminder />
      <SectionLabel
        title={t('home.recent')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('home.seeAllTransactions'),
          onPress: () => openDrawerScreen('Transactions'),
        }}
      />
      <ListCard>
        {overview.recentTransactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasDate />
        ))}
      </ListCard>
      <HomeGoalsSection />
    </>
  );
}

export function OverviewTab() {
  const query = useGetOverviewQuery(useToday(), useFocusedQueryOptions());
  return (
    <QueryContent query={query}>
      {(overview) =>
        overview.recentTransactions.length === 0 ? (
          <EmptyOverview overview={overview} />
        ) : (
          <FullOverview overview={overview} />
        )
      }
    </QueryContent>
  );
}

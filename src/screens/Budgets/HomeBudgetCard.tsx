import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card, ListCard } from '../../components/Card';
import { useDates } from '../../components/hooks/useDates';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useMoney } from '../../components/hooks/useMoney';
import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import type { BudgetProgress } from '../../domain/budget';
import { calculateElapsedRatio, countRemainingDays } from '../../domain/budgetPace';
import { RECORD_COLORS } from '../../domain/category';
import { getMonth, type Month } from '../../domain/dates';
import { useTranslate } from '../../i18n/useTranslate';
import { useGetBudgetProgressQuery } from '../../store/budgetApi';
import { useToday } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { BUDGET_TONES, BudgetBar } from './components/BudgetBar';

const TEXT_ROW_CLASSES = 'flex-row flex-wrap justify-between gap-x-3';

function BudgetInvitation({ month }: { month: Month }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { formatMonth } = useDates();
  return (
    <ListCard>
      <ListRow
        title={t('budgets.home.invitationTitle', { month: formatMonth(month, 'name') })}
        subtitle={t('budgets.home.invitationMessage')}
        isSubtitleMultiline
        leading={<IconTile name="pie-chart-outline" color={RECORD_COLORS.violet} />}
        hasChevron
        onPress={() => navigation.navigate('BudgetForm', { month })}
      />
    </ListCard>
  );
}

function BudgetProgressCard({ month, progress }: { month: Month; progress: BudgetProgress }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const today = useToday();
  const { formatMonth } = useDates();
  const openDrawerScreen = useOpenDrawerScreen();
  const { status, percent, limit, remaining } = progress;
  return (
    <Card onPress={() => openDrawerScreen('Budgets')} style={tw`gap-2.5`}>
      <View style={tw.style(TEXT_ROW_CLASSES)}>
        <Text weight="semibold">
          {t('budgets.monthBudget', { month: formatMonth(month, 'name') })}
        </Text>
        <Text weight="semibold" color={BUDGET_TONES[status]}>
          {t(status === 'exceeded' ? 'budgets.home.over' : 'budgets.home.left', {
            amount: money.format(Math.abs(remaining)),
          })}
        </Text>
      </View>
      <BudgetBar progress={progress} markerRatio={calculateElapsedRatio(month, today)} />
      <View style={tw.style(TEXT_ROW_CLASSES)}>
        <Text variant="caption" color="textMuted">
          {t('budgets.home.percentOfLimit', { percent, limit: money.format(limit) })}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('budgets.home.daysToGo', { count: countRemainingDays(today) })}
        </Text>
      </View>
    </Card>
  );
}

export function HomeBudgetCard() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const month = getMonth(useToday());
  const { data, error, refetch } = useGetBudgetProgressQuery(month, useFocusedQueryOptions());
  if (error) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <Banner tone="danger" message={t('budgets.home.loadFailed')} action={retryAction} />;
  }
  if (data === undefined) return <Card style={tw`h-25`}>{null}</Card>;
  return data ? (
    <BudgetProgressCard month={month} progress={data} />
  ) : (
    <BudgetInvitation month={month} />
  );
}

import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { QueryContent } from '../../components/QueryContent';
import { ContributionButtons } from '../../components/savings/ContributionButtons';
import { ContributionHistory } from '../../components/savings/ContributionHistory';
import { ScrollScreen } from '../../components/Screen';
import { isGoalOverdue } from '../../domain/goal';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import type { GoalDetail } from '../../services/goalService';
import { useGetGoalDetailQuery } from '../../store/goalApi';
import { useToday } from '../../store/hooks';
import { AchievedGoalCard } from './components/AchievedGoalCard';
import { GoalMenuButton } from './components/GoalMenuButton';
import { GoalProgressCard } from './components/GoalProgressCard';
import { useGoalAccount } from './hooks/useGoalAccount';

function LoadedGoalScreen({ goal, contributions }: GoalDetail) {
  const t = useTranslate();
  const navigation = useNavigation();
  const today = useToday();
  const account = useGoalAccount(goal);
  const openForm = () => navigation.navigate('GoalForm', { goalId: goal.id });
  return (
    <ScrollScreen
      title={goal.name}
      navigationButton="back"
      actions={<GoalMenuButton goal={goal} onEdit={openForm} />}
      footer={<ContributionButtons account={account} />}
    >
      {isGoalOverdue(goal, today) && (
        <Banner
          tone="warning"
          icon="calendar-outline"
          message={t('goals.detail.overdue')}
          action={{ label: t('goals.detail.changeDeadline'), onPress: openForm }}
        />
      )}
      {goal.achievedAt === null ? (
        <GoalProgressCard goal={goal} account={account} />
      ) : (
        <AchievedGoalCard goal={goal} achievedAt={goal.achievedAt} />
      )}
      <ContributionHistory account={account} contributions={contributions} />
    </ScrollScreen>
  );
}

export function GoalDetailScreen({ route }: RootScreenProps<'GoalDetail'>) {
  const t = useTranslate();
  const query = useGetGoalDetailQuery(route.params.goalId, useFocusedQueryOptions());
  // The last data outranks an error, so that a deleted goal stays on screen while it slides away.
  if (query.data) return <LoadedGoalScreen {...query.data} />;
  return (
    <ScrollScreen title={t('goals.detail.title')} navigationButton="back">
      <QueryContent query={query}>{() => null}</QueryContent>
    </ScrollScreen>
  );
}

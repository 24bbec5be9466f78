import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { RowsIllustration, type IllustrationItem } from '../../components/Illustration';
import { PagedListCard } from '../../components/PagedListCard';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { RECORD_COLORS } from '../../domain/category';
import type { Goal } from '../../domain/goal';
import { useTranslate } from '../../i18n/useTranslate';
import { useListGoalsQuery } from '../../store/goalApi';
import { GoalCard } from './components/GoalCard';
import { GoalRow } from './components/GoalRow';
import { GoalsSummaryCard } from './components/GoalsSummaryCard';

const ILLUSTRATION_ITEMS: IllustrationItem[] = [
  { icon: 'airplane-outline', color: RECORD_COLORS.sky },
  { icon: 'home-outline', color: RECORD_COLORS.violet },
  { icon: 'bicycle-outline', color: RECORD_COLORS.amber },
];

function GoalSections({ goals }: { goals: Goal[] }) {
  const t = useTranslate();
  const openGoals = goals.filter(({ achievedAt }) => achievedAt === null);
  const achievedGoals = goals.filter(({ achievedAt }) => achievedAt !== null);
  return (
    <>
      <GoalsSummaryCard goals={goals} />
      {openGoals.length > 0 && <SectionLabel title={t('goals.inProgress')} />}
      {openGoals.map((goal) => (
        <GoalCard key={goal.id} goal={goal} />
      ))}
      {achievedGoals.length > 0 && (
        <>
          <SectionLabel title={t('goals.achieved')} />
          <PagedListCard
            items={achievedGoals}
            renderItem={(goal) => <GoalRow key={goal.id} goal={goal} />}
          />
        </>
      )}
    </>
  );
}

export function GoalsScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const query = useListGoalsQuery(undefined, useFocusedQueryOptions());
  const openForm = () => navigation.navigate('GoalForm', {});
  const fab = { label: t('goals.newGoal'), onPress: openForm };
  return (
    <ScrollScreen title={t('navigation.Goals')} fab={query.data?.length ? fab : undefined}>
      <QueryContent query={query}>
        {(goals) =>
          goals.length > 0 ? (
            <GoalSections goals={goals} />
          ) : (
            <EmptyState
              illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
              title={t('goals.empty.title')}
              message={t('goals.empty.message')}
              action={{ label: t('goals.empty.action'), onPress: openForm }}
            />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { useTranslate } from '../../i18n/useTranslate';
import { useListGoalsQuery } from '../../store/goalApi';
import { GoalRow } from './components/GoalRow';

const MAX_GOAL_COUNT = 3;

/** The most urgent goals. Renders nothing without goals. */
export function HomeGoalsSection() {
  const t = useTranslate();
  const openDrawerScreen = useOpenDrawerScreen();
  const {
    data: goals = [],
    error,
    refetch,
  } = useListGoalsQuery(undefined, useFocusedQueryOptions());
  if (error) {
    const retryAction = { label: t('common.retry'), onPress: refetch };
    return <Banner tone="danger" message={t('goals.loadFailed')} action={retryAction} />;
  }
  if (goals.length === 0) return null;
  return (
    <>
      <SectionLabel
        title={t('goals.homeTitle')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('goals.seeAllLabel'),
          onPress: () => openDrawerScreen('Goals'),
        }}
      />
      <ListCard>
        {goals.slice(0, MAX_GOAL_COUNT).map((goal) => (
          <GoalRow key={goal.id} goal={goal} />
        ))}
      </ListCard>
    </>
  );
}

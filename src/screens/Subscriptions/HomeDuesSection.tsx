import { useNavigation } from '@react-navigation/native';

import { Amount } from '../../components/Amount';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { useDates } from '../../components/hooks/useDates';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useLedger } from '../../components/hooks/useLedger';
import { useMoney } from '../../components/hooks/useMoney';
import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { ListRow } from '../../components/ListRow';
import { CategoryTile } from '../../components/records/CategoryTile';
import { SectionLabel } from '../../components/SectionLabel';
import { countDaysBetween, type LocalDate } from '../../domain/dates';
import type { Due } from '../../domain/due';
import { useTranslate } from '../../i18n/useTranslate';
import { useToday } from '../../store/hooks';
import { useListNextDuesQuery } from '../../store/subscriptionApi';
import type { ColorName } from '../../theme/palette';
import { SubscriptionTile } from './components/SubscriptionTile';

function getDueColor({ date, reminderDays }: Due, today: LocalDate): ColorName {
  if (date < today) return 'danger';
  return countDaysBetween(today, date) <= (reminderDays ?? 0) ? 'warning' : 'textMuted';
}

function DueRow({ due }: { due: Due }) {
  const navigation = useNavigation();
  const today = useToday();
  const money = useMoney();
  const { getCategory } = useLedger();
  const dueText = useDates().formatDueDate(due.date);
  const isLoan = due.source === 'loan';

  function openDetail() {
    if (isLoan) navigation.navigate('LoanDetail', { loanId: due.sourceId });
    else navigation.navigate('SubscriptionDetail', { subscriptionId: due.sourceId });
  }

  return (
    <ListRow
      aria-label={[due.name, money.format(due.amount), dueText].join(', ')}
      title={due.name}
      subtitle={dueText}
      isSubtitleMultiline
      subtitleColor={getDueColor(due, today)}
      leading={
        isLoan ? (
          <CategoryTile category={getCategory(due.categoryId)} />
        ) : (
          <SubscriptionTile subscription={due} />
        )
      }
      trailing={<Amount amount={due.amount} />}
      onPress={openDetail}
    />
  );
}

/** The next three subscription and loan payments. Renders nothing when there are none. */
export function HomeDuesSection() {
  const t = useTranslate();
  const openDrawerScreen = useOpenDrawerScreen();
  const {
    data: dues,
    isError,
    refetch,
  } = useListNextDuesQuery(undefined, useFocusedQueryOptions());

  if (isError) {
    const action = { label: t('common.retry'), onPress: refetch };
    return (
      <Banner tone="danger" message={t('subscriptions.errors.duesNotLoaded')} action={action} />
    );
  }
  if (!dues?.length) return null;
  const hasSubscription = dues.some(({ source }) => source === 'subscription');
  return (
    <>
      <SectionLabel
        title={t('subscriptions.comingUp')}
        action={{
          label: t('common.seeAll'),
          accessibilityLabel: t('subscriptions.seeAllDues'),
          onPress: () => openDrawerScreen(hasSubscription ? 'Subscriptions' : 'Loans'),
        }}
      />
      <ListCard>
        {dues.map((due) => (
          <DueRow key={due.sourceId} due={due} />
        ))}
      </ListCard>
    </>
  );
}

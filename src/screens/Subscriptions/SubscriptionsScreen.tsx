import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { RowsIllustration, type IllustrationItem } from '../../components/Illustration';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { RECORD_COLORS } from '../../domain/category';
import { useTranslate } from '../../i18n/useTranslate';
import { useListSubscriptionsQuery } from '../../store/subscriptionApi';
import { ReminderBanner } from '../Reminders';
import { CostSummaryCard } from './components/CostSummaryCard';
import { MarkPaidSheet } from './components/MarkPaidSheet';
import { SubscriptionList } from './components/SubscriptionList';
import { useMarkPaidSheet } from './hooks/useMarkPaidSheet';

const ILLUSTRATION_ITEMS: IllustrationItem[] = [
  { icon: 'musical-notes-outline', color: RECORD_COLORS.cyan },
  { icon: 'barbell-outline', color: RECORD_COLORS.rose },
  { icon: 'tv-outline', color: RECORD_COLORS.violet },
];

export function SubscriptionsScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const query = useListSubscriptionsQuery(undefined, useFocusedQueryOptions());
  const { sheetProps, openSheet } = useMarkPaidSheet();
  const openForm = () => navigation.navigate('SubscriptionForm', {});

  return (
    <ScrollScreen
      title={t('navigation.Subscriptions')}
      fab={{ label: t('subscriptions.add'), onPress: openForm }}
    >
      <QueryContent query={query}>
        {(subscriptions) =>
          subscriptions.length === 0 ? (
            <>
              <ReminderBanner hasDues={false} />
              <EmptyState
                illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
                title={t('subscriptions.emptyTitle')}
                message={t('subscriptions.emptyMessage')}
                action={{ label: t('subscriptions.emptyAction'), onPress: openForm }}
              />
            </>
          ) : (
            <>
              <CostSummaryCard subscriptions={subscriptions} />
              <ReminderBanner hasDues={subscriptions.some(({ isActive }) => isActive)} />
              <SubscriptionList subscriptions={subscriptions} onMarkPaid={openSheet} />
            </>
          )
        }
      </QueryContent>
      {sheetProps && <MarkPaidSheet {...sheetProps} />}
    </ScrollScreen>
  );
}

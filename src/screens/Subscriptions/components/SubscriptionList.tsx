import { useState } from 'react';

import { Card } from '../../../components/Card';
import { PagedListCard } from '../../../components/PagedListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import {
  getSubscriptionStatus,
  type Subscription,
  type SubscriptionStatus,
} from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { StatusChips } from './StatusChips';
import { PayableSubscriptionCard, SubscriptionRow } from './SubscriptionRow';

interface ListItem {
  subscription: Subscription;
  status: SubscriptionStatus;
}

function RowSection({ title, items }: { title: string; items: ListItem[] }) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      <PagedListCard
        items={items}
        renderItem={(item) => <SubscriptionRow key={item.subscription.id} {...item} />}
      />
    </>
  );
}

interface SubscriptionListProps {
  subscriptions: Subscription[];
  onMarkPaid: (subscription: Subscription) => void;
}

export function SubscriptionList({ subscriptions, onMarkPaid }: SubscriptionListProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const today = useToday();
  const [selectedStatus, setSelectedStatus] = useState<SubscriptionStatus | null>(null);

  const items = subscriptions.map((subscription) => ({
    subscription,
    status: getSubscriptionStatus(subscription, today),
  }));
  const visibleItems = items.filter(
    ({ status }) => selectedStatus === null || status === selectedStatus,
  );
  const selectItems = (...statuses: SubscriptionStatus[]) =>
    visibleItems.filter(({ status }) => statuses.includes(status));
  const payableItems = selectItems('overdue', 'upcoming');

  return (
    <>
      <StatusChips
        statuses={items.map(({ status }) => status)}
        selectedStatus={selectedStatus}
        onSelect={setSelectedStatus}
      />
      {payableItems.length > 0 && <SectionLabel title={t('subscriptions.sectionToPay')} />}
      {payableItems.map((item) => (
        <PayableSubscriptionCard
          key={item.subscription.id}
          {...item}
          onMarkPaid={() => onMarkPaid(item.subscription)}
        />
      ))}
      <RowSection
        title={t('subscriptions.sectionLater')}
        items={selectItems('paid', 'scheduled')}
      />
      <RowSection title={t('subscriptions.sectionPaused')} items={selectItems('inactive')} />
      {visibleItems.length === 0 && (
        <Card>
          <Text color="textMuted" style={tw`py-4 text-center`}>
            {t('subscriptions.noMatches')}
          </Text>
        </Card>
      )}
    </>
  );
}

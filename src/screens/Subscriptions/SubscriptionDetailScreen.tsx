import { Button } from '../../components/Button';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import type { Subscription } from '../../domain/subscription';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetSubscriptionDetailQuery } from '../../store/subscriptionApi';
import { MarkPaidSheet } from './components/MarkPaidSheet';
import { MissingSubscription } from './components/MissingSubscription';
import { PaymentHistory } from './components/PaymentHistory';
import { SubscriptionActions } from './components/SubscriptionActions';
import { SubscriptionOverview } from './components/SubscriptionOverview';
import { useMarkPaidSheet } from './hooks/useMarkPaidSheet';
import { useSetSubscriptionActive } from './hooks/useSetSubscriptionActive';

function MainAction({ subscription }: { subscription: Subscription }) {
  const t = useTranslate();
  const setActive = useSetSubscriptionActive();
  const { sheetProps, openSheet } = useMarkPaidSheet();
  return (
    <>
      {subscription.isActive ? (
        <Button
          label={t('subscriptions.payment.markPaid')}
          onPress={() => openSheet(subscription)}
        />
      ) : (
        <Button
          icon="play-outline"
          label={t('subscriptions.actions.resume')}
          onPress={() => setActive(subscription.id, true)}
        />
      )}
      {sheetProps && <MarkPaidSheet {...sheetProps} />}
    </>
  );
}

export function SubscriptionDetailScreen({ route }: RootScreenProps<'SubscriptionDetail'>) {
  const t = useTranslate();
  const query = useGetSubscriptionDetailQuery(
    route.params.subscriptionId,
    useFocusedQueryOptions(),
  );
  const subscription = query.data?.subscription;
  return (
    <ScrollScreen
      title={subscription?.name ?? t('subscriptions.detail.title')}
      navigationButton="back"
      actions={subscription && <SubscriptionActions subscription={subscription} />}
      footer={subscription && <MainAction subscription={subscription} />}
    >
      <QueryContent query={query}>
        {(detail) =>
          detail === null ? (
            <MissingSubscription />
          ) : (
            <>
              <SubscriptionOverview subscription={detail.subscription} />
              <PaymentHistory {...detail} />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}

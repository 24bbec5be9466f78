import { FormLoader } from '../../components/forms/FormLoader';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetSubscriptionDetailQuery } from '../../store/subscriptionApi';
import { MissingSubscription } from './components/MissingSubscription';
import { SubscriptionForm } from './components/SubscriptionForm';

function StoredSubscriptionForm({ subscriptionId }: { subscriptionId: string }) {
  const title = useTranslate()('subscriptions.form.editTitle');
  const query = useGetSubscriptionDetailQuery(subscriptionId, useFocusedQueryOptions());
  return (
    <FormLoader title={title} query={query}>
      {(detail) =>
        detail ? (
          <SubscriptionForm subscription={detail.subscription} />
        ) : (
          <ScrollScreen title={title} navigationButton="close">
            <MissingSubscription />
          </ScrollScreen>
        )
      }
    </FormLoader>
  );
}

export function SubscriptionFormScreen({ route }: RootScreenProps<'SubscriptionForm'>) {
  const { subscriptionId } = route.params;
  return subscriptionId === undefined ? (
    <SubscriptionForm />
  ) : (
    <StoredSubscriptionForm subscriptionId={subscriptionId} />
  );
}

import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetSubscriptionDetailQuery } from '../../store/subscriptionApi';
import { MissingSubscription } from './components/MissingSubscription';
import { SubscriptionForm } from './components/SubscriptionForm';

function StoredSubscriptionForm({ subscriptionId }: { subscriptionId: string }) {
  const t = useTranslate();
  const query = useGetSubscriptionDetailQuery(subscriptionId, useFocusedQueryOptions());
  if (query.data) return <SubscriptionForm subscription={query.data.subscription} />;
  return (
    <ScrollScreen title={t('subscriptions.form.editTitle')} navigationButton="close">
      <QueryContent query={query}>{() => <MissingSubscription />}</QueryContent>
    </ScrollScreen>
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

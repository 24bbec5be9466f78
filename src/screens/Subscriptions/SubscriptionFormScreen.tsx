import type { RootScreenProps } from '../../navigation/routes';

export function SubscriptionFormScreen(_props: RootScreenProps<'SubscriptionForm'>) {
  return null;
}

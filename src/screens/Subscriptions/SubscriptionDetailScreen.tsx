import type { RootScreenProps } from '../../navigation/routes';

export function SubscriptionDetailScreen(_props: RootScreenProps<'SubscriptionDetail'>) {
  return null;
}

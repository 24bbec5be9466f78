import { useLedger } from '../../../components/hooks/useLedger';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { findKeywordIcon } from '../subscriptionAppearance';

interface SubscriptionTileProps {
  subscription: { name: string; categoryId: string };
  size?: number;
}

export function SubscriptionTile({ subscription, size }: SubscriptionTileProps) {
  const { getCategory } = useLedger();
  const appearance = findKeywordIcon(subscription.name) ?? getCategory(subscription.categoryId);
  return <CategoryTile category={appearance} size={size} />;
}

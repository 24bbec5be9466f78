export { SubscriptionTile } from './components/SubscriptionTile';
export { HomeDuesSection } from './HomeDuesSection';
export { SubscriptionDetailScreen } from './SubscriptionDetailScreen';
export { SubscriptionFormScreen } from './SubscriptionFormScreen';
export { SubscriptionsScreen } from './SubscriptionsScreen';

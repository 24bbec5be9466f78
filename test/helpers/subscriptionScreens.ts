import { openDrawerItem, pressButton, renderApp } from './renderApp';
import { saveTestSubscription } from './scheduleFixtures';

export async function openSubscriptions(options = {}) {
  const context = await renderApp({ seed: saveTestSubscription, ...options });
  await openDrawerItem('Subscriptions');
  return context;
}

export async function openSubscriptionDetail(options) {
  const context = await openSubscriptions(options);
  await pressButton(/^Music, .*Upcoming$/);
  return context;
}

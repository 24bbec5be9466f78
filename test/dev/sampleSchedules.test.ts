import { addSampleSchedules } from '../../dev/sampleData/sampleSchedules';
import { listSubscriptions } from '../../src/database/subscriptionRepository';
import { getSubscriptionStatus, SUBSCRIPTION_STATUSES } from '../../src/domain/subscription';
import { createTestContext } from '../helpers/testContext';

test.each(['2026-05-18', '2027-01-01', '2027-03-01', '2027-03-31', '2028-02-29'])(
  'addSampleSchedules adds a subscription in every status when today is %s',
  async (today) => {
    const context = await createTestContext({ now: `${today}T09:30` });

    await addSampleSchedules(context);

    const subscriptions = await listSubscriptions(context.database);
    const statuses = subscriptions.map((subscription) =>
      getSubscriptionStatus(subscription, today),
    );
    expect(new Set(statuses)).toEqual(new Set(SUBSCRIPTION_STATUSES));
  },
);

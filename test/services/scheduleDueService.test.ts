import { listNextDues } from '../../src/services/nextDueService';
import { setRecurringRuleActive } from '../../src/services/recurringService';
import { listRecurringDues, listSubscriptionDues } from '../../src/services/scheduleDueService';
import { setSubscriptionActive } from '../../src/services/subscriptionService';
import { saveTestLoan } from '../helpers/loanFixtures';
import { saveTestRule, saveTestSubscription } from '../helpers/scheduleFixtures';
import { createTestContext } from '../helpers/testContext';

const QUERY = { endDate: '2026-06-30' };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('listSubscriptionDues', () => {
  test('lists every unpaid occurrence, overdue ones included', async () => {
    await saveTestSubscription(context, { nextDueDate: '2026-04-30' });

    const dues = await listSubscriptionDues(context.database, QUERY);

    expect(dues.map(({ date }) => date)).toEqual(['2026-04-30', '2026-05-30', '2026-06-30']);
  });

  test('omits a paused subscription', async () => {
    const { id } = await saveTestSubscription(context);
    await setSubscriptionActive(context, { id, isActive: false });

    expect(await listSubscriptionDues(context.database, QUERY)).toEqual([]);
  });
});

describe('listRecurringDues', () => {
  test('omits income', async () => {
    await saveTestRule(context, { type: 'income' });

    expect(await listRecurringDues(context.database, QUERY)).toEqual([]);
  });

  test('omits an inactive rule', async () => {
    const { id } = await saveTestRule(context);
    await setRecurringRuleActive(context, { id, isActive: false });

    expect(await listRecurringDues(context.database, QUERY)).toEqual([]);
  });

  test("stops at the rule's endDate", async () => {
    await saveTestRule(context, { frequency: 'weekly', endDate: '2026-06-08' });

    const dues = await listRecurringDues(context.database, QUERY);

    expect(dues.map(({ date }) => date)).toEqual(['2026-06-01', '2026-06-08']);
  });

  test('names a rule without a note after its category', async () => {
    await saveTestRule(context, { note: '' });

    expect(await listRecurringDues(context.database, QUERY)).toMatchObject([{ name: 'Housing' }]);
  });
});

test('listNextDues merges three subscriptions and loans, overdue first', async () => {
  await saveTestSubscription(context, { name: 'Music', cycle: 'weekly' });
  await saveTestSubscription(context, { name: 'Cloud', nextDueDate: '2026-06-09' });
  await saveTestSubscription(context, { name: 'Gym', nextDueDate: '2026-05-17' });
  await saveTestRule(context, { nextRunDate: '2026-05-19' });
  await saveTestLoan(context);

  const dues = await listNextDues(context.database);

  expect(dues.map(({ name }) => name)).toEqual(['Gym', 'Music', 'Car loan']);
});

import { deleteSubscription, findSubscription } from '../../src/database/subscriptionRepository';
import {
  loadSubscriptionDetail,
  markSubscriptionPaid,
  saveSubscription,
  setSubscriptionActive,
  undoSubscriptionPayment,
} from '../../src/services/subscriptionService';
import {
  buildSubscriptionInput,
  listAllTransactions,
  saveTestSubscription,
} from '../helpers/scheduleFixtures';
import { createTestContext, failWrites, TODAY } from '../helpers/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function payNextDue({ id, nextDueDate, amount }, overrides = {}) {
  const payment = {
    subscriptionId: id,
    dueDate: nextDueDate,
    paidDate: TODAY,
    expenseAmount: amount,
  };
  return markSubscriptionPaid(context, { ...payment, ...overrides });
}

const reloadSubscription = ({ id }) => findSubscription(context.database, id);

async function createClampedSubscription() {
  const subscription = await saveTestSubscription(context, { nextDueDate: '2027-01-31' });
  await payNextDue(subscription);
  return reloadSubscription(subscription);
}

async function editSubscription({ id, nextDueDate }, overrides) {
  return saveSubscription(context, {
    id,
    input: buildSubscriptionInput({ nextDueDate, ...overrides }),
  });
}

describe('saveSubscription', () => {
  test('trims the name', async () => {
    const subscription = await saveTestSubscription(context, { name: '  Music ' });

    expect((await reloadSubscription(subscription)).name).toBe('Music');
  });

  test.each([
    [{ name: ' ' }, 'validation.nameRequired'],
    [{ amount: 0 }, 'validation.amountNotPositive'],
    [{ nextDueDate: '2024-02-30' }, 'validation.dateInvalid'],
    [{ reminderDays: 15 }, 'subscriptions.errors.reminderDays'],
  ])('rejects %j', async (overrides, messageKey) => {
    await expect(saveTestSubscription(context, overrides)).rejects.toMatchObject({ messageKey });
  });

  test('keeps the anchor when the due date is unchanged', async () => {
    const edited = await editSubscription(await createClampedSubscription(), { amount: 1299 });

    expect((await payNextDue(edited)).nextDueDate).toBe('2027-03-31');
  });

  test('resets the anchor when the due date is edited', async () => {
    const edited = await editSubscription(await createClampedSubscription(), {
      nextDueDate: '2027-02-10',
    });

    expect((await payNextDue(edited)).nextDueDate).toBe('2027-03-10');
  });

  test('resets the anchor when the cycle is edited', async () => {
    const edited = await editSubscription(await createClampedSubscription(), { cycle: 'yearly' });

    expect((await payNextDue(edited)).nextDueDate).toBe('2028-02-28');
  });
});

describe('markSubscriptionPaid', () => {
  test('advances one cycle however overdue the subscription is', async () => {
    const subscription = await saveTestSubscription(context, { nextDueDate: '2026-02-10' });

    await payNextDue(subscription);

    expect(await reloadSubscription(subscription)).toMatchObject({
      nextDueDate: '2026-03-10',
      lastPaidDate: '2026-05-18',
    });
  });

  test('creates a linked expense dated on the day of payment', async () => {
    const subscription = await saveTestSubscription(context);

    await payNextDue(subscription);

    expect(await listAllTransactions(context)).toMatchObject([
      {
        type: 'expense',
        amount: 1099,
        date: '2026-05-18',
        note: 'Music',
        categoryId: 'subscriptions',
        paymentMethodId: 'card',
        subscriptionId: subscription.id,
      },
    ]);
  });

  test('creates no expense when expenseAmount is null', async () => {
    await payNextDue(await saveTestSubscription(context), { expenseAmount: null });

    expect(await listAllTransactions(context)).toEqual([]);
  });

  test('records one payment for two requests with the same dueDate', async () => {
    const subscription = await saveTestSubscription(context);

    await Promise.allSettled([payNextDue(subscription), payNextDue(subscription)]);

    expect(await listAllTransactions(context)).toHaveLength(1);
  });

  test('rejects a future paidDate', async () => {
    const subscription = await saveTestSubscription(context);

    await expect(payNextDue(subscription, { paidDate: '2026-05-19' })).rejects.toMatchObject({
      messageKey: 'subscriptions.errors.paidInFuture',
    });
  });

  test('leaves the due date unchanged when the expense cannot be written', async () => {
    const subscription = await saveTestSubscription(context);
    await failWrites(context, 'transactions');

    await expect(payNextDue(subscription)).rejects.toMatchObject({
      messageKey: 'errors.storageFull',
    });

    expect(await reloadSubscription(subscription)).toEqual(subscription);
  });
});

describe('undoSubscriptionPayment', () => {
  test('restores the subscription and removes the expense', async () => {
    const subscription = await saveTestSubscription(context);

    await undoSubscriptionPayment(context, await payNextDue(subscription));

    expect(await reloadSubscription(subscription)).toEqual(subscription);
    expect(await listAllTransactions(context)).toEqual([]);
  });

  test('rejects a payment that a later one has followed', async () => {
    const subscription = await saveTestSubscription(context);
    const firstPayment = await payNextDue(subscription);
    await payNextDue(await reloadSubscription(subscription));

    await expect(undoSubscriptionPayment(context, firstPayment)).rejects.toMatchObject({
      messageKey: 'subscriptions.errors.dueDateChanged',
    });
  });
});

test('setSubscriptionActive skips the due dates that passed during the pause', async () => {
  const { id } = await saveTestSubscription(context);
  await setSubscriptionActive(context, { id, isActive: false });
  context.clock.setNow('2026-09-01T10:00');

  const resumed = await setSubscriptionActive(context, { id, isActive: true });

  expect(resumed.nextDueDate).toBe('2026-09-20');
});

test('deleteSubscription keeps its transactions', async () => {
  const subscription = await saveTestSubscription(context);
  await payNextDue(subscription);

  await deleteSubscription(context.database, subscription.id);

  expect(await listAllTransactions(context)).toMatchObject([
    { amount: 1099, subscriptionId: null },
  ]);
});

test('loadSubscriptionDetail totals the linked payments', async () => {
  const subscription = await saveTestSubscription(context);
  await payNextDue(subscription, { paidDate: '2026-04-20' });
  await payNextDue(await reloadSubscription(subscription), { expenseAmount: 1299 });

  const { paymentTotals } = await loadSubscriptionDetail(context.database, subscription.id);

  expect(paymentTotals).toEqual({ paymentCount: 2, amount: 2398, firstDate: '2026-04-20' });
});

test('markSubscriptionPaid keeps lastPaidDate when paidDate precedes it', async () => {
  const subscription = await saveTestSubscription(context, { nextDueDate: '2026-03-20' });
  const { nextDueDate } = await payNextDue(subscription);

  await payNextDue({ ...subscription, nextDueDate }, { paidDate: '2026-04-20' });

  expect(await findSubscription(context.database, subscription.id)).toMatchObject({
    lastPaidDate: TODAY,
  });
});

import { calculateSubscriptionCost, getSubscriptionStatus } from '../../src/domain/subscription';
import { buildSubscriptionInput } from '../helpers/scheduleFixtures';

function buildSubscription(overrides) {
  return { ...buildSubscriptionInput(), lastPaidDate: null, isActive: true, ...overrides };
}

describe('getSubscriptionStatus on 2026-05-18', () => {
  test.each([
    ['inactive', 'paused and past due', { isActive: false, nextDueDate: '2026-05-01' }],
    ['overdue', 'due yesterday', { nextDueDate: '2026-05-17', lastPaidDate: '2026-04-17' }],
    ['upcoming', 'due today with no reminder days', { nextDueDate: '2026-05-18', reminderDays: 0 }],
    [
      'upcoming',
      'due in exactly reminderDays',
      { nextDueDate: '2026-05-21', lastPaidDate: '2026-04-21' },
    ],
    [
      'paid',
      'due after reminderDays and paid',
      { nextDueDate: '2026-05-22', lastPaidDate: '2026-04-22' },
    ],
    ['scheduled', 'never paid', { nextDueDate: '2026-05-22' }],
    [
      'scheduled',
      'last paid before a long pause',
      { nextDueDate: '2026-06-01', lastPaidDate: '2025-11-01' },
    ],
  ])("returns '%s' when %s", (expectedStatus, _condition, overrides) => {
    expect(getSubscriptionStatus(buildSubscription(overrides), '2026-05-18')).toBe(expectedStatus);
  });
});

describe('calculateSubscriptionCost', () => {
  test.each([
    ['weekly', 1200, 5200, 62_400],
    ['monthly', 1099, 1099, 13_188],
    ['quarterly', 3000, 1000, 12_000],
    ['yearly', 12_000, 1000, 12_000],
  ])('converts a %s amount of %i to %i a month and %i a year', (cycle, amount, monthly, yearly) => {
    expect(calculateSubscriptionCost([buildSubscription({ cycle, amount })])).toEqual({
      monthly,
      yearly,
    });
  });

  test('rounds the total once', () => {
    const subscription = buildSubscription({ cycle: 'quarterly', amount: 100 });
    expect(calculateSubscriptionCost([subscription, subscription, subscription]).monthly).toBe(100);
  });

  test('excludes inactive subscriptions', () => {
    expect(calculateSubscriptionCost([buildSubscription({ isActive: false })]).monthly).toBe(0);
  });
});

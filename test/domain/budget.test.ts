import fc from 'fast-check';

import {
  calculateBudgetProgress,
  getBudgetStatus,
  listCategoryProgress,
} from '../../src/domain/budget';
import {
  calculateElapsedRatio,
  calculateSafeToSpend,
  countRemainingDays,
  listPacePoints,
} from '../../src/domain/budgetPace';

describe('budget bands', () => {
  test.each([
    [0, 'within'],
    [7999, 'within'],
    [8000, 'warning'],
    [10000, 'warning'],
    [10001, 'exceeded'],
  ])('getBudgetStatus returns the band of %i spent of 10000: %s', (spent, expectedStatus) => {
    expect(getBudgetStatus(spent, 10000)).toBe(expectedStatus);
  });

  test('getBudgetStatus is exact one minor unit below 80% of the largest limit', () => {
    expect(getBudgetStatus(799_999_999_999, 1_000_000_000_000)).toBe('within');
  });

  test.each([
    [7999, 79],
    [8000, 80],
    [10000, 100],
    [10001, 101],
    [11050, 110],
  ])('%i spent of 10000 displays as %i percent', (spent, expectedPercent) => {
    expect(calculateBudgetProgress(spent, 10000).percent).toBe(expectedPercent);
  });

  test('the displayed percentage always lies in the band of the status', () => {
    const limits = fc.integer({ min: 1, max: 1_000_000_000_000 });
    const offsets = fc.integer({ min: -2, max: 2 });
    fc.assert(
      fc.property(limits, fc.constantFrom(0.8, 1), offsets, (limit, edgeRatio, offset) => {
        const spent = Math.max(0, Math.round(limit * edgeRatio) + offset);
        const { percent, status } = calculateBudgetProgress(spent, limit);
        expect(getBudgetStatus(percent, 100)).toBe(status);
      }),
      { seed: 1 },
    );
  });

  test('remaining is negative past the limit', () => {
    expect(calculateBudgetProgress(11000, 10000).remaining).toBe(-1000);
  });

  test('listCategoryProgress orders limits by the share used', () => {
    const limits = [
      { categoryId: 'fun', limit: 100 },
      { categoryId: 'housing', limit: 9000 },
      { categoryId: 'food', limit: 200 },
    ];
    const totals = [
      { id: 'housing', amount: 4500 },
      { id: 'food', amount: 300 },
    ];

    const categoryIds = listCategoryProgress(limits, totals).map(({ categoryId }) => categoryId);

    expect(categoryIds).toEqual(['food', 'housing', 'fun']);
  });
});

describe('budget pace', () => {
  test('remaining 700.00 with dues of 140.00 over 14 days is 40.00 a day', () => {
    expect(calculateSafeToSpend(70000, 14000, 14)).toBe(4000);
  });

  test('calculateSafeToSpend rounds down', () => {
    expect(calculateSafeToSpend(2000, 0, 3)).toBe(666);
  });

  test('calculateSafeToSpend returns 0 when dues exceed the remaining budget', () => {
    expect(calculateSafeToSpend(1000, 5000, 14)).toBe(0);
  });

  test.each([
    ['2026-05-18', 14],
    ['2028-02-29', 1],
  ])('countRemainingDays includes today on %s', (today, expectedCount) => {
    expect(countRemainingDays(today)).toBe(expectedCount);
  });

  test.each([
    ['2026-03', 1],
    ['2026-04', 0.5],
    ['2026-05', 0],
  ])('calculateElapsedRatio of %s on 15 April is %d', (month, expectedRatio) => {
    expect(calculateElapsedRatio(month, '2026-04-15')).toBe(expectedRatio);
  });

  test('listPacePoints accumulates spending across days without transactions', () => {
    const points = listPacePoints('2026-04', 30000, [
      { date: '2026-04-01', income: 9000, expense: 500 },
      { date: '2026-04-03', income: 0, expense: 250 },
    ]);

    expect(points.slice(0, 3).map(({ spent }) => spent)).toEqual([500, 500, 750]);
  });

  test('the plan reaches exactly the limit on the last day', () => {
    expect(listPacePoints('2026-05', 10000, []).at(-1)).toEqual({
      date: '2026-05-31',
      spent: 0,
      planned: 10000,
    });
  });
});

import { listMonthlyBalances } from '../../src/domain/contribution';
import { calculateEmergencyFundProgress, findTargetMonth } from '../../src/domain/emergencyFund';
import { calculateCombinedProgress, calculateMonthlyAmountNeeded } from '../../src/domain/goal';
import { buildFund, buildGoalInput } from '../helpers/savings';
import { TODAY } from '../helpers/testContext';

describe('emergency fund progress', () => {
  const calculateProgress = (overrides) => calculateEmergencyFundProgress(buildFund(overrides));

  test.each([
    [0, 0, 'low'],
    [149999, 24, 'low'],
    [150000, 25, 'building'],
    [599999, 99, 'building'],
    [600000, 100, 'secure'],
    [900000, 100, 'secure'],
  ])('%i saved of 600000 is %i percent and %s', (currentSaved, percent, status) => {
    expect(calculateProgress({ currentSaved })).toMatchObject({ percent, status });
  });

  test.each([
    [{ plannedMonthly: 50000 }, 9],
    [{ plannedMonthly: 49999 }, 10],
    [{ plannedMonthly: 0 }, null],
    [{ plannedMonthly: 0, currentSaved: 600000 }, 0],
  ])('monthsToTarget with %j is %s', (overrides, expectedMonthCount) => {
    expect(calculateProgress(overrides).monthsToTarget).toBe(expectedMonthCount);
  });

  test('coveredMonths rounds down to one decimal', () => {
    expect(calculateProgress({ currentSaved: 599999 }).coveredMonths).toBe(5.9);
  });

  test('a target above the largest amount stays exact', () => {
    const fund = { essentialMonthly: 1e12, coverageMonths: 24, currentSaved: 1, plannedMonthly: 1 };

    expect(calculateProgress(fund)).toMatchObject({
      target: 24_000_000_000_000,
      monthsToTarget: 23_999_999_999_999,
    });
  });

  test.each([
    [9, '2027-02'],
    [23_999_999_999_999, null],
  ])('findTargetMonth of %i months is %s', (monthCount, expectedMonth) => {
    expect(findTargetMonth(monthCount, TODAY)).toBe(expectedMonth);
  });
});

describe('goal progress', () => {
  test.each([
    ['2026-11-18', 10000],
    ['2026-11-17', 12000],
    ['2026-12-18', 8572],
    ['2026-05-18', 60000],
    ['2026-05-17', null],
    [null, null],
  ])('60000 to save by %s needs %s a month', (deadline, expectedAmount) => {
    expect(calculateMonthlyAmountNeeded(buildGoalInput({ deadline }), TODAY)).toBe(expectedAmount);
  });

  test('a reached goal needs no monthly amount', () => {
    const goal = buildGoalInput({ saved: 100000, deadline: '2026-11-18' });

    expect(calculateMonthlyAmountNeeded(goal, TODAY)).toBeNull();
  });

  test('savings above one target do not count toward another', () => {
    const goals = [buildGoalInput({ saved: 300000 }), buildGoalInput({ saved: 0 })];

    expect(calculateCombinedProgress(goals).percent).toBe(50);
  });
});

describe('listMonthlyBalances', () => {
  test('carries the balance through a month without contributions', () => {
    const contributions = [
      { date: '2026-05-02', amount: -200 },
      { date: '2026-03-31', amount: 500 },
    ];

    expect(listMonthlyBalances(300, contributions, TODAY)).toEqual([500, 500, 300]);
  });

  test('is never negative after the contribution behind a withdrawal is deleted', () => {
    const contributions = [
      { date: '2026-05-02', amount: 100 },
      { date: '2026-04-10', amount: -100 },
    ];

    expect(listMonthlyBalances(0, contributions, TODAY)).toEqual([0, 0]);
  });

  test('lists at most six months', () => {
    expect(listMonthlyBalances(5, [{ date: '2020-01-01', amount: 5 }], TODAY)).toHaveLength(6);
  });
});

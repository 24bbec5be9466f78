import { RECORD_COLORS } from '../../src/domain/category';
import { addDaysToDate, addMonthsToDate, toInstant } from '../../src/domain/dates';
import { addFundContribution, saveEmergencyFund } from '../../src/services/emergencyFundService';
import { addGoalContribution, saveGoal } from '../../src/services/goalService';
import { getToday, type RecordContext } from '../../src/services/serviceContext';

// Amounts are monthly contributions, oldest first, that end in the last few days.
const FUND_AMOUNTS = [360_000, 30_000, 30_000, -42_000, 45_000, 30_000, 35_000, 30_000];

const GOALS = [
  {
    goal: {
      name: 'Japan in spring',
      icon: 'airplane-outline',
      color: RECORD_COLORS.sky,
      target: 380_000,
    },
    monthsToDeadline: 10,
    amounts: [60_000, 25_000, 25_000, 40_000, -12_000, 25_000, 30_000, 25_000],
  },
  {
    goal: {
      name: 'New laptop',
      icon: 'laptop-outline',
      color: RECORD_COLORS.amber,
      target: 140_000,
    },
    monthsToDeadline: 3,
    amounts: [40_000, 25_000, 20_000, 27_000],
  },
  {
    goal: {
      name: 'House deposit',
      icon: 'home-outline',
      color: RECORD_COLORS.pink,
      target: 2_500_000,
    },
    monthsToDeadline: null,
    amounts: [420_000, 20_000, 20_000, 35_000, 20_000, 20_000],
  },
  {
    goal: {
      name: 'Gravel bike',
      icon: 'bicycle-outline',
      color: RECORD_COLORS.violet,
      target: 120_000,
    },
    monthsToDeadline: null,
    amounts: [30_000, 15_000, 20_000, 25_000, 30_000],
  },
];

/** Runs `contribute` for each of `amounts`, with the clock set to that contribution's month. */
async function addMonthlyHistory(
  context: RecordContext,
  amounts: number[],
  contribute: (datedContext: RecordContext, amount: number) => Promise<unknown>,
): Promise<void> {
  const lastDate = addDaysToDate(getToday(context.clock), -6);
  for (const [index, amount] of amounts.entries()) {
    const date = addMonthsToDate(lastDate, index + 1 - amounts.length);
    await contribute({ ...context, clock: { getNow: () => toInstant(date) } }, amount);
  }
}

export async function addSampleSavings(context: RecordContext): Promise<void> {
  await saveEmergencyFund(context, {
    essentialMonthly: 150_000,
    coverageMonths: 6,
    currentSaved: 0,
    plannedMonthly: 30_000,
  });
  await addMonthlyHistory(context, FUND_AMOUNTS, addFundContribution);

  const today = getToday(context.clock);
  for (const { goal, monthsToDeadline, amounts } of GOALS) {
    const deadline = monthsToDeadline === null ? null : addMonthsToDate(today, monthsToDeadline);
    const goalId = await saveGoal(context, { input: { ...goal, saved: 0, deadline } });
    await addMonthlyHistory(context, amounts, (datedContext, amount) =>
      addGoalContribution(datedContext, { goalId, amount }),
    );
  }
}

import {
  findEmergencyFund,
  listFundContributions,
} from '../../src/database/emergencyFundRepository';
import {
  deleteGoal,
  findGoal,
  listGoalContributions,
  listGoals,
} from '../../src/database/goalRepository';
import { findFirstTransactionDate } from '../../src/database/totalsRepository';
import {
  addFundContribution,
  deleteEmergencyFund,
  deleteFundContribution,
  saveEmergencyFund,
} from '../../src/services/emergencyFundService';
import {
  addGoalContribution,
  deleteGoalContribution,
  saveGoal,
} from '../../src/services/goalService';
import { buildFund, buildGoalInput, saveTestGoal } from '../helpers/savings';
import { createTestContext, failWrites } from '../helpers/testContext';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('emergency fund', () => {
  const getSaved = async () => (await findEmergencyFund(context.database)).currentSaved;
  const listAmounts = async () =>
    (await listFundContributions(context.database)).map(({ amount }) => amount);

  beforeEach(() => saveEmergencyFund(context, buildFund()));

  test.each([
    [{ essentialMonthly: 0 }, 'validation.amountNotPositive'],
    [{ coverageMonths: 0 }, 'emergencyFund.form.coverageInvalid'],
    [{ coverageMonths: 25 }, 'emergencyFund.form.coverageInvalid'],
    [{ plannedMonthly: -1 }, 'validation.amountNotPositive'],
  ])('%j is refused', async (overrides, messageKey) => {
    await expect(saveEmergencyFund(context, buildFund(overrides))).rejects.toMatchObject({
      messageKey,
    });
  });

  test('an edit of the saved amount appears in the history as the difference', async () => {
    await saveEmergencyFund(context, buildFund({ currentSaved: 100000 }));

    expect(await listAmounts()).toEqual([-50000, 150000]);
  });

  test('a contribution creates no transaction', async () => {
    await addFundContribution(context, 5000);

    expect(await findFirstTransactionDate(context.database)).toBeNull();
  });

  test('a withdrawal can bring the saved amount to 0', async () => {
    await addFundContribution(context, -150000);

    expect(await getSaved()).toBe(0);
  });

  test.each([
    [-150001, 'savings.exceedsSaved'],
    [0, 'validation.amountNotPositive'],
    [1_000_000_000_000, 'savings.totalTooLarge'],
  ])('a contribution of %i is refused', async (amount, messageKey) => {
    await expect(addFundContribution(context, amount)).rejects.toMatchObject({ messageKey });
  });

  test('a failed contribution leaves no history entry', async () => {
    await failWrites(context, 'emergency_funds');

    await expect(addFundContribution(context, 5000)).rejects.toThrow();

    expect(await listAmounts()).toEqual([150000]);
  });

  test('deleting a contribution twice reverses it once', async () => {
    const { id } = await addFundContribution(context, 5000);
    await deleteFundContribution(context, id);

    await expect(deleteFundContribution(context, id)).rejects.toThrow();

    expect(await getSaved()).toBe(150000);
  });

  test('a contribution that has been withdrawn cannot be deleted', async () => {
    const { id } = await addFundContribution(context, 5000);
    await addFundContribution(context, -155000);

    await expect(deleteFundContribution(context, id)).rejects.toMatchObject({
      messageKey: 'savings.alreadyWithdrawn',
    });
  });

  test('deleting the fund deletes its history', async () => {
    await deleteEmergencyFund(context);

    expect(await listAmounts()).toEqual([]);
  });
});

describe('goals', () => {
  let goalId;
  const getAchievedAt = async () => (await findGoal(context.database, goalId)).achievedAt;
  const contribute = (amount) => addGoalContribution(context, { goalId, amount });
  const editGoal = (overrides) =>
    saveGoal(context, { id: goalId, input: buildGoalInput(overrides) });

  beforeEach(async () => {
    goalId = await saveTestGoal(context, { deadline: '2026-06-01' });
  });

  test.each([
    [{ name: '  ' }, 'validation.nameRequired'],
    [{ target: 0 }, 'validation.amountNotPositive'],
    [{ deadline: '2026-05-17' }, 'goals.form.deadlineInPast'],
    [{ deadline: '2027-02-30' }, 'validation.dateInvalid'],
  ])('%j is refused', async (overrides, messageKey) => {
    await expect(saveTestGoal(context, overrides)).rejects.toMatchObject({ messageKey });
  });

  test('the name is trimmed', async () => {
    await editGoal({ name: ' Piano ' });

    expect((await findGoal(context.database, goalId)).name).toBe('Piano');
  });

  test('a goal stays editable after its deadline has passed', async () => {
    context.clock.setNow('2026-07-01T09:00');

    await expect(editGoal({ deadline: '2026-06-01' })).resolves.toBe(goalId);
  });

  test('an edit keeps the history', async () => {
    await editGoal({ name: 'Piano' });

    expect(await listGoalContributions(context.database, goalId)).toMatchObject([
      { amount: 40000 },
    ]);
  });

  test('achievedAt is set when saved equals the target', async () => {
    context.clock.setNow('2026-05-20T10:00:00Z');

    await contribute(60000);

    expect(await getAchievedAt()).toBe('2026-05-20T10:00:00.000Z');
  });

  test('a further contribution keeps achievedAt', async () => {
    context.clock.setNow('2026-05-20T10:00:00Z');
    await contribute(60000);
    context.clock.setNow('2026-05-25T10:00:00Z');

    await contribute(1);

    expect(await getAchievedAt()).toBe('2026-05-20T10:00:00.000Z');
  });

  test('a withdrawal below the target clears achievedAt', async () => {
    await contribute(60000);

    await contribute(-1);

    expect(await getAchievedAt()).toBeNull();
  });

  test('a raised target clears achievedAt', async () => {
    await contribute(60000);

    await editGoal({ saved: 100000, target: 100001 });

    expect(await getAchievedAt()).toBeNull();
  });

  test('deleting the achieving contribution clears achievedAt', async () => {
    const { id } = await contribute(60000);

    await deleteGoalContribution(context, id);

    expect(await getAchievedAt()).toBeNull();
  });

  test('a withdrawal above the saved amount is refused', async () => {
    await expect(contribute(-40001)).rejects.toMatchObject({
      messageKey: 'savings.exceedsSaved',
    });
  });

  test('listGoals orders by deadline, with achieved goals last', async () => {
    await saveTestGoal(context, { name: 'Achieved', saved: 100000, deadline: '2026-05-19' });
    await saveTestGoal(context, { name: 'Undated' });
    await saveTestGoal(context, { name: 'Soonest', deadline: '2026-05-20' });

    const names = (await listGoals(context.database)).map(({ name }) => name);

    expect(names).toEqual(['Soonest', 'Bike', 'Undated', 'Achieved']);
  });

  test('deleting a goal deletes its history', async () => {
    await deleteGoal(context.database, goalId);

    expect(await listGoalContributions(context.database, goalId)).toEqual([]);
  });
});

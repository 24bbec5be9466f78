import type { SqlExecutor } from '../database/database';
import {
  deleteGoalContributionRow,
  findGoal,
  insertGoalContribution,
  listGoalContributions,
  upsertGoal,
} from '../database/goalRepository';
import { validateContribution, type Contribution } from '../domain/contribution';
import { applyAchievement, assertValidGoal, type Goal, type GoalInput } from '../domain/goal';
import { assertValid, requireRecord } from '../domain/validation';
import { createContribution, reverseContribution } from './contributionService';
import { getToday, type RecordContext } from './serviceContext';

export interface GoalDetail {
  goal: Goal;
  contributions: Contribution[];
}

async function requireGoal(executor: SqlExecutor, id: string): Promise<Goal> {
  return requireRecord(await findGoal(executor, id), 'goal', id);
}

/** Every write goes through here, so that `achievedAt` always matches the amounts. */
function writeGoal({ clock }: RecordContext, executor: SqlExecutor, goal: Goal): Promise<void> {
  return upsertGoal(executor, applyAchievement(goal, clock.getNow().toISOString()));
}

export async function loadGoalDetail(executor: SqlExecutor, id: string): Promise<GoalDetail> {
  return {
    goal: await requireGoal(executor, id),
    contributions: await listGoalContributions(executor, id),
  };
}

/**
 * Updates the goal `id`, or creates one without it, and resolves with the goal's id. A change of
 * `saved` is recorded as a contribution, so that the history adds up to it.
 */
export function saveGoal(
  context: RecordContext,
  { id, input }: { id?: string; input: GoalInput },
): Promise<string> {
  return context.database.runInTransaction(async (executor) => {
    const storedGoal = id === undefined ? null : await requireGoal(executor, id);
    assertValidGoal(input, storedGoal, getToday(context.clock));
    const goalId = id ?? context.crypto.generateId();
    await writeGoal(context, executor, {
      ...input,
      id: goalId,
      name: input.name.trim(),
      achievedAt: storedGoal?.achievedAt ?? null,
    });
    const savedChange = input.saved - (storedGoal?.saved ?? 0);
    if (savedChange !== 0) {
      await insertGoalContribution(executor, goalId, createContribution(context, savedChange));
    }
    return goalId;
  });
}

/** A negative `amount` is a withdrawal. */
export function addGoalContribution(
  context: RecordContext,
  { goalId, amount }: { goalId: string; amount: number },
): Promise<Contribution> {
  return context.database.runInTransaction(async (executor) => {
    const goal = await requireGoal(executor, goalId);
    assertValid('amount', validateContribution(goal.saved, amount));
    const contribution = createContribution(context, amount);
    await insertGoalContribution(executor, goalId, contribution);
    await writeGoal(context, executor, { ...goal, saved: goal.saved + amount });
    return contribution;
  });
}

export function deleteGoalContribution(context: RecordContext, id: string): Promise<void> {
  return context.database.runInTransaction(async (executor) => {
    const deletedRow = await deleteGoalContributionRow(executor, id);
    const { goalId, amount } = requireRecord(deletedRow, 'contribution', id);
    const goal = await requireGoal(executor, goalId);
    await writeGoal(context, executor, { ...goal, saved: reverseContribution(goal.saved, amount) });
  });
}

import type { SqlExecutor } from '../database/database';
import {
  findRecurringRule,
  listRecurringRules,
  upsertRecurringRule,
} from '../database/recurringRuleRepository';
import type { ErrorDescriptor } from '../domain/appError';
import {
  applyRuleInput,
  assertValidRule,
  countPendingDates,
  getRuleSchedule,
  listPendingDates,
  MAX_OCCURRENCES_PER_RUN,
  skipPastRuns,
  type RecurringRule,
  type RecurringRuleInput,
} from '../domain/recurringRule';
import { getOccurrenceAfter } from '../domain/schedule';
import { requireRecord } from '../domain/validation';
import { reportFailure } from './reportFailure';
import { getToday, type RecordContext, type ServiceContext } from './serviceContext';
import { addTransactions } from './transactionService';

export interface RuleRun {
  /** The rule after the run. */
  rule: RecurringRule;
  addedCount: number;
  /** The occurrences up to today that the cap left for a later run. */
  remainingCount: number;
}

export interface RuleFailure {
  ruleId: string;
  error: ErrorDescriptor;
}

export interface ProcessingResult {
  /** Only the runs that added a transaction. */
  runs: RuleRun[];
  failures: RuleFailure[];
}

export interface SaveRuleRequest {
  /** Absent for a new rule. */
  id?: string;
  input: RecurringRuleInput;
  /** False skips the occurrences before today. */
  shouldBackfill: boolean;
}

async function requireRule(executor: SqlExecutor, id: string): Promise<RecurringRule> {
  return requireRecord(await findRecurringRule(executor, id), 'recurring rule', id);
}

/**
 * Stores `rule` advanced past its pending occurrences, and adds their transactions. `executor` must
 * belong to an open database transaction, so that both changes commit or neither does.
 */
async function runRule(
  context: RecordContext,
  executor: SqlExecutor,
  rule: RecurringRule,
): Promise<RuleRun> {
  const today = getToday(context.clock);
  const dates = listPendingDates(rule, today, MAX_OCCURRENCES_PER_RUN);
  const lastRunDate = dates.at(-1);
  const advancedRule = lastRunDate
    ? { ...rule, lastRunDate, nextRunDate: getOccurrenceAfter(getRuleSchedule(rule), lastRunDate) }
    : rule;
  await upsertRecurringRule(executor, advancedRule);

  const { id: recurringId, type, amount, categoryId, paymentMethodId, note } = rule;
  const template = { recurringId, type, amount, categoryId, paymentMethodId, note };
  await addTransactions(
    context,
    executor,
    dates.map((date) => ({ ...template, date })),
  );
  return {
    rule: advancedRule,
    addedCount: dates.length,
    remainingCount: countPendingDates(advancedRule, today),
  };
}

/** Creates or updates a rule, then runs it. */
export function saveRecurringRule(
  context: RecordContext,
  { id, input, shouldBackfill }: SaveRuleRequest,
): Promise<RuleRun> {
  return context.database.runInTransaction(async (executor) => {
    const today = getToday(context.clock);
    const stored = id === undefined ? null : await requireRule(executor, id);
    assertValidRule(input, stored, today);
    const rule = { ...applyRuleInput(stored, input), id: id ?? context.crypto.generateId() };
    return runRule(context, executor, shouldBackfill ? rule : skipPastRuns(rule, today));
  });
}

/** Reactivating skips the paused period and adds today's occurrence, if there is one. */
export function setRecurringRuleActive(
  context: RecordContext,
  { id, isActive }: { id: string; isActive: boolean },
): Promise<RuleRun> {
  return context.database.runInTransaction(async (executor) => {
    const stored = await requireRule(executor, id);
    const isReactivating = isActive && !stored.isActive;
    const rule = isReactivating ? skipPastRuns(stored, getToday(context.clock)) : stored;
    return runRule(context, executor, { ...rule, isActive });
  });
}

/** Runs each due rule in its own database transaction, so that one failure blocks no other rule. */
export async function processRecurringRules(
  context: RecordContext & Pick<ServiceContext, 'crashReporter'>,
): Promise<ProcessingResult> {
  const today = getToday(context.clock);
  const rules = await listRecurringRules(context.database);
  const result: ProcessingResult = { runs: [], failures: [] };
  for (const { id } of rules.filter((rule) => countPendingDates(rule, today) > 0)) {
    try {
      const run = await context.database.runInTransaction(async (executor) => {
        // Read again inside the transaction: a concurrent run may have advanced or deleted it.
        const rule = await findRecurringRule(executor, id);
        return rule && runRule(context, executor, rule);
      });
      if (run && run.addedCount > 0) result.runs.push(run);
    } catch (error) {
      result.failures.push({ ruleId: id, error: reportFailure(context.crashReporter, error) });
    }
  }
  return result;
}

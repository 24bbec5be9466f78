import { listCategories } from '../database/categoryRepository';
import type { SqlExecutor } from '../database/database';
import { listRecurringRules } from '../database/recurringRuleRepository';
import { listSubscriptions } from '../database/subscriptionRepository';
import type { Due, DueQuery } from '../domain/due';
import { isRuleRunning, listPendingDates } from '../domain/recurringRule';
import { listOccurrences } from '../domain/schedule';
import { getSubscriptionSchedule } from '../domain/subscription';

export async function listSubscriptionDues(
  executor: SqlExecutor,
  { endDate, maxCountPerSource }: DueQuery,
): Promise<Due[]> {
  const subscriptions = (await listSubscriptions(executor)).filter(({ isActive }) => isActive);
  return subscriptions.flatMap((subscription) => {
    const { id, name, amount, categoryId, reminderDays, nextDueDate } = subscription;
    const range = { startDate: nextDueDate, endDate };
    return listOccurrences(getSubscriptionSchedule(subscription), range, maxCountPerSource).map(
      (date): Due => ({
        source: 'subscription',
        sourceId: id,
        name,
        amount,
        date,
        categoryId,
        reminderDays,
      }),
    );
  });
}

/** A rule without a note is named after its category. */
export async function listRecurringDues(
  executor: SqlExecutor,
  { endDate, maxCountPerSource }: DueQuery,
): Promise<Due[]> {
  const rules = (await listRecurringRules(executor)).filter(
    (rule) => rule.type === 'expense' && isRuleRunning(rule),
  );
  const categories = rules.some(({ note }) => note === '') ? await listCategories(executor) : [];
  return rules.flatMap((rule) => {
    const { id, amount, categoryId } = rule;
    const name =
      rule.note || (categories.find((category) => category.id === categoryId)?.name ?? '');
    return listPendingDates(rule, endDate, maxCountPerSource).map((date): Due => ({
      source: 'recurring',
      sourceId: id,
      name,
      amount,
      date,
      categoryId,
      reminderDays: null,
    }));
  });
}

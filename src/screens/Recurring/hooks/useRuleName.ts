import { useLedger } from '../../../components/hooks/useLedger';
import type { RecurringRule } from '../../../domain/recurringRule';

/** Returns a function that names a rule by its note, or by its category when it has none. */
export function useRuleName(): (rule: RecurringRule) => string {
  const { getCategory } = useLedger();
  return ({ note, categoryId }) => note.replace(/\s+/g, ' ') || getCategory(categoryId).name;
}

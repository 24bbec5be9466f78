import { useLedger } from '../../../components/hooks/useLedger';
import { LIMITS } from '../../../domain/limits';
import type { RecurringRule } from '../../../domain/recurringRule';

/** A note can be too long for a dialog title or a snackbar. */
function abbreviateNote(note: string): string {
  const characters = Array.from(note.replace(/\s+/g, ' '));
  const name = characters.slice(0, LIMITS.maxNameLength).join('');
  return characters.length > LIMITS.maxNameLength ? `${name.trimEnd()}…` : name;
}

/** Returns a function that names a rule by its note, or by its category when it has none. */
export function useRuleName(): (rule: RecurringRule) => string {
  const { getCategory } = useLedger();
  return ({ note, categoryId }) => abbreviateNote(note) || getCategory(categoryId).name;
}

import type { SnackbarMessage } from '../../../components/overlays/SnackbarProvider';
import { sumAmounts } from '../../../domain/money';
import { useTranslate } from '../../../i18n/useTranslate';
import type { ProcessingResult, RuleRun } from '../../../services/recurringService';
import { useRuleName } from './useRuleName';

const MAX_NAME_COUNT = 2;

/** Returns a function that describes what was added, or returns false when nothing happened. */
export function useRunNotice(): (result: ProcessingResult) => SnackbarMessage | false {
  const t = useTranslate();
  const getRuleName = useRuleName();

  function describeAdded(runs: RuleRun[]): string {
    const count = sumAmounts(runs, (run) => run.addedCount);
    const names = runs
      .slice(0, MAX_NAME_COUNT)
      .map((run) => getRuleName(run.rule))
      .join(', ');
    if (runs.length === 1) return t('recurring.run.addedFromRule', { name: names, count });
    const unnamedCount = runs.length - MAX_NAME_COUNT;
    return t('recurring.run.addedFromRules', {
      count,
      names:
        unnamedCount > 0 ? t('recurring.run.namesAndMore', { names, count: unnamedCount }) : names,
    });
  }

  return ({ runs, failures }) => {
    const addingRuns = runs.filter((run) => run.addedCount > 0);
    const remainingCount = sumAmounts(runs, (run) => run.remainingCount);
    const sentences = [
      addingRuns.length > 0 && describeAdded(addingRuns),
      remainingCount > 0 && t('recurring.run.remaining', { count: remainingCount }),
      failures.length > 0 && t('recurring.run.failed', { count: failures.length }),
    ].filter(Boolean);
    const isWarning = remainingCount > 0 || failures.length > 0;
    return sentences.length > 0 && { text: sentences.join(' '), isWarning };
  };
}

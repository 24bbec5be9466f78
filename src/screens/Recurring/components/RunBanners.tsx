import { Banner } from '../../../components/Banner';
import { useErrorMessage } from '../../../components/hooks/useErrorMessage';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { sumAmounts } from '../../../domain/money';
import {
  countPendingDates,
  MAX_OCCURRENCES_PER_RUN,
  type RecurringRule,
} from '../../../domain/recurringRule';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useProcessRecurringRulesMutation } from '../../../store/recurringApi';
import { useRuleName } from '../hooks/useRuleName';
import { useRunNotice } from '../hooks/useRunNotice';

/** What the latest run left undone: rules that failed, and occurrences beyond the cap. */
export function RunBanners({ rules }: { rules: RecurringRule[] }) {
  const t = useTranslate();
  const today = useToday();
  const runWrite = useWriteAction();
  const getRuleName = useRuleName();
  const getRunNotice = useRunNotice();
  const getErrorMessage = useErrorMessage();
  const [processRules, { data: result }] = useProcessRecurringRulesMutation();

  const pendingRules = rules
    .map((rule) => ({
      rule,
      pendingCount: countPendingDates(rule, today),
      error: result?.failures.find(({ ruleId }) => ruleId === rule.id)?.error,
    }))
    .filter(({ pendingCount }) => pendingCount > 0);
  const failedRules = pendingRules.filter(({ error }) => error);
  const backlogCount = sumAmounts(pendingRules, ({ pendingCount, error }) =>
    error ? 0 : pendingCount,
  );
  const runAgain = () => runWrite(async () => getRunNotice(await processRules().unwrap()));

  return (
    <>
      {failedRules.map(({ rule, error }) => (
        <Banner
          key={rule.id}
          tone="danger"
          title={t('recurring.run.failureTitle', { name: getRuleName(rule) })}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: runAgain }}
        />
      ))}
      {backlogCount > 0 && (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t('recurring.run.backlogTitle', { count: backlogCount })}
          message={t('recurring.run.backlogMessage', { limit: MAX_OCCURRENCES_PER_RUN })}
          action={{ label: t('common.continue'), onPress: runAgain }}
        />
      )}
    </>
  );
}

import { FormLoader } from '../../components/forms/FormLoader';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetRecurringRuleQuery } from '../../store/recurringApi';
import { RuleForm } from './components/RuleForm';

function StoredRuleForm({ ruleId }: { ruleId: string }) {
  const t = useTranslate();
  const query = useGetRecurringRuleQuery(ruleId, useFocusedQueryOptions());
  // The rule is null only between its deletion and the end of the closing animation.
  return (
    <FormLoader
      title={t('recurring.form.editTitle')}
      query={{ ...query, data: query.data ?? undefined }}
    >
      {(rule) => <RuleForm rule={rule} />}
    </FormLoader>
  );
}

export function RecurringFormScreen({ route }: RootScreenProps<'RecurringForm'>) {
  const { ruleId } = route.params;
  return ruleId === undefined ? <RuleForm rule={null} /> : <StoredRuleForm ruleId={ruleId} />;
}

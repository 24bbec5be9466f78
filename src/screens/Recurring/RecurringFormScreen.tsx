import { Banner } from '../../components/Banner';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetRecurringRuleQuery } from '../../store/recurringApi';
import { RuleForm } from './components/RuleForm';

function StoredRuleForm({ ruleId }: { ruleId: string }) {
  const t = useTranslate();
  const query = useGetRecurringRuleQuery(ruleId, useFocusedQueryOptions());
  if (query.data) return <RuleForm rule={query.data} />;
  return (
    <ScrollScreen title={t('recurring.form.editTitle')} navigationButton="close">
      <QueryContent query={query}>
        {() => <Banner tone="info" message={t('errors.notFound')} />}
      </QueryContent>
    </ScrollScreen>
  );
}

export function RecurringFormScreen({ route }: RootScreenProps<'RecurringForm'>) {
  const { ruleId } = route.params;
  return ruleId === undefined ? <RuleForm rule={null} /> : <StoredRuleForm ruleId={ruleId} />;
}

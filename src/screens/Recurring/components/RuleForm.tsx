import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../../components/Banner';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useConfirmDelete } from '../../../components/hooks/useConfirmDelete';
import {
  applyRuleInput,
  countBackfillDates,
  type RecurringRule,
} from '../../../domain/recurringRule';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import {
  useDeleteRecurringRuleMutation,
  useSaveRecurringRuleMutation,
} from '../../../store/recurringApi';
import { useBackfillQuestion } from '../hooks/useBackfillQuestion';
import { useRuleFormModel, type RuleValues } from '../hooks/useRuleFormModel';
import { useRuleName } from '../hooks/useRuleName';
import { useRunNotice } from '../hooks/useRunNotice';
import { BackfillSheet } from './BackfillSheet';
import { RuleFields } from './RuleFields';

function EditScopeBanner({ recurringId }: { recurringId: string }) {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <Banner
      tone="info"
      message={t('recurring.form.editNote')}
      action={{
        label: t('recurring.form.seeTransactions'),
        onPress: () => navigation.navigate('TransactionSearch', { filter: { recurringId } }),
      }}
    />
  );
}

/** Edits `rule`, or creates one when it is null. */
export function RuleForm({ rule }: { rule: RecurringRule | null }) {
  const t = useTranslate();
  const today = useToday();
  const confirmDelete = useConfirmDelete();
  const getRuleName = useRuleName();
  const getRunNotice = useRunNotice();
  const { toInput, ...formOptions } = useRuleFormModel(rule);
  const { question, isVisible, askBackfill } = useBackfillQuestion();
  const [saveRule] = useSaveRecurringRuleMutation();
  const [deleteRule] = useDeleteRecurringRuleMutation();

  async function saveValues(values: RuleValues) {
    const input = toInput(values);
    const draft = applyRuleInput(rule, input);
    const backfillCount = countBackfillDates(draft, today);
    const answer = backfillCount > 0 ? await askBackfill(draft, backfillCount) : 'backfill';
    if (answer === 'cancel') return false;
    const run = await saveRule({
      id: rule?.id,
      input,
      shouldBackfill: answer === 'backfill',
    }).unwrap();
    return getRunNotice({ runs: [run], failures: [] }) || { text: t('recurring.form.saved') };
  }

  function confirmAndDelete(storedRule: RecurringRule) {
    return confirmDelete({
      title: t('recurring.form.deleteTitle', { name: getRuleName(storedRule) }),
      message: t('recurring.form.deleteMessage'),
      deleteRecord: () => deleteRule(storedRule.id).unwrap(),
      successMessage: { text: t('recurring.form.deleted') },
    });
  }

  return (
    <FormScreen
      {...formOptions}
      title={t(rule ? 'recurring.form.editTitle' : 'recurring.form.newTitle')}
      saveLabel={t('recurring.form.save')}
      onSave={saveValues}
      onDelete={rule ? () => confirmAndDelete(rule) : undefined}
    >
      <RuleFields rule={rule} toInput={toInput} />
      {rule?.lastRunDate && <EditScopeBanner recurringId={rule.id} />}
      {question && <BackfillSheet {...question} isVisible={isVisible} />}
    </FormScreen>
  );
}

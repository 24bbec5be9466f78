import { useFormikContext } from 'formik';
import { object } from 'yup';

import { ColorField, IconField } from '../../components/forms/AppearanceFields';
import { DateField } from '../../components/forms/DateField';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { AmountField, TextField } from '../../components/forms/TextField';
import { useAmountText, useMoney } from '../../components/hooks/useMoney';
import type { IconName } from '../../components/Icon';
import { RECORD_COLORS } from '../../domain/category';
import { createAmountSchema, createTextSchema } from '../../domain/fieldSchemas';
import {
  calculateMonthlyAmountNeeded,
  validateDeadline,
  type Goal,
  type GoalInput,
} from '../../domain/goal';
import { parseAmount } from '../../domain/money';
import { validateName } from '../../domain/validation';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetGoalDetailQuery, useSaveGoalMutation } from '../../store/goalApi';
import { useToday } from '../../store/hooks';

const DEFAULT_ICON = 'flag-outline';
const GOAL_ICONS: IconName[] = [
  DEFAULT_ICON,
  'airplane-outline',
  'home-outline',
  'car-outline',
  'bicycle-outline',
  'laptop-outline',
  'phone-portrait-outline',
  'camera-outline',
  'school-outline',
  'heart-outline',
  'gift-outline',
  'sunny-outline',
  'musical-notes-outline',
  'paw-outline',
  'hammer-outline',
  'leaf-outline',
];

type GoalFormValues = Record<keyof GoalInput, string>;

/** Blank and invalid amounts become 0. */
function parseGoalValues(values: GoalFormValues, decimalCount: number): GoalInput {
  return {
    ...values,
    target: parseAmount(values.target, decimalCount).amount ?? 0,
    saved: parseAmount(values.saved, decimalCount).amount ?? 0,
    deadline: values.deadline || null,
  };
}

function DeadlineField() {
  const t = useTranslate();
  const money = useMoney();
  const today = useToday();
  const { decimalCount } = useAmountText();
  const input = parseGoalValues(useFormikContext<GoalFormValues>().values, decimalCount);
  const monthlyAmount = calculateMonthlyAmountNeeded(input, today);
  return (
    <DateField
      name="deadline"
      label={t('goals.form.deadline')}
      emptyText={t('goals.form.noDeadline')}
      minDate={today}
      hint={
        monthlyAmount === null
          ? t('goals.form.deadlineHint')
          : t('goals.form.monthlyHint', { amount: money.format(monthlyAmount) })
      }
    />
  );
}

function GoalForm({ goal }: { goal?: Goal }) {
  const t = useTranslate();
  const today = useToday();
  const { decimalCount, formatAmountText } = useAmountText();
  const [saveGoal] = useSaveGoalMutation();

  async function saveValues(values: GoalFormValues) {
    await saveGoal({ id: goal?.id, input: parseGoalValues(values, decimalCount) }).unwrap();
    return { text: t('goals.form.done') };
  }

  return (
    <FormScreen
      title={t(goal ? 'goals.editGoal' : 'goals.newGoal')}
      saveLabel={t('goals.form.save')}
      initialValues={{
        name: goal?.name ?? '',
        target: formatAmountText(goal?.target),
        saved: formatAmountText(goal?.saved),
        deadline: goal?.deadline ?? '',
        icon: goal?.icon ?? DEFAULT_ICON,
        color: goal?.color ?? RECORD_COLORS.emerald,
      }}
      validationSchema={object({
        name: createTextSchema(validateName),
        target: createAmountSchema(decimalCount),
        saved: createAmountSchema(decimalCount, { isZeroAllowed: true, isOptional: true }),
        deadline: createTextSchema((text) =>
          validateDeadline(text || null, goal?.deadline ?? null, today),
        ),
      })}
      onSave={saveValues}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('goals.form.namePlaceholder')}
      />
      <AmountField name="target" label={t('goals.form.target')} />
      <AmountField name="saved" label={t('goals.form.saved')} />
      <DeadlineField />
      <IconField icons={GOAL_ICONS} />
      <ColorField />
    </FormScreen>
  );
}

function EditGoalForm({ goalId }: { goalId: string }) {
  const t = useTranslate();
  const query = useGetGoalDetailQuery(goalId);
  return (
    <FormLoader title={t('goals.editGoal')} query={query}>
      {({ goal }) => <GoalForm goal={goal} />}
    </FormLoader>
  );
}

export function GoalFormScreen({ route }: RootScreenProps<'GoalForm'>) {
  const { goalId } = route.params;
  return goalId === undefined ? <GoalForm /> : <EditGoalForm goalId={goalId} />;
}

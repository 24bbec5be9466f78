import { View } from 'react-native';

import { DateField } from '../../../components/forms/DateField';
import { useFormField } from '../../../components/forms/FieldFrame';
import { SuggestionButton } from '../../../components/forms/SuggestionButton';
import { TextField } from '../../../components/forms/TextField';
import { useDates } from '../../../components/hooks/useDates';
import type { LocalDate } from '../../../domain/dates';
import { countInstallmentsDueBy, getInstallmentDate } from '../../../domain/loan';
import { parseCount } from '../../../domain/loanForm';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { useFormTerms } from '../hooks/useFormTerms';

export function StartDateField() {
  const t = useTranslate();
  const { formatDate } = useDates();
  const { value: startDate } = useFormField<LocalDate>('startDate');
  return (
    <DateField
      name="startDate"
      label={t('loans.form.startDate')}
      hint={t('loans.form.firstDue', { date: formatDate(getInstallmentDate({ startDate }, 1)) })}
    />
  );
}

/** Offers the number of instalments due so far when the typed count is lower. */
export function PaidCountField() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const today = useToday();
  const { value, setValue } = useFormField<string>('paidCount');
  const { installments, startDate } = useFormTerms();
  const dueCount = Math.min(installments.length, countInstallmentsDueBy({ startDate }, today));
  return (
    <View style={tw`gap-1`}>
      <TextField
        name="paidCount"
        label={t('loans.form.paidCount')}
        hint={t('loans.form.paidCountHint')}
        placeholder="0"
        inputMode="numeric"
      />
      {parseCount(value) < dueCount && (
        <SuggestionButton
          label={t('loans.form.useDueCount', { count: dueCount })}
          onPress={() => setValue(String(dueCount))}
        />
      )}
    </View>
  );
}

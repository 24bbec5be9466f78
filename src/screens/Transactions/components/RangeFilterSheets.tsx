import { ChipGroup, type Choice } from '../../../components/Chip';
import { DateField } from '../../../components/forms/DateField';
import { FieldRow } from '../../../components/forms/FieldFrame';
import { FormSheet } from '../../../components/forms/FormSheet';
import { AmountField } from '../../../components/forms/TextField';
import { useAmountText } from '../../../components/hooks/useMoney';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import {
  createAmountRangeSchema,
  DATE_PRESETS,
  dateRangeSchema,
  findDatePreset,
  getPresetRange,
  type DatePreset,
} from '../../../domain/transactionFilters';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import type { FilterSheetProps } from '../hooks/useFilterState';

type DateChoice = DatePreset | 'allTime';

export function DateFilterSheet({ filter, updateFilter, ...sheetProps }: FilterSheetProps) {
  const t = useTranslate();
  const today = useToday();
  const { startDate = '', endDate = '' } = filter;
  const emptyText = t('transactions.filters.anyDate');
  const choices: Choice<DateChoice>[] = [
    { value: 'allTime', label: t('transactions.filters.allTime') },
    ...DATE_PRESETS.map((value) => ({ value, label: t(`transactions.filters.presets.${value}`) })),
  ];

  function applyRange(range: { startDate: string; endDate: string }) {
    updateFilter({ startDate: range.startDate || undefined, endDate: range.endDate || undefined });
  }

  function applyChoice(choice: DateChoice) {
    applyRange(
      choice === 'allTime' ? { startDate: '', endDate: '' } : getPresetRange(choice, today),
    );
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      saveLabel={t('transactions.filters.apply')}
      initialValues={{ startDate, endDate }}
      validationSchema={dateRangeSchema}
      onSave={async (range) => applyRange(range)}
    >
      <ChipGroup
        choices={choices}
        value={startDate || endDate ? findDatePreset(filter, today) : 'allTime'}
        onChange={applyChoice}
      />
      <SectionLabel title={t('transactions.filters.customRange')} />
      <DateField
        name="startDate"
        label={t('transactions.filters.startDate')}
        emptyText={emptyText}
      />
      <DateField name="endDate" label={t('transactions.filters.endDate')} emptyText={emptyText} />
    </FormSheet>
  );
}

export function AmountFilterSheet({ filter, updateFilter, ...sheetProps }: FilterSheetProps) {
  const t = useTranslate();
  const { decimalCount, formatAmountText, tryParseAmountText } = useAmountText();
  const placeholder = t('transactions.filters.any');
  return (
    <FormSheet
      {...sheetProps}
      saveLabel={t('transactions.filters.apply')}
      initialValues={{
        minAmount: formatAmountText(filter.minAmount),
        maxAmount: formatAmountText(filter.maxAmount),
      }}
      validationSchema={createAmountRangeSchema(decimalCount)}
      onSave={async ({ minAmount, maxAmount }) =>
        updateFilter({
          minAmount: tryParseAmountText(minAmount),
          maxAmount: tryParseAmountText(maxAmount),
        })
      }
    >
      <FieldRow>
        <AmountField
          name="minAmount"
          label={t('transactions.filters.minAmount')}
          placeholder={placeholder}
        />
        <AmountField
          name="maxAmount"
          label={t('transactions.filters.maxAmount')}
          placeholder={placeholder}
        />
      </FieldRow>
      <Text variant="caption" color="textMuted">
        {t('transactions.filters.amountHint')}
      </Text>
    </FormSheet>
  );
}

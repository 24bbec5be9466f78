import { Chip } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TRANSACTION_TYPES, type TransactionType } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';

interface TypeControlProps {
  type: TransactionType;
  onChange: (type: TransactionType) => void;
}

export function TypeTabs({ type, onChange }: TypeControlProps) {
  const t = useTranslate();
  return (
    <SegmentedControl
      choices={TRANSACTION_TYPES.map((value) => ({ value, label: t(`common.${value}`) }))}
      value={type}
      onChange={onChange}
    />
  );
}

/** Replaces `TypeTabs` where the window is too short for them. */
export function TypeChip({ type, onChange }: TypeControlProps) {
  const t = useTranslate();
  return (
    <Chip
      aria-label={t(`transactionForm.switchFrom.${type}`)}
      label={t(`common.${type}`)}
      trailingIcon="swap-vertical"
      isSelected
      onPress={() => onChange(type === 'expense' ? 'income' : 'expense')}
    />
  );
}

import { useFormikContext } from 'formik';
import { object } from 'yup';

import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { AmountField, TextField } from '../../../components/forms/TextField';
import { useConfirmDelete } from '../../../components/hooks/useConfirmDelete';
import { useAmountText } from '../../../components/hooks/useMoney';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { createAmountSchema, createTextSchema } from '../../../domain/fieldSchemas';
import {
  NET_WORTH_KINDS,
  type NetWorthEntry,
  type NetWorthItemType,
  type NetWorthKind,
} from '../../../domain/netWorth';
import { validateName } from '../../../domain/validation';
import { useTranslate } from '../../../i18n/useTranslate';
import {
  useDeleteNetWorthItemMutation,
  useSaveNetWorthItemMutation,
} from '../../../store/netWorthApi';
import { KIND_APPEARANCES } from '../appearance';

const ITEM_TYPES = ['asset', 'liability'] as const;

/** The item to edit, or only the type of a new one. */
export interface ItemSheetTarget {
  type: NetWorthItemType;
  entry?: NetWorthEntry;
}

interface ItemValues {
  type: NetWorthItemType;
  kind: NetWorthKind;
  name: string;
  value: string;
}

function ItemFields({ isNew }: { isNew: boolean }) {
  const t = useTranslate();
  const { values, setValues } = useFormikContext<ItemValues>();
  const { type } = values;

  function selectType(newType: NetWorthItemType) {
    if (newType === type) return;
    void setValues({ ...values, type: newType, kind: NET_WORTH_KINDS[newType][0] });
  }

  return (
    <>
      {isNew && (
        <SegmentedControl
          choices={ITEM_TYPES.map((value) => ({ value, label: t(`netWorth.${value}.name`) }))}
          value={type}
          onChange={selectType}
        />
      )}
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t(`netWorth.${type}.namePlaceholder`)}
      />
      <AmountField name="value" label={t(`netWorth.${type}.value`)} />
      <ChoiceField
        name="kind"
        label={t('netWorth.form.kind')}
        hint={isNew && type === 'liability' ? t('netWorth.form.loanHint') : undefined}
        choices={NET_WORTH_KINDS[type].map((kind) => ({
          value: kind,
          label: t(`netWorth.kinds.${kind}`),
          icon: KIND_APPEARANCES[kind].icon,
        }))}
      />
    </>
  );
}

function DeleteItemButton({ entry, onDeleted }: { entry: NetWorthEntry; onDeleted: () => void }) {
  const t = useTranslate();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWriteAction();
  const [deleteNetWorthItem] = useDeleteNetWorthItemMutation();

  const confirmAndDelete = () =>
    confirmDelete({
      title: t('netWorth.form.deleteTitle', { name: entry.name }),
      message: t('netWorth.form.deleteMessage'),
      deleteRecord: () => deleteNetWorthItem(entry.id).unwrap(),
      onDeleted,
      successMessage: { text: t(`netWorth.${entry.type}.deleted`) },
    });

  return (
    <Button
      variant="dangerText"
      isCompact
      icon="trash-outline"
      label={t(`netWorth.${entry.type}.delete`)}
      onPress={() => runWrite(confirmAndDelete)}
    />
  );
}

interface ItemSheetProps {
  isVisible: boolean;
  target: ItemSheetTarget;
  onClose: () => void;
}

export function ItemSheet({ target: { type, entry }, ...sheetProps }: ItemSheetProps) {
  const t = useTranslate();
  const { decimalCount, formatAmountText, parseAmountText } = useAmountText();
  const [saveNetWorthItem] = useSaveNetWorthItemMutation();

  async function saveItem({ value, ...fields }: ItemValues) {
    const input = { ...fields, valueAmount: parseAmountText(value) };
    await saveNetWorthItem({ id: entry?.id, input }).unwrap();
    return { text: t(`netWorth.${input.type}.saved`) };
  }

  return (
    <FormSheet<ItemValues>
      {...sheetProps}
      title={t(entry ? `netWorth.${type}.edit` : 'netWorth.form.newTitle')}
      saveLabel={t('common.save')}
      initialValues={{
        type,
        kind: entry?.kind ?? NET_WORTH_KINDS[type][0],
        name: entry?.name ?? '',
        value: formatAmountText(entry?.valueAmount),
      }}
      validationSchema={object({
        name: createTextSchema(validateName),
        value: createAmountSchema(decimalCount, { isZeroAllowed: true }),
      })}
      onSave={saveItem}
    >
      <ItemFields isNew={entry === undefined} />
      {entry && <DeleteItemButton entry={entry} onDeleted={sheetProps.onClose} />}
    </FormSheet>
  );
}

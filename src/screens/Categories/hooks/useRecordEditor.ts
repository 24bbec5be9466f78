import { useState } from 'react';

import { useConfirmDelete } from '../../../components/hooks/useConfirmDelete';
import { useLedger } from '../../../components/hooks/useLedger';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import type { RecordFormSheetProps } from '../../../components/records/CategoryFormSheet';
import type { RecordSheetProps } from '../../../components/records/CategorySheet';
import type { NamedRecord } from '../../../domain/namedRecords';
import { useTranslate } from '../../../i18n/useTranslate';
import {
  useDeleteCategoryMutation,
  useDeletePaymentMethodMutation,
} from '../../../store/categoryApi';

export type RecordKind = 'category' | 'paymentMethod';

export interface RecordEditor {
  editedId: string | undefined;
  /** Null opens the form for a new record. */
  openForm: (record: NamedRecord | null) => void;
  formSheetProps: RecordFormSheetProps;
  /** For the sheet that asks where a deleted record's transactions go. */
  targetSheetProps: RecordSheetProps;
}

/** The steps from a row to a deletion: its form, the choice of a target, and the confirmation. */
export function useRecordEditor(kind: RecordKind): RecordEditor {
  const t = useTranslate();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWriteAction();
  const { getCategory, getPaymentMethod } = useLedger();
  const [deleteCategory] = useDeleteCategoryMutation();
  const [deletePaymentMethod] = useDeletePaymentMethodMutation();
  // Kept after a sheet closes, so that its text does not change during the closing animation.
  const [edited, setEdited] = useState<NamedRecord | null>(null);
  const [visibleSheet, setVisibleSheet] = useState<'form' | 'target' | null>(null);

  async function deleteEditedRecord(targetId: string) {
    if (edited === null) return;
    const { id, name } = edited;
    const target = kind === 'category' ? getCategory(targetId) : getPaymentMethod(targetId);
    const deleteRecord = kind === 'category' ? deleteCategory : deletePaymentMethod;
    return confirmDelete({
      title: t('categories.deleteTitle', { name }),
      message: t(`categories.${kind}.moveMessage`, { targetName: target.name }),
      confirmLabel: t('categories.deleteConfirm'),
      deleteRecord: () => deleteRecord({ id, targetId }).unwrap(),
      successMessage: { text: t('categories.deleted', { name }) },
    });
  }

  const closeSheet = () => setVisibleSheet(null);
  return {
    editedId: edited?.id,
    openForm(record) {
      setEdited(record);
      setVisibleSheet('form');
    },
    formSheetProps: {
      isVisible: visibleSheet === 'form',
      onDelete: () => setVisibleSheet('target'),
      onClose: closeSheet,
    },
    targetSheetProps: {
      isVisible: visibleSheet === 'target',
      title: t('categories.moveTitle', { name: edited?.name ?? '' }),
      excludedIds: edited ? [edited.id] : [],
      isCreationHidden: true,
      onSelect: (targetId) => runWrite(() => deleteEditedRecord(targetId)),
      onClose: closeSheet,
    },
  };
}

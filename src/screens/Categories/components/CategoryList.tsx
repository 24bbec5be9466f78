import { useLedger } from '../../../components/hooks/useLedger';
import { CategoryFormSheet } from '../../../components/records/CategoryFormSheet';
import { CategorySheet } from '../../../components/records/CategorySheet';
import { CategoryTile } from '../../../components/records/CategoryTile';
import type { TransactionType } from '../../../domain/transaction';
import { RecordSections, type RecordListProps } from './RecordSections';

export function CategoryList({ type, ...listProps }: RecordListProps & { type: TransactionType }) {
  const categories = useLedger().categories.filter((category) => category.type === type);
  const { editedId, formSheetProps, targetSheetProps } = listProps.editor;
  return (
    <>
      <RecordSections
        {...listProps}
        kind="category"
        records={categories}
        renderTile={(category) => <CategoryTile category={category} />}
      />
      <CategoryFormSheet
        {...formSheetProps}
        type={type}
        category={categories.find(({ id }) => id === editedId)}
      />
      <CategorySheet {...targetSheetProps} type={type} />
    </>
  );
}

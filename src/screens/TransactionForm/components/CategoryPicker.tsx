import { useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldError, useFormField } from '../../../components/forms/FieldFrame';
import { playSelectionHaptic } from '../../../components/haptics';
import { useLedger } from '../../../components/hooks/useLedger';
import { CategorySheet } from '../../../components/records/CategorySheet';
import type { TransactionFormData } from '../../../services/transactionFormService';
import { useAppTheme } from '../../../theme/appTheme';
import type { FormLayout } from '../formLayout';
import type { TransactionFormValues } from '../formValues';
import { listVisibleCategories } from '../visibleCategories';
import { CategoryChips, CategoryTiles } from './CategoryChoices';

/** The number of chips that fit the narrowest window, so that the selected one is in view. */
const CHIP_COUNT = 2;

interface CategoryPickerProps {
  layout: FormLayout;
  mostUsedIds: TransactionFormData['mostUsedCategoryIds'];
}

/** The most used categories, and a sheet with all of them. */
export function CategoryPicker({ layout, mostUsedIds }: CategoryPickerProps) {
  const { tw } = useAppTheme();
  const { type } = useFormikContext<TransactionFormValues>().values;
  const { value: selectedId, errorMessage, setValue } = useFormField<string>('categoryId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The last selection that was not visible. It stays visible when another one is pressed.
  const [pinnedId, setPinnedId] = useState(selectedId);

  const categories = useLedger().categories.filter((category) => category.type === type);
  const tileCount = layout.categoryColumnCount * layout.categoryRowCount - 1;
  const visibleCategories = listVisibleCategories(categories, {
    mostUsedIds: mostUsedIds[type],
    pinnedId,
    count: layout.hasCategoryTiles ? tileCount : CHIP_COUNT,
  });
  const isSelectionHidden =
    selectedId !== '' && !visibleCategories.some(({ id }) => id === selectedId);
  if (isSelectionHidden && pinnedId !== selectedId) setPinnedId(selectedId);

  const choicesProps = {
    categories: visibleCategories,
    selectedId,
    onSelect(id: string) {
      playSelectionHaptic();
      setValue(id);
    },
    onMore: () => setIsSheetVisible(true),
  };
  return (
    <>
      {errorMessage !== undefined && (
        <View style={tw`items-center pb-1`}>
          <FieldError message={errorMessage} />
        </View>
      )}
      {layout.hasCategoryTiles ? (
        <CategoryTiles {...choicesProps} columnCount={layout.categoryColumnCount} />
      ) : (
        <CategoryChips {...choicesProps} />
      )}
      <CategorySheet
        isVisible={isSheetVisible}
        type={type}
        selectedId={selectedId}
        onSelect={setValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

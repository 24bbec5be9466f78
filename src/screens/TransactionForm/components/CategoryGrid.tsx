import { useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldError, useFormField } from '../../../components/forms/FieldFrame';
import { playSelectionHaptic } from '../../../components/haptics';
import { useLedger } from '../../../components/hooks/useLedger';
import type { IconName } from '../../../components/Icon';
import { CategorySheet } from '../../../components/records/CategorySheet';
import { TileButton } from '../../../components/TileButton';
import { useTranslate } from '../../../i18n/useTranslate';
import type { TransactionFormData } from '../../../services/transactionFormService';
import { useAppTheme } from '../../../theme/appTheme';
import type { TransactionFormValues } from '../formValues';
import type { FormLayout } from '../hooks/useFormLayout';
import { listVisibleCategories } from '../visibleCategories';

interface CategoryGridProps {
  layout: FormLayout;
  mostUsedIds: TransactionFormData['mostUsedCategoryIds'];
}

export function CategoryGrid({ layout, mostUsedIds }: CategoryGridProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { type } = useFormikContext<TransactionFormValues>().values;
  const { value: selectedId, errorMessage, setValue } = useFormField<string>('categoryId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // The last selection that had no tile. It keeps its tile when another one is pressed.
  const [pinnedId, setPinnedId] = useState(selectedId);

  const categories = useLedger().categories.filter((category) => category.type === type);
  const visibleCategories = listVisibleCategories(categories, {
    mostUsedIds: mostUsedIds[type],
    pinnedId,
    count: layout.categoryColumnCount * layout.categoryRowCount - 1,
  });
  const isSelectionHidden =
    selectedId !== '' && !visibleCategories.some(({ id }) => id === selectedId);
  if (isSelectionHidden && pinnedId !== selectedId) setPinnedId(selectedId);

  const tileStyle = tw`w-1/${layout.categoryColumnCount}`;
  return (
    <View>
      {errorMessage !== undefined && (
        <View style={tw`items-center pb-1`}>
          <FieldError message={errorMessage} />
        </View>
      )}
      <View style={tw`flex-row flex-wrap gap-y-0.5`}>
        {visibleCategories.map(({ id, name, icon, color }) => (
          <TileButton
            key={id}
            label={name}
            icon={icon as IconName}
            color={color}
            isSelected={id === selectedId}
            style={tileStyle}
            onPress={() => {
              playSelectionHaptic();
              setValue(id);
            }}
          />
        ))}
        <TileButton
          label={t('transactionForm.more')}
          aria-label={t('transactionForm.moreCategories')}
          icon="grid-outline"
          color={colors.textMuted}
          style={tileStyle}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <CategorySheet
        isVisible={isSheetVisible}
        type={type}
        selectedId={selectedId}
        onSelect={setValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

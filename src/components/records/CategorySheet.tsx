import { useState } from 'react';
import { View } from 'react-native';

import type { TransactionType } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { useLedger } from '../hooks/useLedger';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import { TileButton } from '../TileButton';
import { CategoryFormSheet } from './CategoryFormSheet';
import { CategoryTileButton } from './CategoryTileButton';
import { useCategoryTileStyle } from './useCategoryTileStyle';

export interface RecordSheetProps {
  isVisible: boolean;
  title?: string;
  selectedId?: string;
  excludedIds?: readonly string[];
  /** Offers existing records only. */
  isCreationHidden?: boolean;
  onSelect: (id: string) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function CategorySheet(props: RecordSheetProps & { type: TransactionType }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const categories = useLedger().categories.filter(
    ({ id, type }) => type === props.type && !props.excludedIds?.includes(id),
  );
  const tileStyle = useCategoryTileStyle();
  const [isFormVisible, setIsFormVisible] = useState(false);

  function selectCategory(id: string) {
    props.onClose();
    props.onSelect(id);
  }

  return (
    <>
      <Sheet
        isVisible={props.isVisible}
        title={props.title ?? t('common.category')}
        onClose={props.onClose}
      >
        <SheetBody>
          <View style={tw`flex-row flex-wrap gap-y-2`}>
            {categories.map((category) => (
              <CategoryTileButton
                key={category.id}
                category={category}
                isSelected={category.id === props.selectedId}
                style={tileStyle}
                onPress={() => selectCategory(category.id)}
              />
            ))}
            {!props.isCreationHidden && (
              <TileButton
                label={t('categories.newTile')}
                aria-label={t('categories.category.new')}
                icon="add"
                color={colors.accent}
                style={tileStyle}
                onPress={() => setIsFormVisible(true)}
              />
            )}
          </View>
        </SheetBody>
      </Sheet>
      <CategoryFormSheet
        isVisible={isFormVisible}
        type={props.type}
        onCreated={selectCategory}
        onClose={() => setIsFormVisible(false)}
      />
    </>
  );
}

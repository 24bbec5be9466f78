import { View } from 'react-native';

import { IconButton } from '../../../components/Button';
import { Chip, ChipScroller } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { CategoryTileButton } from '../../../components/records/CategoryTileButton';
import { TileButton } from '../../../components/TileButton';
import type { Category } from '../../../domain/category';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

interface CategoryChoicesProps {
  categories: Category[];
  selectedId: string;
  onSelect: (id: string) => void;
  onMore: () => void;
}

export function CategoryTiles({
  columnCount,
  ...props
}: CategoryChoicesProps & { columnCount: number }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const tileStyle = tw`w-1/${columnCount}`;
  return (
    <View style={tw`flex-row flex-wrap gap-y-0.5 pb-2`}>
      {props.categories.map((category) => (
        <CategoryTileButton
          key={category.id}
          category={category}
          isSelected={category.id === props.selectedId}
          style={tileStyle}
          onPress={() => props.onSelect(category.id)}
        />
      ))}
      <TileButton
        label={t('transactionForm.more')}
        aria-label={t('transactionForm.moreCategories')}
        icon="grid-outline"
        color={colors.textMuted}
        style={tileStyle}
        onPress={props.onMore}
      />
    </View>
  );
}

/** The button for the full list stays outside the scroller, so that it is always in view. */
export function CategoryChips(props: CategoryChoicesProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <View style={tw`flex-row -mr-2.5`}>
      <View style={tw`flex-1 pr-4`}>
        <ChipScroller>
          {props.categories.map(({ id, name, icon }) => (
            <Chip
              key={id}
              aria-selected={id === props.selectedId}
              label={name}
              icon={icon as IconName}
              isSelected={id === props.selectedId}
              onPress={() => props.onSelect(id)}
            />
          ))}
        </ChipScroller>
      </View>
      <IconButton
        icon="grid-outline"
        size={22}
        label={t('transactionForm.moreCategories')}
        onPress={props.onMore}
      />
    </View>
  );
}

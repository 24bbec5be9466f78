import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { listCategorySlices, MAX_SLICE_COUNT } from '../../domain/categorySlices';
import type { DateRange } from '../../domain/dates';
import type { TransactionType } from '../../domain/transaction';
import { formatShare } from '../../i18n/formatShare';
import { useTranslate } from '../../i18n/useTranslate';
import type { Breakdown, CategoryShare } from '../../services/breakdownService';
import { useAppTheme } from '../../theme/appTheme';
import { Amount } from '../Amount';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { useLedger } from '../hooks/useLedger';
import { ListRow } from '../ListRow';
import { CategoryTile } from '../records/CategoryTile';
import { SectionLabel } from '../SectionLabel';
import { ChangeText } from './ChangeText';
import { DonutChart } from './DonutChart';

export interface BreakdownProps {
  title: string;
  type: TransactionType;
  period: DateRange;
  breakdown: Breakdown;
}

function CategoryShareRow({
  share,
  type,
  period,
  breakdown,
}: BreakdownProps & { share: CategoryShare }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const category = useLedger().getCategory(share.id);
  return (
    <ListRow
      title={category.name}
      subtitle={t(`common.shareOf.${type}`, { share: formatShare(share.amount, breakdown.total) })}
      leading={<CategoryTile category={category} />}
      trailing={
        <>
          <Amount amount={share.amount} />
          <ChangeText type={type} changePercent={share.changePercent} />
        </>
      }
      onPress={() =>
        navigation.navigate('TransactionSearch', { filter: { ...period, categoryIds: [share.id] } })
      }
    />
  );
}

/** A donut above the ranked categories, each of which opens its transactions. */
export function CategoryBreakdown(props: BreakdownProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { categories } = props.breakdown;
  const slices = listCategorySlices(
    categories,
    useLedger().getCategory,
    t('common.everythingElse'),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCategories = isExpanded ? categories : categories.slice(0, MAX_SLICE_COUNT);
  return (
    <>
      <SectionLabel title={props.title} />
      <ListCard>
        <View style={tw`p-4`}>
          <DonutChart title={props.title} slices={slices} />
        </View>
        {visibleCategories.map((share) => (
          <CategoryShareRow key={share.id} share={share} {...props} />
        ))}
        {visibleCategories.length < categories.length && (
          <Button
            variant="text"
            label={t('common.showAllCategories', { count: categories.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  );
}

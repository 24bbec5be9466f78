import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { DateRange } from '../../domain/dates';
import { sumAmounts } from '../../domain/money';
import type { TransactionType } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import type { Breakdown, CategoryShare } from '../../services/breakdownService';
import { useAppTheme } from '../../theme/appTheme';
import { TONE_COLOR_NAMES } from '../../theme/palette';
import { Amount } from '../Amount';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { useLedger } from '../hooks/useLedger';
import { useShareText } from '../hooks/useShareText';
import { ListRow } from '../ListRow';
import { CategoryTile } from '../records/CategoryTile';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { getChangeKey, getChangeTone } from './changeAppearance';
import { DonutChart, type DonutSlice } from './DonutChart';

const MAX_SLICE_COUNT = 6;

export interface BreakdownProps {
  title: string;
  type: TransactionType;
  period: DateRange;
  breakdown: Breakdown;
}

function useCategorySlices(categories: CategoryShare[]): DonutSlice[] {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const { getCategory } = useLedger();
  const slices = categories.map(({ id, amount }) => {
    const { name, color } = getCategory(id);
    return { id, amount, color, label: name };
  });
  if (slices.length <= MAX_SLICE_COUNT) return slices;
  const amount = sumAmounts(slices.slice(MAX_SLICE_COUNT - 1), (slice) => slice.amount);
  return [
    ...slices.slice(0, MAX_SLICE_COUNT - 1),
    { id: 'remainder', label: t('common.everythingElse'), amount, color: colors.neutralFill },
  ];
}

function CategoryShareRow({
  share,
  type,
  period,
  breakdown,
}: BreakdownProps & { share: CategoryShare }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const formatShare = useShareText(breakdown.total);
  const category = useLedger().getCategory(share.id);
  const { changePercent } = share;
  return (
    <ListRow
      title={category.name}
      subtitle={t(`common.shareOf.${type}`, { share: formatShare(share.amount) })}
      leading={<CategoryTile category={category} />}
      trailing={
        <>
          <Amount amount={share.amount} />
          {changePercent !== null && (
            <Text
              variant="caption"
              weight="medium"
              color={TONE_COLOR_NAMES[getChangeTone(type, changePercent)].text}
            >
              {t(getChangeKey(changePercent), { percent: Math.abs(changePercent) })}
            </Text>
          )}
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
  const slices = useCategorySlices(categories);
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

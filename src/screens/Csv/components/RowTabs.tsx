import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const ROW_TABS = [
  { tab: 'valid', countColor: 'success' },
  { tab: 'invalid', countColor: 'danger' },
  { tab: 'duplicate', countColor: 'warning' },
] as const;

export type RowTab = (typeof ROW_TABS)[number]['tab'];

interface RowTabsProps {
  rowsByTab: Record<RowTab, readonly unknown[]>;
  selectedTab: RowTab;
  onSelect: (tab: RowTab) => void;
}

export function RowTabs({ rowsByTab, selectedTab, onSelect }: RowTabsProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <View role="tablist" style={tw`flex-row gap-2`}>
      {ROW_TABS.map(({ tab, countColor }) => {
        const count = rowsByTab[tab].length;
        const label = t(`csv.preview.tabs.${tab}`);
        const countText = t('csv.preview.tabCount', { count });
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={t('common.fieldValue', { label, value: countText })}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={tw.style(
              'flex-1 items-center px-1 py-2.5 rounded-button border',
              isSelected ? 'bg-accentSoft border-accent' : 'bg-surface border-border',
            )}
          >
            <Text variant="title" color={count > 0 ? countColor : 'textMuted'}>
              {countText}
            </Text>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

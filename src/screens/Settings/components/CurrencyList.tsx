import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconIllustration } from '../../../components/Illustration';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { SearchBox } from '../../../components/TextBox';
import type { Currency } from '../../../domain/currencies';
import { searchCurrencies } from '../../../domain/currencySearch';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

interface CurrencyRowProps {
  currency: Currency;
  isSelected: boolean;
  onPress: () => void;
}

function CurrencyRow({ currency: { code, name, symbol }, isSelected, onPress }: CurrencyRowProps) {
  const { tw } = useAppTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${code}`}
      title={name}
      subtitle={code}
      onPress={onPress}
      leading={
        <View
          style={tw.style(
            'w-10 h-10 items-center justify-center rounded-tile',
            isSelected ? 'bg-accent' : 'bg-surfaceRaised',
          )}
        >
          <Text
            variant={symbol.length > 2 ? 'micro' : 'body'}
            weight="semibold"
            color={isSelected ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1}
          >
            {symbol}
          </Text>
        </View>
      }
      trailing={isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
    />
  );
}

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const [query, setQuery] = useState('');
  // The initial selection stays on top, so that a tap never reorders the list.
  const [firstCode] = useState(selectedCode);
  const currencies = searchCurrencies(query, firstCode);
  return (
    <View style={tw`flex-1 gap-3`}>
      <SearchBox label={t('settings.currency.search')} value={query} onChangeText={setQuery} />
      <FlashList
        data={currencies}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`pb-3`}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === currencies.length - 1}>
            <CurrencyRow
              currency={item}
              isSelected={item.code === selectedCode}
              onPress={() => onSelect(item.code)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="search-outline" color={colors.accent} />}
            title={t('settings.currency.noResultsTitle')}
            message={t('settings.currency.noResultsMessage')}
          />
        }
      />
    </View>
  );
}

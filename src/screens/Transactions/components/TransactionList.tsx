import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../../components/Card';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { DayLabel } from '../../../components/records/DayLabel';
import { useDeleteTransactions } from '../../../components/records/useDeleteTransactions';
import { useScrollEndPadding } from '../../../components/Screen';
import { buildListItems, type TransactionListItem } from '../../../domain/transactionWindow';
import type { SearchResult } from '../../../services/transactionSearchService';
import { useAppTheme } from '../../../theme/appTheme';
import { GUTTER } from '../../../theme/tokens';
import type { Selection } from '../hooks/useSelection';
import { useTransactionWindow } from '../hooks/useTransactionWindow';
import { QueryPlaceholder } from './ListPlaceholder';
import { ResultSummary } from './ResultSummary';
import { TransactionListRow } from './TransactionListRow';

/** In viewport heights. */
const PREFETCH_DISTANCE = 1.5;

const getItemKey = (item: TransactionListItem) => item.key;
const getItemKind = (item: TransactionListItem) => item.kind;

interface TransactionListProps {
  result: SearchResult;
  selection: Selection;
}

/** Memoized, so that a keystroke in the search box does not render the rows again. */
export const TransactionList = memo(function TransactionList({
  result,
  selection,
}: TransactionListProps) {
  const { tw } = useAppTheme();
  const paddingBottom = useScrollEndPadding({ hasFab: !selection.isActive });
  const runWrite = useWriteAction();
  const deleteTransactions = useDeleteTransactions();
  const { filterKey, shownWindow, query, requestPage } = useTransactionWindow(result);
  const items = useMemo(() => buildListItems(shownWindow), [shownWindow]);
  // Held by id and outside the rows, so that a recycled row never inherits it.
  const [swipedId, setSwipedId] = useState<string | null>(null);

  const listRef = useRef<FlashListRef<TransactionListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderItem({ item }: { item: TransactionListItem }) {
    if (item.kind === 'summary') return <ResultSummary result={result} />;
    if (item.kind === 'day') {
      return (
        <View style={tw`pt-3 pb-2`}>
          <DayLabel date={item.date} netAmount={item.netAmount} />
        </View>
      );
    }
    const { transaction } = item;
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <TransactionListRow
          transaction={transaction}
          selection={selection}
          isSwiped={transaction.id === swipedId}
          onSwipedIdChange={setSwipedId}
          onDelete={() => runWrite(() => deleteTransactions([transaction.id]))}
        />
      </CardSegment>
    );
  }

  if (query.error) return <QueryPlaceholder query={query} />;
  return (
    <FlashList
      ref={listRef}
      testID="transaction-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemKind}
      onStartReached={() => requestPage('newer')}
      onStartReachedThreshold={PREFETCH_DISTANCE}
      onEndReached={() => requestPage('older')}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      onScrollBeginDrag={() => setSwipedId(null)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
});

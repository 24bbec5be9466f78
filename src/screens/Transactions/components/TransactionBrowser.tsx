import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../../components/Button';
import { useFocusedQueryOptions } from '../../../components/hooks/useIsScreenFocused';
import { Screen, type ScreenProps } from '../../../components/Screen';
import { SearchBox } from '../../../components/TextBox';
import type { TransactionFilter } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useSearchTransactionsQuery } from '../../../store/transactionListApi';
import { useCsvExport } from '../../Csv';
import { useFilterState } from '../hooks/useFilterState';
import { useSelection } from '../hooks/useSelection';
import { EmptyResult } from './EmptyResult';
import { FilterChips } from './FilterChips';
import { FilterSheets, type FilterSheetName } from './FilterSheets';
import { ListPlaceholder, QueryPlaceholder } from './ListPlaceholder';
import { SelectAllButton } from './SelectAllButton';
import { SelectionBar } from './SelectionBar';
import { TransactionList } from './TransactionList';

interface TransactionBrowserProps {
  navigationButton: 'menu' | 'back';
  initialFilter?: TransactionFilter;
  shouldFocusSearch?: boolean;
}

/** The whole Transactions screen, shown in the drawer and in the stack. */
export function TransactionBrowser(props: TransactionBrowserProps) {
  const t = useTranslate();
  const navigation = useNavigation();
  const { exportCsv, exportSheet } = useCsvExport();
  const filterState = useFilterState(props.initialFilter);
  const selection = useSelection(filterState.filter);
  const query = useSearchTransactionsQuery(filterState.filter, useFocusedQueryOptions());
  const [openSheetName, setOpenSheetName] = useState<FilterSheetName | null>(null);
  const result = query.error ? undefined : query.data;
  const hasRows = result !== undefined && result.totals.transactionCount > 0;
  const addTransaction = () => navigation.navigate('TransactionForm', {});

  const browsingProps: Omit<ScreenProps, 'children'> = {
    title: t('navigation.Transactions'),
    navigationButton: props.navigationButton,
    fab: { label: t('common.addTransaction'), onPress: addTransaction },
    actions: (
      <>
        <IconButton
          icon="share-outline"
          size={22}
          label={t('transactions.exportCsv')}
          isDisabled={!hasRows}
          onPress={() => result && exportCsv(result.filter)}
        />
        <IconButton
          icon="options-outline"
          label={t('transactions.filters.title')}
          onPress={() => setOpenSheetName('menu')}
        />
      </>
    ),
  };
  const selectingProps: Omit<ScreenProps, 'children'> = {
    title: t('transactions.selection.title', { count: selection.transactions.length }),
    navigationButton: 'close',
    onNavigationPress: selection.clearSelection,
    actions: result && <SelectAllButton result={result} selection={selection} />,
    footer: <SelectionBar selection={selection} />,
  };

  return (
    <Screen
      {...(selection.isActive ? selectingProps : browsingProps)}
      toolbar={
        <>
          <SearchBox
            label={t('transactions.searchLabel')}
            autoFocus={props.shouldFocusSearch}
            value={filterState.typedText}
            onChangeText={filterState.setTypedText}
          />
          <FilterChips {...filterState} onOpen={setOpenSheetName} />
        </>
      }
    >
      {result === undefined && <QueryPlaceholder query={query} />}
      {hasRows && <TransactionList result={result} selection={selection} />}
      {result && !hasRows && (
        <ListPlaceholder>
          <EmptyResult filter={result.filter} filterState={filterState} onAdd={addTransaction} />
        </ListPlaceholder>
      )}
      <FilterSheets {...filterState} openName={openSheetName} onOpenChange={setOpenSheetName} />
      {exportSheet}
    </Screen>
  );
}

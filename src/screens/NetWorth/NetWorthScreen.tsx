import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { GradientCard } from '../../components/GradientCard';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { RowsIllustration } from '../../components/Illustration';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { getMonth } from '../../domain/dates';
import type { NetWorthEntry, NetWorthItemType } from '../../domain/netWorth';
import { useTranslate } from '../../i18n/useTranslate';
import { isNetWorthEmpty, type NetWorthStatement } from '../../services/netWorthService';
import { useToday } from '../../store/hooks';
import { useGetNetWorthStatementQuery } from '../../store/netWorthApi';
import { useAppTheme } from '../../theme/appTheme';
import { KIND_APPEARANCES, NET_WORTH_COLOR } from './appearance';
import { EntrySection, type EntryActions } from './components/EntrySection';
import { HistoryCard } from './components/HistoryCard';
import { ItemSheet, type ItemSheetTarget } from './components/ItemSheet';
import { NetWorthFigures } from './components/NetWorthFigures';

const ILLUSTRATION_ITEMS = [
  KIND_APPEARANCES.savings,
  KIND_APPEARANCES.investment,
  KIND_APPEARANCES.creditCard,
];

function Statement({ statement, ...actions }: { statement: NetWorthStatement } & EntryActions) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <>
      <GradientCard color={NET_WORTH_COLOR} style={tw`gap-4`}>
        <NetWorthFigures summary={statement} />
      </GradientCard>
      <HistoryCard history={statement.history} />
      <EntrySection type="asset" entries={statement.entries} {...actions} />
      <EntrySection type="liability" entries={statement.entries} {...actions} />
      <Banner tone="neutral" message={t('netWorth.balanceNote')} />
    </>
  );
}

export function NetWorthScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const query = useGetNetWorthStatementQuery(getMonth(useToday()), useFocusedQueryOptions());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [sheetTarget, setSheetTarget] = useState<ItemSheetTarget>({ type: 'asset' });
  const hasContent = query.data !== undefined && !isNetWorthEmpty(query.data);

  function openSheet(target: ItemSheetTarget) {
    setSheetTarget(target);
    setIsSheetVisible(true);
  }

  function openEntry(entry: NetWorthEntry) {
    if (entry.source === 'loan') navigation.navigate('LoanDetail', { loanId: entry.id });
    else openSheet({ type: entry.type, entry });
  }

  const addItem = (type: NetWorthItemType) => openSheet({ type });
  const fab = { label: t('netWorth.add'), onPress: () => addItem('asset') };

  return (
    <ScrollScreen title={t('navigation.NetWorth')} fab={hasContent ? fab : undefined}>
      <QueryContent query={query}>
        {(statement) =>
          hasContent ? (
            <Statement statement={statement} onAdd={addItem} onOpen={openEntry} />
          ) : (
            <EmptyState
              illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
              title={t('netWorth.emptyTitle')}
              message={t('netWorth.emptyMessage')}
              action={{ label: t('netWorth.asset.add'), onPress: () => addItem('asset') }}
              secondaryAction={{
                label: t('netWorth.liability.add'),
                onPress: () => addItem('liability'),
              }}
            />
          )
        }
      </QueryContent>
      <ItemSheet
        isVisible={isSheetVisible}
        target={sheetTarget}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScrollScreen>
  );
}

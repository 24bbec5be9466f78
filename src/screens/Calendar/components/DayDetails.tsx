import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useFocusedQueryOptions } from '../../../components/hooks/useIsScreenFocused';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryContent } from '../../../components/QueryContent';
import { DayLabel } from '../../../components/records/DayLabel';
import { TransactionRow } from '../../../components/records/TransactionRow';
import { TotalsCard } from '../../../components/Stat';
import type { LocalDate } from '../../../domain/dates';
import type { Due } from '../../../domain/due';
import { calculateNet } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import type { CalendarDay } from '../../../services/calendarService';
import { useGetCalendarDayQuery } from '../../../store/calendarApi';
import { useAppTheme } from '../../../theme/appTheme';
import { DayDueRow } from './DayDueRow';

interface DayDetailsProps {
  date: LocalDate;
  monthDues: readonly Due[];
  canAdd: boolean;
}

function DayContent({
  date,
  totals,
  transactions,
  monthDues,
  canAdd,
}: DayDetailsProps & CalendarDay) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const dues = monthDues.filter((due) => due.date === date);
  const hasTransactions = transactions.length > 0;
  const openFullList = () =>
    navigation.navigate('TransactionSearch', { filter: { startDate: date, endDate: date } });

  return (
    <>
      <DayLabel date={date} netAmount={hasTransactions ? calculateNet(totals) : undefined} />
      {/* With one type only, the net amount in the label is the whole total. */}
      {totals.income > 0 && totals.expense > 0 && <TotalsCard totals={totals} />}
      <ListCard>
        {dues.map((due) => (
          <DayDueRow key={due.sourceId} due={due} />
        ))}
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
        {!hasTransactions && dues.length === 0 && (
          <ListRow
            title={t('calendar.emptyDay.title')}
            subtitle={canAdd ? t('calendar.emptyDay.message') : undefined}
            isSubtitleMultiline
            leading={<IconTile name="calendar-clear-outline" color={colors.neutralFill} />}
          />
        )}
      </ListCard>
      {totals.transactionCount > transactions.length && (
        <Button
          variant="secondary"
          label={t('calendar.seeAll', { count: totals.transactionCount })}
          onPress={openFullList}
        />
      )}
    </>
  );
}

export function DayDetails(props: DayDetailsProps) {
  const query = useGetCalendarDayQuery(props.date, useFocusedQueryOptions());
  return <QueryContent query={query}>{(day) => <DayContent {...props} {...day} />}</QueryContent>;
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { TotalsCard } from '../../components/Stat';
import { getMonth, type LocalDate, type Month } from '../../domain/dates';
import { getLatestTransactionDate } from '../../domain/validation';
import { useTranslate } from '../../i18n/useTranslate';
import { useGetCalendarMonthQuery } from '../../store/calendarApi';
import { useToday } from '../../store/hooks';
import { DayDetails } from './components/DayDetails';
import { MonthCard } from './components/MonthCard';

export function CalendarScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const today = useToday();
  // Null follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const date = chosenDate ?? today;
  const query = useGetCalendarMonthQuery(getMonth(date), useFocusedQueryOptions());
  const canAdd = date <= getLatestTransactionDate(today);

  const selectMonth = (month: Month) =>
    setChosenDate(month === getMonth(today) ? null : `${month}-01`);
  const addTransaction = () => navigation.navigate('TransactionForm', { date });

  return (
    <ScrollScreen
      title={t('navigation.Calendar')}
      fab={canAdd ? { label: t('common.addTransaction'), onPress: addTransaction } : undefined}
      actions={
        <Button
          variant="text"
          isCompact
          label={t('common.today')}
          accessibilityLabel={t('calendar.goToToday')}
          onPress={() => setChosenDate(null)}
        />
      }
    >
      <QueryContent query={query}>
        {({ totals, dailyTotals, dues }) => (
          <>
            <TotalsCard totals={totals} />
            <MonthCard
              selectedDate={date}
              dailyTotals={dailyTotals}
              dues={dues}
              onSelectDate={setChosenDate}
              onSelectMonth={selectMonth}
            />
            <DayDetails date={date} monthDues={dues} canAdd={canAdd} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

import { createContext, useContext } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getDayOfMonth, type LocalDate } from '../../../domain/dates';
import type { Due } from '../../../domain/due';
import { calculateNet, type DailyTotals } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { Marker } from './Marker';

export interface MonthGridData {
  selectedDate: LocalDate;
  dailyTotals: readonly DailyTotals[];
  dues: readonly Due[];
  onSelectDate: (date: LocalDate) => void;
}

/** react-native-calendars passes a day component only its own props, so the rest is context. */
export const MonthGridContext = createContext<MonthGridData | null>(null);

export function DayCell({ date: dateData }: { date?: DateData }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const today = useToday();
  const { formatDate } = useDates();
  const grid = useContext(MonthGridContext);
  if (grid === null || dateData === undefined) return null;

  const date = dateData.dateString;
  const totals = grid.dailyTotals.find((candidate) => candidate.date === date);
  const dueCount = grid.dues.filter((due) => due.date === date).length;
  const isSelected = date === grid.selectedDate;
  const isToday = date === today;
  const unselectedColor = isToday ? 'accent' : 'text';
  const spokenParts = [
    isToday && t('common.today'),
    formatDate(date, 'long'),
    totals
      ? t('calendar.dayNet', { amount: money.format(calculateNet(totals), { hasPlusSign: true }) })
      : t('calendar.dayWithoutTransactions'),
    dueCount > 0 && t('calendar.dueCount', { count: dueCount }),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => grid.onSelectDate(date)}
      style={tw`w-full items-center`}
    >
      <View
        style={tw.style(
          'w-full max-w-11 min-h-11 my-px pt-1 pb-1.5 items-center justify-center gap-0.5 rounded-tile',
          isToday && 'bg-accentSoft',
          isSelected && 'bg-accent',
        )}
      >
        <Text
          weight={isSelected || isToday ? 'bold' : 'medium'}
          color={isSelected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={1.6}
        >
          {getDayOfMonth(date)}
        </Text>
        <View style={tw`h-2 flex-row items-center gap-0.75`}>
          {totals && (
            <Marker kind={calculateNet(totals) > 0 ? 'gain' : 'loss'} isOnAccent={isSelected} />
          )}
          {dueCount > 0 && <Marker kind="due" isOnAccent={isSelected} />}
        </View>
      </View>
    </Touchable>
  );
}

import { useMemo } from 'react';

import { createDateFormatter } from '../../domain/dateFormatter';
import { countDaysBetween, getYear, type LocalDate } from '../../domain/dates';
import { useTranslate } from '../../i18n/useTranslate';
import { useServiceContext, useToday } from '../../store/hooks';

const MAX_COUNTDOWN_DAYS = 7;

export function useDates() {
  const t = useTranslate();
  const today = useToday();
  const { regionCode } = useServiceContext().deviceInfo;

  return useMemo(() => {
    const formatter = createDateFormatter(regionCode);
    const isThisYear = (date: LocalDate) => getYear(date) === getYear(today);

    /** "18 May", with the year only when it is not the current one. */
    function formatShortDate(date: LocalDate): string {
      return formatter.formatDate(date, isThisYear(date) ? 'short' : 'medium');
    }

    /** "Today", "Yesterday", "Tomorrow" or "Fri 15 May". */
    function formatDay(date: LocalDate): string {
      const dayCount = countDaysBetween(today, date);
      if (dayCount === 0) return t('common.today');
      if (dayCount === -1) return t('common.yesterday');
      if (dayCount === 1) return t('common.tomorrow');
      return formatter.formatDate(date, isThisYear(date) ? 'weekday' : 'weekdayWithYear');
    }

    /** "Due in 2 days", "Due 5 Jun" or "Overdue since yesterday". */
    function formatDueDate(date: LocalDate): string {
      const dayCount = countDaysBetween(today, date);
      if (dayCount < -1) return t('common.due.sinceDate', { date: formatShortDate(date) });
      if (dayCount === -1) return t('common.due.sinceYesterday');
      if (dayCount === 0) return t('common.due.today');
      if (dayCount === 1) return t('common.due.tomorrow');
      if (dayCount <= MAX_COUNTDOWN_DAYS) return t('common.due.inDays', { count: dayCount });
      return t('common.due.onDate', { date: formatShortDate(date) });
    }

    return { ...formatter, formatShortDate, formatDay, formatDueDate };
  }, [regionCode, t, today]);
}

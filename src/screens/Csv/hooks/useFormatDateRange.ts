import { useDates } from '../../../components/hooks/useDates';
import type { DateRange } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';

export function useFormatDateRange(): (range: DateRange) => string {
  const t = useTranslate();
  const { formatDate } = useDates();
  return ({ startDate, endDate }) =>
    startDate === endDate
      ? formatDate(startDate)
      : t('csv.dateRange', { startDate: formatDate(startDate), endDate: formatDate(endDate) });
}

import type { LocalDate } from '../../domain/dates';
import { Amount } from '../Amount';
import { useDates } from '../hooks/useDates';
import { SectionLabel } from '../SectionLabel';

/** The heading above one day's transactions. Without `netAmount` it shows only the day. */
export function DayLabel({ date, netAmount }: { date: LocalDate; netAmount?: number }) {
  const { formatDay } = useDates();
  return (
    <SectionLabel
      title={formatDay(date)}
      trailing={
        netAmount !== undefined && (
          <Amount amount={netAmount} isSigned variant="caption" weight="medium" color="textMuted" />
        )
      }
    />
  );
}

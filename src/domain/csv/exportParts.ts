import type { DateRange, LocalDate } from '../dates';
import { getDuplicateKey, MAX_CSV_ROW_COUNT, type DuplicateFields } from './csvFormat';

export interface DailyRowCount {
  date: LocalDate;
  rowCount: number;
}

/** Groups consecutive days into ranges within the row limit. A day past the limit stands alone. */
export function planExportRanges(dailyRowCounts: readonly DailyRowCount[]): DateRange[] {
  const ranges: DateRange[] = [];
  let rangeRowCount = 0;
  for (const { date, rowCount } of dailyRowCounts) {
    const range = ranges.at(-1);
    if (range && rangeRowCount + rowCount <= MAX_CSV_ROW_COUNT) {
      range.endDate = date;
      rangeRowCount += rowCount;
    } else {
      ranges.push({ startDate: date, endDate: date });
      rangeRowCount = rowCount;
    }
  }
  return ranges;
}

/**
 * Splits the rows of a day past the row limit. Identical rows stay in one part where they fit,
 * because importing a later part would flag them as duplicates of an earlier one.
 */
export function splitIntoParts<Row extends DuplicateFields>(rows: Row[]): Row[][] {
  if (rows.length <= MAX_CSV_ROW_COUNT) return [rows];

  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getDuplicateKey(row);
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }

  const parts: Row[][] = [];
  for (const group of groups.values()) {
    for (let offset = 0; offset < group.length; offset += MAX_CSV_ROW_COUNT) {
      const groupRows = group.slice(offset, offset + MAX_CSV_ROW_COUNT);
      const part = parts.at(-1);
      if (part && part.length + groupRows.length <= MAX_CSV_ROW_COUNT) part.push(...groupRows);
      else parts.push(groupRows);
    }
  }
  return parts;
}

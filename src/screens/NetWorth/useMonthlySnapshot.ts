import { useEffect } from 'react';

import { getMonth } from '../../domain/dates';
import { useToday } from '../../store/hooks';
import { useEnsureMonthlySnapshotMutation } from '../../store/netWorthApi';

/** Writes the current month's snapshot at start and when the month changes. */
export function useMonthlySnapshot(): void {
  const month = getMonth(useToday());
  // Selecting no state keeps the mutation's progress from re-rendering the caller.
  const [ensureMonthlySnapshot] = useEnsureMonthlySnapshotMutation({
    selectFromResult: () => ({}),
  });
  useEffect(() => {
    void ensureMonthlySnapshot(month);
  }, [ensureMonthlySnapshot, month]);
}

import { useState } from 'react';

import { getMonth, type Month } from '../../domain/dates';
import { useToday } from '../../store/hooks';

/** The month on display. It follows the current month unless the user has chosen another. */
export function useSelectedMonth(): [Month, (month: Month) => void] {
  const currentMonth = getMonth(useToday());
  const [chosenMonth, setChosenMonth] = useState<Month | null>(null);
  return [
    chosenMonth ?? currentMonth,
    (month) => setChosenMonth(month === currentMonth ? null : month),
  ];
}

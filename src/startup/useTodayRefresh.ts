import { useEffect } from 'react';

import { addDaysToDate, toInstant } from '../domain/dates';
import { getToday } from '../services/serviceContext';
import { useAppDispatch, useServiceContext } from '../store/hooks';
import { setToday } from '../store/sessionSlice';

/** Keeps the store's `today` current at midnight and on resume, since timers stop in the background. */
export function useTodayRefresh(): void {
  const dispatch = useAppDispatch();
  const { clock, appLifecycle } = useServiceContext();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function refreshToday() {
      const today = getToday(clock);
      dispatch(setToday(today));
      const delayMs = toInstant(addDaysToDate(today, 1), 0).getTime() - clock.getNow().getTime();
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshToday, delayMs);
    }

    refreshToday();
    const unsubscribe = appLifecycle.subscribeToState((state) => {
      if (state === 'active') refreshToday();
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appLifecycle, clock, dispatch]);
}

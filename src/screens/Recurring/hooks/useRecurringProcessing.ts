import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useAppResume } from '../../../components/hooks/useAppResume';
import { useSnackbar, type SnackbarMessage } from '../../../components/overlays/SnackbarProvider';
import { useTranslate } from '../../../i18n/useTranslate';
import { getToday } from '../../../services/serviceContext';
import { useAppSelector, useServiceContext, useToday } from '../../../store/hooks';
import { useProcessRecurringRulesMutation } from '../../../store/recurringApi';
import { useRunNotice } from './useRunNotice';

/** Returns a function that shows a notice, after the unlock if the app is locked. */
function useUnlockedNotice(): (notice: SnackbarMessage) => void {
  const snackbar = useSnackbar();
  const isLocked = useAppSelector((state) => state.session.isLocked);
  const [notice, setNotice] = useState<SnackbarMessage | null>(null);
  const shownNoticeRef = useRef(notice);
  useEffect(() => {
    if (notice === null || notice === shownNoticeRef.current || isLocked) return;
    shownNoticeRef.current = notice;
    snackbar.showSuccess(notice);
  }, [isLocked, notice, snackbar]);
  return setNotice;
}

/** Adds and announces the due transactions on open, on resume, at midnight and after a restore. */
export function useRecurringProcessing(): void {
  const t = useTranslate();
  const today = useToday();
  const restoreCount = useAppSelector((state) => state.session.restoreCount);
  const { clock } = useServiceContext();
  const getRunNotice = useRunNotice();
  const showNotice = useUnlockedNotice();
  const [processRules] = useProcessRecurringRulesMutation();

  async function processAndAnnounce() {
    const { data: result } = await processRules();
    const notice = result
      ? getRunNotice(result)
      : { text: t('recurring.run.loadFailed'), isWarning: true };
    if (notice) showNotice(notice);
  }

  const startRun = useEffectEvent(processAndAnnounce);
  useEffect(() => void startRun(), [today, restoreCount]);
  // A resume on a later day changes `today`, which starts the run.
  useAppResume(() => {
    if (getToday(clock) === today) void processAndAnnounce();
  });
}

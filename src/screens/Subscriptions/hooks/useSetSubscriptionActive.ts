import { useDates } from '../../../components/hooks/useDates';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useSetSubscriptionActiveMutation } from '../../../store/subscriptionApi';

/** Returns a function that pauses or resumes a subscription and announces the result. */
export function useSetSubscriptionActive(): (id: string, isActive: boolean) => Promise<void> {
  const t = useTranslate();
  const { formatShortDate } = useDates();
  const runWrite = useWriteAction();
  const [setSubscriptionActive] = useSetSubscriptionActiveMutation();
  return (id, isActive) =>
    runWrite(async () => {
      const { name, nextDueDate } = await setSubscriptionActive({ id, isActive }).unwrap();
      const messageKey = isActive
        ? 'subscriptions.actions.resumed'
        : 'subscriptions.actions.paused';
      return { text: t(messageKey, { name, date: formatShortDate(nextDueDate) }) };
    });
}

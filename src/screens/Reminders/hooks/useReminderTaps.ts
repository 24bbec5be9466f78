import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { parseReminderId, type ReminderTarget } from '../../../domain/reminder';
import { useAppSelector, useServiceContext } from '../../../store/hooks';

function getDetailRoute({ source, sourceId }: ReminderTarget) {
  return source === 'loan'
    ? { name: 'LoanDetail', params: { loanId: sourceId } }
    : { name: 'SubscriptionDetail', params: { subscriptionId: sourceId } };
}

/** Opens the record of a tapped reminder. A tap while the app is locked waits for the unlock. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { notificationScheduler } = useServiceContext();
  const isLocked = useAppSelector((state) => state.session.isLocked);
  const [tappedTarget, setTappedTarget] = useState<ReminderTarget | null>(null);

  useEffect(
    () => notificationScheduler.subscribeToTaps((id) => setTappedTarget(parseReminderId(id))),
    [notificationScheduler],
  );

  const openTarget = useEffectEvent((target: ReminderTarget) => {
    const { name, params } = getDetailRoute(target);
    const topRoute = navigation.getState()?.routes.at(-1);
    const isAlreadyOpen = topRoute?.name === name && shallowEqual(topRoute.params, params);
    // A push leaves a half-filled form on the stack, where Back returns to it.
    if (!isAlreadyOpen) navigation.dispatch(StackActions.push(name, params));
    setTappedTarget(null);
  });

  useEffect(() => {
    if (tappedTarget === null || isLocked) return;
    // On a cold start this effect precedes the navigator's own, which make it accept actions.
    const timeoutId = setTimeout(() => openTarget(tappedTarget));
    return () => clearTimeout(timeoutId);
  }, [isLocked, tappedTarget]);
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './useSavingForm';

/** `leaveScreen` goes back without the question that `useLeaveGuard` asks. */
export function useScreenExit() {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  return {
    isLeaving: () => isLeavingRef.current,
    leaveScreen() {
      isLeavingRef.current = true;
      navigation.goBack();
    },
  };
}

/** Asks before the screen is left while `isDirty`. `isLeaving` comes from `useScreenExit`. */
export function useLeaveGuard(isDirty: boolean, isLeaving: () => boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaving() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}

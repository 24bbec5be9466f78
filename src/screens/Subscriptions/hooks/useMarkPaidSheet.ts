import { useState } from 'react';

import type { Subscription } from '../../../domain/subscription';
import type { MarkPaidSheetProps } from '../components/MarkPaidSheet';

/** Keeps the subscription as it was on opening, so that the closing sheet shows no later cycle. */
export function useMarkPaidSheet() {
  const [subscription, setSubscription] = useState<Subscription | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const sheetProps: MarkPaidSheetProps | null = subscription && {
    subscription,
    isVisible,
    onClose: () => setIsVisible(false),
  };
  return {
    sheetProps,
    openSheet(payableSubscription: Subscription) {
      setSubscription(payableSubscription);
      setIsVisible(true);
    },
  };
}

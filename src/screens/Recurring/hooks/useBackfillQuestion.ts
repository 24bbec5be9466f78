import { useState } from 'react';

import type { RecurringRuleDraft } from '../../../domain/recurringRule';

export type BackfillAnswer = 'backfill' | 'skip' | 'cancel';

export interface BackfillQuestion {
  draft: RecurringRuleDraft;
  count: number;
  resolve: (answer: BackfillAnswer) => void;
}

/** `question` outlives its answer, so that the sheet keeps its content while it closes. */
export function useBackfillQuestion() {
  const [question, setQuestion] = useState<BackfillQuestion | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  async function askBackfill(draft: RecurringRuleDraft, count: number): Promise<BackfillAnswer> {
    setIsVisible(true);
    const answer = await new Promise<BackfillAnswer>((resolve) =>
      setQuestion({ draft, count, resolve }),
    );
    setIsVisible(false);
    return answer;
  }

  return { question, isVisible, askBackfill };
}

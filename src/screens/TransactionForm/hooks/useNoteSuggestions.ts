import { useState } from 'react';

import type { NoteSuggestion } from '../../../database/suggestionRepository';
import { useLedger } from '../../../components/hooks/useLedger';
import { useToday } from '../../../store/hooks';
import { useListNoteSuggestionsQuery } from '../../../store/transactionFormApi';
import type { TransactionFormValues } from '../formValues';

export interface NoteSuggestions {
  items: NoteSuggestion[];
  /** Suggestions are active from the first typed character until a choice or Done. */
  setIsActive: (isActive: boolean) => void;
}

export function useNoteSuggestions({ type, note }: TransactionFormValues): NoteSuggestions {
  const today = useToday();
  const { getCategory } = useLedger();
  const [isActive, setIsActive] = useState(false);
  // `data` holds the previous result while the next one loads, which can be of the other type.
  const { data = [] } = useListNoteSuggestionsQuery(
    { type, text: note, today },
    { skip: !isActive },
  );
  const items = data.filter(({ categoryId }) => getCategory(categoryId).type === type);
  return { items: isActive ? items : [], setIsActive };
}

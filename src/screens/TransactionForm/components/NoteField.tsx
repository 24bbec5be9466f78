import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipScroller } from '../../../components/Chip';
import { FieldError, useFormField } from '../../../components/forms/FieldFrame';
import { useLedger } from '../../../components/hooks/useLedger';
import { Icon, type IconName } from '../../../components/Icon';
import { TextBox } from '../../../components/TextBox';
import type { NoteSuggestion } from '../../../database/suggestionRepository';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useListNoteSuggestionsQuery } from '../../../store/transactionFormApi';
import type { TransactionFormValues } from '../formValues';

function NoteSuggestions({ onSelect }: { onSelect: (suggestion: NoteSuggestion) => void }) {
  const t = useTranslate();
  const today = useToday();
  const { getCategory, getPaymentMethod } = useLedger();
  const { type, note } = useFormikContext<TransactionFormValues>().values;
  const { data: suggestions = [] } = useListNoteSuggestionsQuery({ type, text: note, today });
  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map((suggestion) => {
        const category = getCategory(suggestion.categoryId);
        return (
          <Chip
            key={suggestion.note}
            aria-label={t('transactionForm.suggestion', {
              note: suggestion.note,
              category: category.name,
              paymentMethod: getPaymentMethod(suggestion.paymentMethodId).name,
            })}
            label={suggestion.note}
            icon={category.icon as IconName}
            isSelected
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ChipScroller>
  );
}

export function NoteField() {
  const t = useTranslate();
  const { values, setValues } = useFormikContext<TransactionFormValues>();
  const { value, errorMessage, setValue, markTouched } = useFormField<string>('note');
  const [isSuggesting, setIsSuggesting] = useState(false);

  function applySuggestion(suggestion: NoteSuggestion) {
    setIsSuggesting(false);
    Keyboard.dismiss();
    void setValues({ ...values, ...suggestion });
  }

  return (
    <>
      <TextBox
        label={t('common.note')}
        placeholder={t('transactionForm.notePlaceholder')}
        leading={<Icon name="create-outline" color="textMuted" />}
        returnKeyType="done"
        value={value}
        isInvalid={errorMessage !== undefined}
        onChangeText={(text) => {
          setValue(text);
          setIsSuggesting(true);
        }}
        onBlur={markTouched}
        onSubmitEditing={() => setIsSuggesting(false)}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      {/* The key discards the previous type's results, whose categories do not apply. */}
      {isSuggesting && <NoteSuggestions key={values.type} onSelect={applySuggestion} />}
    </>
  );
}

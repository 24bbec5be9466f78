import { useFormikContext } from 'formik';
import { Keyboard, View } from 'react-native';

import { Chip, ChipScroller } from '../../../components/Chip';
import { FieldError, useFormField } from '../../../components/forms/FieldFrame';
import { useLedger } from '../../../components/hooks/useLedger';
import { Icon, type IconName } from '../../../components/Icon';
import { TextBox } from '../../../components/TextBox';
import type { NoteSuggestion } from '../../../database/suggestionRepository';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import type { TransactionFormValues } from '../formValues';
import type { NoteSuggestions } from '../hooks/useNoteSuggestions';

interface SuggestionButtonsProps {
  suggestions: NoteSuggestion[];
  onSelect: (suggestion: NoteSuggestion) => void;
}

function SuggestionButtons({ suggestions, onSelect }: SuggestionButtonsProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { getCategory, getPaymentMethod } = useLedger();
  if (suggestions.length === 0) return null;
  return (
    <View style={tw`pt-1 -mb-1`}>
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
    </View>
  );
}

export function NoteField({ suggestions }: { suggestions: NoteSuggestions }) {
  const t = useTranslate();
  const { values, setValues } = useFormikContext<TransactionFormValues>();
  const { value, errorMessage, setValue, markTouched } = useFormField<string>('note');

  function applySuggestion(suggestion: NoteSuggestion) {
    suggestions.setIsActive(false);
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
          suggestions.setIsActive(true);
        }}
        onBlur={markTouched}
        onSubmitEditing={() => suggestions.setIsActive(false)}
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
      <SuggestionButtons suggestions={suggestions.items} onSelect={applySuggestion} />
    </>
  );
}

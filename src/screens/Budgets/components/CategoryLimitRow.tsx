import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '../../../components/forms/FieldFrame';
import { useErrorMessage } from '../../../components/hooks/useErrorMessage';
import { useLedger } from '../../../components/hooks/useLedger';
import { useMoney } from '../../../components/hooks/useMoney';
import { ListRow } from '../../../components/ListRow';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { TextBox } from '../../../components/TextBox';
import { validateLimitText, type LimitOption } from '../../../domain/budgetForm';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

const FIELD = { minCharacterCount: 7, characterWidth: 10, paddingWidth: 30, maxWidthRatio: 0.6 };

/** Grows with `text` and the system's text size, so that no digit is cut off. */
function useFieldWidth(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const characterCount = Math.max(FIELD.minCharacterCount, text.length);
  const textWidth = characterCount * FIELD.characterWidth * fontScale;
  return Math.min(textWidth + FIELD.paddingWidth, width * FIELD.maxWidthRatio);
}

interface CategoryLimitRowProps {
  option: LimitOption;
  text: string;
  isSubmitted: boolean;
  onChangeText: (index: number, text: string) => void;
}

/** Takes its value as a prop, not from Formik's context, so that typing re-renders only this row. */
export const CategoryLimitRow = memo(function CategoryLimitRow({
  option: { index, category, average },
  text,
  isSubmitted,
  onChangeText,
}: CategoryLimitRowProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const getErrorMessage = useErrorMessage();
  const { decimalCount } = useLedger().currency;
  const fieldWidth = useFieldWidth(text);
  const [isTouched, setIsTouched] = useState(false);
  const errorKey = isTouched || isSubmitted ? validateLimitText(text, decimalCount) : null;
  return (
    <ListRow
      title={category.name}
      subtitle={
        average > 0
          ? t('budgets.form.average', { amount: money.format(average) })
          : t('budgets.form.noAverage')
      }
      isSubtitleMultiline
      leading={<CategoryTile category={category} size={36} />}
      trailing={
        <View style={{ width: fieldWidth }}>
          <TextBox
            label={t('budgets.form.categoryLimit', { name: category.name })}
            placeholder={t('budgets.form.noLimit')}
            inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
            value={text}
            isInvalid={errorKey !== null}
            onChangeText={(newText) => onChangeText(index, newText)}
            onBlur={() => setIsTouched(true)}
          />
        </View>
      }
      footer={errorKey && <FieldError message={getErrorMessage({ messageKey: errorKey })} />}
      style={tw`px-3 py-2.5 gap-1.5`}
    />
  );
});

import { useFormikContext } from 'formik';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useAmountText } from '../../../components/hooks/useMoney';
import { PagedListCard } from '../../../components/PagedListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { SearchBox } from '../../../components/TextBox';
import {
  validateLimitText,
  type BudgetFormValues,
  type LimitOption,
} from '../../../domain/budgetForm';
import { normalizeText } from '../../../domain/text';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { CategoryLimitRow } from './CategoryLimitRow';

const PAGE_SIZE = 20;

export function CategoryLimitFields({ options }: { options: LimitOption[] }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { decimalCount, formatAmountText } = useAmountText();
  const { values, submitCount, setFieldValue } = useFormikContext<BudgetFormValues>();
  const [searchText, setSearchText] = useState('');
  // Rows edited in search results stay visible after the search is cleared, with their errors.
  const [editedIndexes, setEditedIndexes] = useState<ReadonlySet<number>>(new Set());
  const getLimitText = ({ index }: LimitOption) => values.limitTexts[index] ?? '';

  const matchingOptions = useMemo(() => {
    const term = normalizeText(searchText);
    return new Set(options.filter(({ category }) => normalizeText(category.name).includes(term)));
  }, [options, searchText]);
  // An invalid row stays listed, so that a search cannot hide the reason for a refused save.
  const listedOptions = options.filter(
    (option) =>
      matchingOptions.has(option) || validateLimitText(getLimitText(option), decimalCount) !== null,
  );

  const setLimitText = useCallback(
    (index: number, text: string) => {
      setEditedIndexes((indexes) => new Set(indexes).add(index));
      void setFieldValue(`limitTexts.${index}`, text);
    },
    [setFieldValue],
  );

  const isFillable = (option: LimitOption) => option.average > 0 && getLimitText(option) === '';
  const fillAction = {
    label: t('budgets.form.useAverages'),
    onPress() {
      const limitTexts = options.map((option) =>
        isFillable(option) ? formatAmountText(option.average) : getLimitText(option),
      );
      void setFieldValue('limitTexts', limitTexts);
    },
  };

  return (
    <View style={tw`gap-3`}>
      <SectionLabel
        title={t('budgets.form.categoryLimits')}
        action={options.some(isFillable) ? fillAction : undefined}
      />
      {options.length > PAGE_SIZE && (
        <SearchBox
          label={t('budgets.form.searchCategories')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {listedOptions.length === 0 ? (
        <Text color="textMuted" style={tw`py-4 text-center`}>
          {t('budgets.form.noMatches')}
        </Text>
      ) : (
        <PagedListCard
          items={listedOptions}
          pageSize={PAGE_SIZE}
          isPinned={({ index }) => editedIndexes.has(index)}
          renderItem={(option) => (
            <CategoryLimitRow
              key={option.category.id}
              option={option}
              text={getLimitText(option)}
              isSubmitted={submitCount > 0}
              onChangeText={setLimitText}
            />
          )}
        />
      )}
    </View>
  );
}

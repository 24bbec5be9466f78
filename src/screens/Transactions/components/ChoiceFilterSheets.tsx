import { Fragment } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useLedger } from '../../../components/hooks/useLedger';
import { Icon, IconTile, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetBody } from '../../../components/overlays/SheetBody';
import { CategoryTileButton } from '../../../components/records/CategoryTileButton';
import { getPaymentMethodIcon } from '../../../components/records/PaymentMethodSheet';
import { useCategoryTileStyle } from '../../../components/records/useCategoryTileStyle';
import { SectionLabel } from '../../../components/SectionLabel';
import { TRANSACTION_TYPES } from '../../../domain/transaction';
import { toggleId } from '../../../domain/transactionFilters';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import type { FilterSheetProps } from '../hooks/useFilterState';

const TYPE_CHOICES = [
  { type: undefined, labelKey: 'transactions.filters.allTypes', icon: 'swap-vertical-outline' },
  { type: 'expense', labelKey: 'transactions.filters.types.expense', icon: 'arrow-up-outline' },
  { type: 'income', labelKey: 'transactions.filters.types.income', icon: 'arrow-down-outline' },
] as const;

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  icon: IconName;
  isChecked: boolean;
  onPress: () => void;
}

function ChoiceRow({ role, label, icon, isChecked, onPress }: ChoiceRowProps) {
  const { colors } = useAppTheme();
  const checkedIcon = role === 'radio' ? 'radio-button-on' : 'checkbox';
  const uncheckedIcon = role === 'radio' ? 'radio-button-off' : 'square-outline';
  return (
    <ListRow
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      title={label}
      leading={<IconTile name={icon} color={colors.info} />}
      trailing={
        <Icon
          name={isChecked ? checkedIcon : uncheckedIcon}
          size={24}
          color={isChecked ? 'accent' : 'textMuted'}
        />
      }
      onPress={onPress}
    />
  );
}

export function TypeFilterSheet({ filter, updateFilter, ...sheetProps }: FilterSheetProps) {
  const t = useTranslate();
  return (
    <Sheet {...sheetProps}>
      <SheetBody>
        <ListCard>
          {TYPE_CHOICES.map(({ type, labelKey, icon }) => (
            <ChoiceRow
              key={labelKey}
              role="radio"
              label={t(labelKey)}
              icon={icon}
              isChecked={type === filter.type}
              onPress={() => {
                updateFilter({ type });
                sheetProps.onClose();
              }}
            />
          ))}
        </ListCard>
      </SheetBody>
    </Sheet>
  );
}

export function CategoryFilterSheet({ filter, updateFilter, ...sheetProps }: FilterSheetProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { categories } = useLedger();
  const tileStyle = useCategoryTileStyle();
  const { categoryIds = [] } = filter;
  return (
    <Sheet {...sheetProps}>
      <SheetBody footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}>
        {(filter.type ? [filter.type] : TRANSACTION_TYPES).map((type) => (
          <Fragment key={type}>
            <SectionLabel title={t(`transactions.filters.types.${type}`)} />
            <View style={tw`flex-row flex-wrap gap-y-2`}>
              {categories
                .filter((category) => category.type === type)
                .map((category) => (
                  <CategoryTileButton
                    key={category.id}
                    role="checkbox"
                    aria-checked={categoryIds.includes(category.id)}
                    isSelected={categoryIds.includes(category.id)}
                    category={category}
                    style={tileStyle}
                    onPress={() =>
                      updateFilter({ categoryIds: toggleId(categoryIds, category.id) })
                    }
                  />
                ))}
            </View>
          </Fragment>
        ))}
      </SheetBody>
    </Sheet>
  );
}

export function PaymentMethodFilterSheet({
  filter: { paymentMethodIds = [] },
  updateFilter,
  ...sheetProps
}: FilterSheetProps) {
  const t = useTranslate();
  const { paymentMethods } = useLedger();
  return (
    <Sheet {...sheetProps}>
      <SheetBody footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}>
        <ListCard>
          {paymentMethods.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              label={name}
              icon={getPaymentMethodIcon(id)}
              isChecked={paymentMethodIds.includes(id)}
              onPress={() => updateFilter({ paymentMethodIds: toggleId(paymentMethodIds, id) })}
            />
          ))}
        </ListCard>
      </SheetBody>
    </Sheet>
  );
}

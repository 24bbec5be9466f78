import { useState } from 'react';

import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { ListCard } from '../Card';
import { useLedger } from '../hooks/useLedger';
import { Icon, IconTile, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../overlays/Sheet';
import { SheetBody } from '../overlays/SheetBody';
import type { RecordSheetProps } from './CategorySheet';
import { PaymentMethodFormSheet } from './PaymentMethodFormSheet';

const BUILT_IN_ICONS: Record<string, IconName> = {
  cash: 'cash-outline',
  'bank-transfer': 'swap-horizontal-outline',
  wallet: 'wallet-outline',
};

export function getPaymentMethodIcon(paymentMethodId: string): IconName {
  return BUILT_IN_ICONS[paymentMethodId] ?? 'card-outline';
}

export function PaymentMethodSheet(props: RecordSheetProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const paymentMethods = useLedger().paymentMethods.filter(
    ({ id }) => !props.excludedIds?.includes(id),
  );
  const [isFormVisible, setIsFormVisible] = useState(false);

  function selectPaymentMethod(id: string) {
    props.onClose();
    props.onSelect(id);
  }

  return (
    <>
      <Sheet
        isVisible={props.isVisible}
        title={props.title ?? t('common.paymentMethod')}
        onClose={props.onClose}
      >
        <SheetBody>
          <ListCard>
            {paymentMethods.map(({ id, name }) => (
              <ListRow
                key={id}
                aria-label={name}
                aria-selected={id === props.selectedId}
                title={name}
                leading={<IconTile name={getPaymentMethodIcon(id)} color={colors.info} />}
                trailing={id === props.selectedId && <Icon name="checkmark" color="accent" />}
                onPress={() => selectPaymentMethod(id)}
              />
            ))}
            {!props.isCreationHidden && (
              <ListRow
                aria-label={t('categories.paymentMethod.new')}
                title={t('categories.paymentMethod.new')}
                titleColor="accent"
                leading={<IconTile name="add" color={colors.accent} />}
                onPress={() => setIsFormVisible(true)}
              />
            )}
          </ListCard>
        </SheetBody>
      </Sheet>
      <PaymentMethodFormSheet
        isVisible={isFormVisible}
        onCreated={selectPaymentMethod}
        onClose={() => setIsFormVisible(false)}
      />
    </>
  );
}

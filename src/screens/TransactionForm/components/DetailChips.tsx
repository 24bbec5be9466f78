import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChipScroller } from '../../../components/Chip';
import { useFormField } from '../../../components/forms/FieldFrame';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { DateSheet } from '../../../components/overlays/DateSheet';
import { MenuSheet, type MenuItem } from '../../../components/overlays/MenuSheet';
import {
  getPaymentMethodIcon,
  PaymentMethodSheet,
} from '../../../components/records/PaymentMethodSheet';
import { addDaysToDate, type LocalDate } from '../../../domain/dates';
import { getLatestTransactionDate } from '../../../domain/validation';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

function DateChip() {
  const t = useTranslate();
  const today = useToday();
  const { formatDay, formatDate } = useDates();
  const { value: date, setValue: setDate } = useFormField<LocalDate>('date');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  const createDayItem = (day: LocalDate, icon: MenuItem['icon']): MenuItem => ({
    label: formatDay(day),
    description: formatDate(day, 'weekday'),
    icon,
    onPress: () => setDate(day),
  });

  return (
    <>
      <Chip
        aria-label={t('common.fieldValue', { label: t('common.date'), value: formatDay(date) })}
        label={formatDay(date)}
        icon="calendar-outline"
        isSelected={date !== today}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('common.date')}
        items={[
          createDayItem(today, 'today-outline'),
          createDayItem(addDaysToDate(today, -1), 'arrow-undo-outline'),
          {
            label: t('transactionForm.pickDate'),
            icon: 'calendar-outline',
            onPress: () => setIsPickerVisible(true),
          },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
      <DateSheet
        isVisible={isPickerVisible}
        title={t('transactionForm.pickDate')}
        date={date}
        maxDate={getLatestTransactionDate(today)}
        onSelect={setDate}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function PaymentMethodChip() {
  const t = useTranslate();
  const { value: paymentMethodId, setValue } = useFormField<string>('paymentMethodId');
  const { name } = useLedger().getPaymentMethod(paymentMethodId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        aria-label={t('common.fieldValue', { label: t('common.paymentMethod'), value: name })}
        label={name}
        icon={getPaymentMethodIcon(paymentMethodId)}
        onPress={() => setIsSheetVisible(true)}
      />
      <PaymentMethodSheet
        isVisible={isSheetVisible}
        selectedId={paymentMethodId}
        onSelect={setValue}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function DetailChips({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  return (
    <View style={tw`pt-1`}>
      <ChipScroller>
        <DateChip />
        <PaymentMethodChip />
        {children}
      </ChipScroller>
    </View>
  );
}

import { useState } from 'react';
import { View } from 'react-native';

import { useLedger } from '../../../components/hooks/useLedger';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { BusyDialog } from '../../../components/overlays/BlockingDialog';
import { useConfirm } from '../../../components/overlays/ConfirmProvider';
import { Sheet } from '../../../components/overlays/Sheet';
import { RECORD_COLORS } from '../../../domain/category';
import { findCurrency } from '../../../domain/currencies';
import { useTranslate } from '../../../i18n/useTranslate';
import {
  useChangeCurrencyMutation,
  usePlanCurrencyChangeMutation,
} from '../../../store/currencyApi';
import { useAppTheme } from '../../../theme/appTheme';
import { CurrencyChangeDetails } from './CurrencyChangeDetails';
import { CurrencyList } from './CurrencyList';

export function CurrencySettingsRow() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const { code: currentCode } = useLedger().currency;
  const [planCurrencyChange] = usePlanCurrencyChangeMutation();
  const [changeCurrency, { isLoading: isChanging }] = useChangeCurrencyMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function confirmAndChange(code: string) {
    setIsSheetVisible(false);
    if (code === currentCode) return false;
    const plan = await planCurrencyChange(code).unwrap();
    const isConfirmed = await confirm({
      title: t('settings.currency.confirmTitle', { code }),
      message: t('settings.currency.confirmMessage'),
      confirmLabel: t('settings.currency.confirm'),
      icon: 'swap-horizontal-outline',
      details: <CurrencyChangeDetails plan={plan} />,
    });
    if (!isConfirmed) return false;
    await changeCurrency(code).unwrap();
    return { text: t('settings.currency.changed', { code }) };
  }

  const title = t('settings.currency.title');
  const value = `${findCurrency(currentCode)?.name ?? currentCode} (${currentCode})`;
  return (
    <>
      <ListRow
        aria-label={t('common.fieldValue', { label: title, value })}
        title={title}
        subtitle={value}
        leading={<IconTile name="cash-outline" color={RECORD_COLORS.emerald} />}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        isTall
        title={title}
        onClose={() => setIsSheetVisible(false)}
      >
        <View style={tw`flex-1 px-4`}>
          <CurrencyList
            selectedCode={currentCode}
            onSelect={(code) => runWrite(() => confirmAndChange(code))}
          />
        </View>
      </Sheet>
      {/* An amount typed meanwhile would be saved in the old minor units. */}
      {isChanging && <BusyDialog message={t('settings.currency.changing')} />}
    </>
  );
}

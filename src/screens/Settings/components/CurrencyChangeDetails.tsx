import { View } from 'react-native';

import { maskFormatter, useMoney } from '../../../components/hooks/useMoney';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { createMoneyFormatter } from '../../../domain/moneyFormatter';
import { useTranslate } from '../../../i18n/useTranslate';
import type { CurrencyChangePlan } from '../../../services/currencyService';
import { usePreference, useServiceContext } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

/** One of the user's own amounts, before and after the change. */
export function CurrencyChangeDetails({ plan }: { plan: CurrencyChangePlan }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const moneyBefore = useMoney();
  const areAmountsHidden = usePreference('areAmountsHidden');
  const { languageTag } = useServiceContext().deviceInfo;
  if (plan.example === null) return null;

  const formatterAfter = createMoneyFormatter(languageTag, plan.currency);
  const moneyAfter = areAmountsHidden ? maskFormatter(formatterAfter) : formatterAfter;
  return (
    <View testID="currency-example" style={tw`p-3.5 gap-2 rounded-button bg-surfaceRaised`}>
      <StatRow>
        <Stat label={t('settings.currency.before')}>
          {moneyBefore.format(plan.example.amountBefore)}
        </Stat>
        <Stat label={t('settings.currency.after')}>
          {moneyAfter.format(plan.example.amountAfter)}
        </Stat>
      </StatRow>
      {plan.areDecimalsKept && (
        <Text variant="caption" color="textMuted">
          {t('settings.currency.decimalsKept')}
        </Text>
      )}
    </View>
  );
}

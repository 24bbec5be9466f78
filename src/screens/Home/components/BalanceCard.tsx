import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { IconButton } from '../../../components/Button';
import { GradientCard } from '../../../components/GradientCard';
import { useDates } from '../../../components/hooks/useDates';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import type { Overview } from '../../../services/overviewService';
import { usePreference, useToday, useUpdatePreferences } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

function HideAmountsButton() {
  const t = useTranslate();
  const areAmountsHidden = usePreference('areAmountsHidden');
  const updatePreferences = useUpdatePreferences();
  return (
    <IconButton
      icon={areAmountsHidden ? 'eye-off-outline' : 'eye-outline'}
      size={22}
      color="onGradient"
      label={t(areAmountsHidden ? 'home.showAmounts' : 'home.hideAmounts')}
      onPress={() => updatePreferences({ areAmountsHidden: !areAmountsHidden })}
    />
  );
}

export function BalanceCard({ overview }: { overview: Overview }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const monthName = useDates().formatMonth(getMonth(useToday()), 'name');
  return (
    <GradientCard style={tw`grow min-h-44 justify-between gap-3`}>
      <View accessible testID="balance" style={tw`gap-0.5`}>
        <Text weight="medium" color="onGradientMuted">
          {t('common.balance')}
        </Text>
        <Amount amount={overview.balance} variant="display" color="onGradient" hasSmallFraction />
      </View>
      <View testID="spending" style={tw`pt-3 border-t border-onGradient/15`}>
        <StatRow>
          <Stat label={t('home.spentToday')} labelColor="onGradientMuted">
            <Amount amount={overview.todayExpense} color="onGradient" />
          </Stat>
          <Stat label={t('home.spentInMonth', { month: monthName })} labelColor="onGradientMuted">
            <Amount amount={overview.monthExpense} color="onGradient" />
          </Stat>
        </StatRow>
      </View>
      <View style={tw`absolute top-2 right-2`}>
        <HideAmountsButton />
      </View>
    </GradientCard>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Amount } from '../../components/Amount';
import { GradientCard } from '../../components/GradientCard';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useMoney } from '../../components/hooks/useMoney';
import { Icon, type IconName } from '../../components/Icon';
import { Stat, StatRow } from '../../components/Stat';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { RECORD_COLORS } from '../../domain/category';
import { getMonth } from '../../domain/dates';
import { useTranslate } from '../../i18n/useTranslate';
import type { SafeToSpend } from '../../services/budgetProgressService';
import { useGetSafeToSpendQuery } from '../../store/budgetApi';
import { useToday } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { SafeToSpendSheet } from './components/SafeToSpendSheet';

interface CardFrameProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  icon: IconName;
  children?: ReactNode;
}

function CardFrame({ icon, children, ...touchableProps }: CardFrameProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <Touchable style={tw`flex-1`} {...touchableProps}>
      <GradientCard color={RECORD_COLORS.sky} style={tw`grow`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Text weight="medium" color="onGradientMuted" style={tw`flex-1`}>
            {t('budgets.safeToSpend.title')}
          </Text>
          <Icon name={icon} color="onGradient" />
        </View>
        {children}
      </GradientCard>
    </Touchable>
  );
}

function FiguresCard({ figures }: { figures: SafeToSpend }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const amount = useMoney().format(figures.dailyAmount);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <CardFrame
        icon="information-circle-outline"
        aria-label={t('budgets.safeToSpend.cardLabel', { amount })}
        onPress={() => setIsSheetVisible(true)}
      >
        <View style={tw`grow mt-0.5 pb-3 mb-3 border-b border-onGradient/15`}>
          <Amount
            amount={figures.dailyAmount}
            variant="display"
            color="onGradient"
            hasSmallFraction
          />
        </View>
        <StatRow>
          <Stat label={t('budgets.safeToSpend.budgetRemaining')} labelColor="onGradientMuted">
            <Amount amount={figures.budgetRemaining} color="onGradient" maxWidthRatio={0.34} />
          </Stat>
          <Stat label={t('budgets.safeToSpend.stillToPay')} labelColor="onGradientMuted">
            <Amount amount={figures.totalDueAmount} color="onGradient" maxWidthRatio={0.34} />
          </Stat>
        </StatRow>
      </CardFrame>
      <SafeToSpendSheet
        figures={figures}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function InvitationCard() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const month = getMonth(useToday());
  return (
    <CardFrame icon="sunny-outline" onPress={() => navigation.navigate('BudgetForm', { month })}>
      <View style={tw`grow mt-1.5 mb-2 gap-0.5`}>
        <Text variant="title" color="onGradient">
          {t('budgets.safeToSpend.invitationTitle')}
        </Text>
        <Text variant="caption" color="onGradientMuted">
          {t('budgets.safeToSpend.invitationMessage')}
        </Text>
      </View>
      <View
        style={tw`flex-row items-center self-start gap-1.5 px-3 py-1.5 rounded-full bg-scrim/25`}
      >
        <Text variant="caption" weight="semibold" color="onGradient">
          {t('budgets.setBudget')}
        </Text>
        <Icon name="arrow-forward" size={14} color="onGradient" />
      </View>
    </CardFrame>
  );
}

/** One page of Home's carousel. Fills its parent. */
export function SafeToSpendCard() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { data, error, refetch } = useGetSafeToSpendQuery(useToday(), useFocusedQueryOptions());
  if (error) {
    return (
      <CardFrame icon="refresh-outline" onPress={refetch}>
        <Text color="onGradient" style={tw`mt-3`}>
          {t('budgets.safeToSpend.retry')}
        </Text>
      </CardFrame>
    );
  }
  if (data === undefined) return <CardFrame icon="sunny-outline" />;
  return data ? <FiguresCard figures={data} /> : <InvitationCard />;
}

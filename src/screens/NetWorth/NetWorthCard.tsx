import { View } from 'react-native';

import { GradientCard } from '../../components/GradientCard';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getMonth } from '../../domain/dates';
import { useTranslate } from '../../i18n/useTranslate';
import { isNetWorthEmpty } from '../../services/netWorthService';
import { useToday } from '../../store/hooks';
import { useGetNetWorthSummaryQuery } from '../../store/netWorthApi';
import { useAppTheme } from '../../theme/appTheme';
import { NET_WORTH_COLOR } from './appearance';
import { NetWorthFigures } from './components/NetWorthFigures';

function CardMessage({ message, actionLabel }: { message: string; actionLabel?: string }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <>
      <View style={tw`gap-1`}>
        <Text weight="medium" color="onGradientMuted">
          {t('netWorth.title')}
        </Text>
        <Text variant="title" color="onGradient">
          {message}
        </Text>
      </View>
      {actionLabel !== undefined && (
        <View style={tw`self-start px-4 py-2.5 rounded-full bg-onGradient/15`}>
          <Text weight="semibold" color="onGradient">
            {actionLabel}
          </Text>
        </View>
      )}
    </>
  );
}

/** A page of Home's carousel. */
export function NetWorthCard() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const openDrawerScreen = useOpenDrawerScreen();
  const month = getMonth(useToday());
  const { data, error } = useGetNetWorthSummaryQuery(month, useFocusedQueryOptions());

  function renderContent() {
    if (error) return <CardMessage message={t('common.loadFailedTitle')} />;
    if (data === undefined) return <CardMessage message={t('common.loading')} />;
    if (!isNetWorthEmpty(data)) return <NetWorthFigures summary={data} />;
    return (
      <CardMessage
        message={t('netWorth.cardEmptyTitle')}
        actionLabel={t('netWorth.cardEmptyAction')}
      />
    );
  }

  return (
    <Touchable onPress={() => openDrawerScreen('NetWorth')} style={tw`grow`}>
      <GradientCard color={NET_WORTH_COLOR} style={tw`grow min-h-44 py-4 justify-between gap-2`}>
        {renderContent()}
        <View style={tw`absolute top-4 right-4`}>
          <Icon name="chevron-forward" color="onGradient" />
        </View>
      </GradientCard>
    </Touchable>
  );
}

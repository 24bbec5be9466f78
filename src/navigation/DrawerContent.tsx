import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Amount } from '../components/Amount';
import { GradientCard } from '../components/GradientCard';
import { IconTile } from '../components/Icon';
import { Logo } from '../components/Logo';
import { SectionLabel } from '../components/SectionLabel';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTranslate } from '../i18n/useTranslate';
import { useGetBalanceQuery } from '../store/overviewApi';
import { useAppTheme } from '../theme/appTheme';
import { DRAWER_GROUPS, DRAWER_TILES } from './drawerGroups';
import type { DrawerRouteName } from './routes';

function DrawerHeader({ isOpen }: { isOpen: boolean }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { data: balance } = useGetBalanceQuery(undefined, { skip: !isOpen });
  return (
    <GradientCard style={tw`p-4 gap-3`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <Logo size={36} color="onGradient" />
        <Text variant="title" color="onGradient">
          {t('common.appName')}
        </Text>
      </View>
      <View accessible testID="drawer-header" style={tw`min-h-12.5`}>
        <Text variant="caption" color="onGradientMuted">
          {t('common.balance')}
        </Text>
        {balance !== undefined && (
          <Amount amount={balance} variant="heading" color="onGradient" maxWidthRatio={0.56} />
        )}
      </View>
    </GradientCard>
  );
}

interface DrawerItemProps {
  routeName: DrawerRouteName;
  isCurrent: boolean;
  onPress: () => void;
}

function DrawerItem({ routeName, isCurrent, onPress }: DrawerItemProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const label = t(`navigation.${routeName}`);
  const { icon, color } = DRAWER_TILES[routeName];
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      aria-selected={isCurrent}
      onPress={onPress}
      style={tw.style('flex-row items-center gap-3 px-2 min-h-12 rounded-field', {
        'bg-accentSoft': isCurrent,
      })}
    >
      <IconTile name={icon} color={color} size={34} isFilled={isCurrent} />
      <Text weight={isCurrent ? 'semibold' : 'medium'} color={isCurrent ? 'accent' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const groupNames = Object.keys(DRAWER_GROUPS) as (keyof typeof DRAWER_GROUPS)[];
  return (
    <ScrollView
      aria-hidden={!isOpen}
      showsVerticalScrollIndicator={false}
      style={{ marginTop: insets.top }}
      contentContainerStyle={[tw`px-3 pt-2 gap-2`, { paddingBottom: insets.bottom + 12 }]}
    >
      <DrawerHeader isOpen={isOpen} />
      {groupNames.map((groupName) => (
        <View key={groupName} role="menu">
          <View style={tw`px-1 pb-1`}>
            <SectionLabel title={t(`navigation.groups.${groupName}`)} />
          </View>
          {DRAWER_GROUPS[groupName].map((routeName) => (
            <DrawerItem
              key={routeName}
              routeName={routeName}
              isCurrent={state.routes[state.index]?.name === routeName}
              onPress={() => {
                navigation.navigate(routeName);
                navigation.closeDrawer();
              }}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

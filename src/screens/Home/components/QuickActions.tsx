import { View } from 'react-native';

import { useOpenDrawerScreen } from '../../../components/hooks/useOpenDrawerScreen';
import { TileButton } from '../../../components/TileButton';
import { useTranslate } from '../../../i18n/useTranslate';
import { DRAWER_TILES } from '../../../navigation/drawerGroups';
import { useAppTheme } from '../../../theme/appTheme';

const QUICK_ACTIONS = [
  { routeName: 'Transactions', labelKey: 'home.history' },
  { routeName: 'Calendar', labelKey: 'navigation.Calendar' },
  { routeName: 'Budgets', labelKey: 'navigation.Budgets' },
  { routeName: 'Goals', labelKey: 'navigation.Goals' },
  { routeName: 'Reports', labelKey: 'navigation.Reports' },
] as const;

export function QuickActions() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const openDrawerScreen = useOpenDrawerScreen();
  return (
    <View style={tw`flex-row -mt-1.5 -mx-1.5`}>
      {QUICK_ACTIONS.map(({ routeName, labelKey }) => (
        <TileButton
          key={routeName}
          label={t(labelKey)}
          {...DRAWER_TILES[routeName]}
          onPress={() => openDrawerScreen(routeName)}
          style={tw`w-1/5 px-0`}
        />
      ))}
    </View>
  );
}

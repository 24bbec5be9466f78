import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';

import { BudgetsScreen } from '../screens/Budgets';
import { CalendarScreen } from '../screens/Calendar';
import { CategoriesScreen } from '../screens/Categories';
import { DataScreen } from '../screens/Data';
import { EmergencyFundScreen } from '../screens/EmergencyFund';
import { GoalsScreen } from '../screens/Goals';
import { HealthScreen } from '../screens/Health';
import { HomeScreen } from '../screens/Home';
import { LoansScreen } from '../screens/Loans';
import { NetWorthScreen } from '../screens/NetWorth';
import { RecurringScreen } from '../screens/Recurring';
import { ReportsScreen } from '../screens/Reports';
import { SettingsScreen } from '../screens/Settings';
import { SubscriptionsScreen } from '../screens/Subscriptions';
import { TransactionsScreen } from '../screens/Transactions';
import { useAppTheme } from '../theme/appTheme';
import { applyAlpha } from '../theme/color';
import { SCRIM_OPACITY } from '../theme/paperTheme';
import { DrawerContent } from './DrawerContent';
import type { DrawerParamList } from './routes';

const Drawer = createDrawerNavigator<DrawerParamList>();
const MAX_DRAWER_WIDTH = 312;

export function DrawerNavigator() {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: applyAlpha(colors.scrim, SCRIM_OPACITY),
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, width * 0.84),
          backgroundColor: colors.background,
        },
      }}
    >
      <Drawer.Screen name="Home" component={HomeScreen} />
      <Drawer.Screen name="Transactions" component={TransactionsScreen} />
      <Drawer.Screen name="Calendar" component={CalendarScreen} />
      <Drawer.Screen name="Budgets" component={BudgetsScreen} />
      <Drawer.Screen name="Subscriptions" component={SubscriptionsScreen} />
      <Drawer.Screen name="Recurring" component={RecurringScreen} />
      <Drawer.Screen name="Loans" component={LoansScreen} />
      <Drawer.Screen name="EmergencyFund" component={EmergencyFundScreen} />
      <Drawer.Screen name="Goals" component={GoalsScreen} />
      <Drawer.Screen name="NetWorth" component={NetWorthScreen} />
      <Drawer.Screen name="Health" component={HealthScreen} />
      <Drawer.Screen name="Reports" component={ReportsScreen} />
      <Drawer.Screen name="Categories" component={CategoriesScreen} />
      <Drawer.Screen name="Data" component={DataScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

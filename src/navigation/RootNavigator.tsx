import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useLedger } from '../components/hooks/useLedger';
import { BudgetFormScreen } from '../screens/Budgets';
import { CsvImportScreen } from '../screens/Csv';
import { EmergencyFundFormScreen } from '../screens/EmergencyFund';
import { GoalDetailScreen, GoalFormScreen } from '../screens/Goals';
import { LoanDetailScreen, LoanFormScreen, LoanScheduleScreen } from '../screens/Loans';
import { PinSetupScreen } from '../screens/Lock';
import { OnboardingScreen } from '../screens/Onboarding';
import { RecurringFormScreen } from '../screens/Recurring';
import { SubscriptionDetailScreen, SubscriptionFormScreen } from '../screens/Subscriptions';
import { TransactionFormScreen } from '../screens/TransactionForm';
import { TransactionSearchScreen } from '../screens/Transactions';
import { useAppTheme } from '../theme/appTheme';
import { MainScreen } from './MainScreen';
import type { RootStackParamList } from './routes';

const Stack = createStackNavigator<RootStackParamList>();

const FORM_OPTIONS = {
  ...TransitionPresets.FadeFromBottomAndroid,
  // A dismiss gesture would bypass the question about unsaved changes.
  gestureEnabled: false,
  // A detached FlashList measures zero height and loses its scroll position.
  detachPreviousScreen: false,
};

function useNavigationTheme() {
  const { scheme, colors } = useAppTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, scheme]);
}

export function RootNavigator() {
  const { tw } = useAppTheme();
  const { isOnboarded } = useLedger();
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: tw`flex-1`, animation }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Main" component={MainScreen} />
            <Stack.Screen name="TransactionSearch" component={TransactionSearchScreen} />
            <Stack.Screen name="SubscriptionDetail" component={SubscriptionDetailScreen} />
            <Stack.Screen name="LoanDetail" component={LoanDetailScreen} />
            <Stack.Screen name="LoanSchedule" component={LoanScheduleScreen} />
            <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
            <Stack.Screen name="CsvImport" component={CsvImportScreen} />
            <Stack.Screen name="PinSetup" component={PinSetupScreen} />
            <Stack.Group screenOptions={FORM_OPTIONS}>
              <Stack.Screen name="TransactionForm" component={TransactionFormScreen} />
              <Stack.Screen name="BudgetForm" component={BudgetFormScreen} />
              <Stack.Screen name="SubscriptionForm" component={SubscriptionFormScreen} />
              <Stack.Screen name="RecurringForm" component={RecurringFormScreen} />
              <Stack.Screen name="LoanForm" component={LoanFormScreen} />
              <Stack.Screen name="EmergencyFundForm" component={EmergencyFundFormScreen} />
              <Stack.Screen name="GoalForm" component={GoalFormScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

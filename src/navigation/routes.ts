import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { PickedDocument } from '../adapters/fileExchange';
import type { LocalDate, Month } from '../domain/dates';
import type { TransactionFilter, TransactionType } from '../domain/transaction';

export type DrawerRouteName =
  | 'Home'
  | 'Transactions'
  | 'Calendar'
  | 'Budgets'
  | 'Subscriptions'
  | 'Recurring'
  | 'Loans'
  | 'EmergencyFund'
  | 'Goals'
  | 'NetWorth'
  | 'Health'
  | 'Reports'
  | 'Categories'
  | 'Data'
  | 'Settings';

export type DrawerParamList = Record<DrawerRouteName, undefined>;

export type RootStackParamList = {
  Onboarding: undefined;
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  /** Edits `transactionId`, copies `duplicateOfId`, or starts a new transaction. */
  TransactionForm: {
    transactionId?: string;
    duplicateOfId?: string;
    date?: LocalDate;
    type?: TransactionType;
  };
  /** The transaction list above another screen, with a Back button. */
  TransactionSearch: { filter?: TransactionFilter; shouldFocusSearch?: boolean };
  BudgetForm: { month: Month };
  SubscriptionDetail: { subscriptionId: string };
  SubscriptionForm: { subscriptionId?: string };
  RecurringForm: { ruleId?: string };
  LoanDetail: { loanId: string };
  LoanSchedule: { loanId: string };
  LoanForm: { loanId?: string };
  EmergencyFundForm: undefined;
  GoalDetail: { goalId: string };
  GoalForm: { goalId?: string };
  CsvImport: { document: PickedDocument };
  PinSetup: { mode: 'set' | 'change' | 'remove' };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // React Navigation types useNavigation() through this global declaration.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

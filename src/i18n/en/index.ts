import { analytics } from './analytics';
import { backup } from './backup';
import { budgets } from './budgets';
import { calendar } from './calendar';
import { categories } from './categories';
import { common } from './common';
import { crash } from './crash';
import { csv } from './csv';
import { deleteAllData } from './deleteAllData';
import { emergencyFund } from './emergencyFund';
import { errors } from './errors';
import { goals } from './goals';
import { health } from './health';
import { home } from './home';
import { loans } from './loans';
import { lock } from './lock';
import { navigation } from './navigation';
import { netWorth } from './netWorth';
import { onboarding } from './onboarding';
import { recovery } from './recovery';
import { recurring } from './recurring';
import { reminders } from './reminders';
import { reports } from './reports';
import { savings } from './savings';
import { settings } from './settings';
import { subscriptions } from './subscriptions';
import { transactionForm } from './transactionForm';
import { transactions } from './transactions';
import { validation } from './validation';

export const en = {
  analytics,
  backup,
  budgets,
  calendar,
  categories,
  common,
  crash,
  csv,
  deleteAllData,
  emergencyFund,
  errors,
  goals,
  health,
  home,
  loans,
  lock,
  navigation,
  netWorth,
  onboarding,
  recovery,
  recurring,
  reminders,
  reports,
  savings,
  settings,
  subscriptions,
  transactionForm,
  transactions,
  validation,
};

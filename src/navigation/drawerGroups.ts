import type { IconName } from '../components/Icon';
import { RECORD_COLORS } from '../domain/category';
import type { DrawerRouteName } from './routes';

export const DRAWER_GROUPS = {
  activity: ['Home', 'Transactions', 'Calendar'],
  plan: ['Budgets', 'Subscriptions', 'Recurring'],
  wealth: ['Loans', 'EmergencyFund', 'Goals', 'NetWorth'],
  manage: ['Health', 'Reports', 'Categories', 'Data', 'Settings'],
} satisfies Record<string, DrawerRouteName[]>;

export const DRAWER_TILES: Record<DrawerRouteName, { icon: IconName; color: string }> = {
  Home: { icon: 'home-outline', color: RECORD_COLORS.emerald },
  Transactions: { icon: 'receipt-outline', color: RECORD_COLORS.blue },
  Calendar: { icon: 'calendar-outline', color: RECORD_COLORS.cyan },
  Budgets: { icon: 'pie-chart-outline', color: RECORD_COLORS.violet },
  Subscriptions: { icon: 'card-outline', color: RECORD_COLORS.indigo },
  Recurring: { icon: 'repeat-outline', color: RECORD_COLORS.teal },
  Loans: { icon: 'business-outline', color: RECORD_COLORS.orange },
  EmergencyFund: { icon: 'umbrella-outline', color: RECORD_COLORS.sky },
  Goals: { icon: 'flag-outline', color: RECORD_COLORS.amber },
  NetWorth: { icon: 'trending-up-outline', color: RECORD_COLORS.green },
  Health: { icon: 'pulse-outline', color: RECORD_COLORS.rose },
  Reports: { icon: 'document-text-outline', color: RECORD_COLORS.pink },
  Categories: { icon: 'pricetags-outline', color: RECORD_COLORS.fuchsia },
  Data: { icon: 'cloud-upload-outline', color: RECORD_COLORS.blue },
  Settings: { icon: 'settings-outline', color: RECORD_COLORS.slate },
};

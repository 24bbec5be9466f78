import type { IconName } from '../../components/Icon';
import { RECORD_COLORS } from '../../domain/category';
import type { NetWorthKind } from '../../domain/netWorth';

export const NET_WORTH_COLOR = RECORD_COLORS.indigo;

export const KIND_APPEARANCES: Record<NetWorthKind, { icon: IconName; color: string }> = {
  cash: { icon: 'cash-outline', color: RECORD_COLORS.cyan },
  savings: { icon: 'wallet-outline', color: RECORD_COLORS.emerald },
  investment: { icon: 'trending-up-outline', color: RECORD_COLORS.amber },
  pension: { icon: 'umbrella-outline', color: RECORD_COLORS.violet },
  property: { icon: 'home-outline', color: RECORD_COLORS.pink },
  vehicle: { icon: 'car-outline', color: RECORD_COLORS.blue },
  creditCard: { icon: 'card-outline', color: RECORD_COLORS.pink },
  mortgage: { icon: 'home-outline', color: RECORD_COLORS.violet },
  loan: { icon: 'business-outline', color: RECORD_COLORS.orange },
  overdraft: { icon: 'trending-down-outline', color: RECORD_COLORS.amber },
  tax: { icon: 'document-text-outline', color: RECORD_COLORS.brown },
  personal: { icon: 'people-outline', color: RECORD_COLORS.sky },
  other: { icon: 'shapes-outline', color: RECORD_COLORS.slate },
};

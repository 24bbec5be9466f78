import { RECORD_COLORS } from '../../../domain/category';

export const STATUS_APPEARANCE = {
  low: { tone: 'warning', icon: 'shield-outline', color: RECORD_COLORS.orange },
  building: { tone: 'info', icon: 'shield-half-outline', color: RECORD_COLORS.blue },
  secure: { tone: 'success', icon: 'shield-checkmark', color: RECORD_COLORS.emerald },
} as const;

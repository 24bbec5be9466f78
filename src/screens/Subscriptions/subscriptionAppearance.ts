import type { IconName } from '../../components/Icon';
import { RECORD_COLORS } from '../../domain/category';
import type { SubscriptionStatus } from '../../domain/subscription';
import { normalizeText } from '../../domain/text';
import type { ColorName, Tone } from '../../theme/palette';

export const STATUS_TONES: Record<SubscriptionStatus, Tone> = {
  overdue: 'danger',
  upcoming: 'warning',
  paid: 'success',
  scheduled: 'info',
  inactive: 'neutral',
};

export const DUE_TEXT_COLORS: Record<SubscriptionStatus, ColorName> = {
  overdue: 'danger',
  upcoming: 'warning',
  paid: 'textMuted',
  scheduled: 'textMuted',
  inactive: 'textMuted',
};

interface KeywordIcon {
  pattern: RegExp;
  icon: IconName;
  color: string;
}

// prettier-ignore
const KEYWORD_ICONS: KeywordIcon[] = [
  { pattern: /\b(gym|fitness|yoga|pilates|strava)\b/, icon: 'barbell-outline', color: RECORD_COLORS.rose },
  { pattern: /\b(music|spotify|deezer|tidal|podcasts?)\b/, icon: 'musical-notes-outline', color: RECORD_COLORS.cyan },
  { pattern: /\b(tv|films?|video|streaming|netflix|disney|youtube)\b/, icon: 'tv-outline', color: RECORD_COLORS.violet },
  { pattern: /\b(i?cloud|storage|dropbox|hosting|backup)\b/, icon: 'cloud-outline', color: RECORD_COLORS.sky },
  { pattern: /\b(news|newspaper|magazine)\b/, icon: 'newspaper-outline', color: RECORD_COLORS.amber },
  { pattern: /\b(password|vpn|antivirus|insurance)\b/, icon: 'shield-checkmark-outline', color: RECORD_COLORS.emerald },
  { pattern: /\b(lessons?|course|language|duolingo)\b/, icon: 'school-outline', color: RECORD_COLORS.lime },
  { pattern: /\b(games?|gaming|xbox|playstation|nintendo)\b/, icon: 'game-controller-outline', color: RECORD_COLORS.fuchsia },
  { pattern: /\b(phone|mobile|sim)\b/, icon: 'phone-portrait-outline', color: RECORD_COLORS.blue },
  { pattern: /\b(internet|broadband|wifi)\b/, icon: 'wifi-outline', color: RECORD_COLORS.orange },
  { pattern: /\b(books?|audiobooks?|audible|kindle)\b/, icon: 'book-outline', color: RECORD_COLORS.brown },
];

/** Most subscriptions share one category, so a keyword in `name` gives a more distinct icon. */
export function findKeywordIcon(name: string): KeywordIcon | undefined {
  const normalizedName = normalizeText(name);
  return KEYWORD_ICONS.find(({ pattern }) => pattern.test(normalizedName));
}

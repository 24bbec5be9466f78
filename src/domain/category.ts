import type { TransactionType } from './transaction';

export interface Category {
  id: string;
  name: string;
  type: TransactionType;
  /** An Ionicons glyph name. */
  icon: string;
  /** `#RRGGBB`. */
  color: string;
  isBuiltIn: boolean;
}

export type CategoryInput = Omit<Category, 'id' | 'isBuiltIn'>;

/** The colours offered for categories, goals and other records with an icon tile. */
export const RECORD_COLORS = {
  amber: '#F59E0B',
  orange: '#F97316',
  rose: '#F43F5E',
  pink: '#EC4899',
  fuchsia: '#D946EF',
  violet: '#8B5CF6',
  indigo: '#6366F1',
  blue: '#3B82F6',
  sky: '#0EA5E9',
  cyan: '#06B6D4',
  teal: '#14B8A6',
  emerald: '#10B981',
  green: '#22C55E',
  lime: '#84CC16',
  brown: '#B4825A',
  slate: '#8391A7',
} as const;

export const OTHER_CATEGORY_IDS = { expense: 'other-expense', income: 'other-income' } as const;
export const SUBSCRIPTION_CATEGORY_ID = 'subscriptions';
export const LOAN_CATEGORY_ID = 'loans';

function defineCategory(
  type: TransactionType,
  id: string,
  name: string,
  icon: string,
  colorName: keyof typeof RECORD_COLORS,
): Category {
  return { id, name, type, icon, color: RECORD_COLORS[colorName], isBuiltIn: true };
}

export const BUILT_IN_CATEGORIES: readonly Category[] = [
  defineCategory('expense', 'food', 'Food', 'restaurant-outline', 'amber'),
  defineCategory('expense', 'groceries', 'Groceries', 'cart-outline', 'green'),
  defineCategory('expense', 'transport', 'Transport', 'car-outline', 'blue'),
  defineCategory('expense', 'housing', 'Housing', 'home-outline', 'violet'),
  defineCategory('expense', 'shopping', 'Shopping', 'bag-handle-outline', 'pink'),
  defineCategory('expense', 'fun', 'Fun', 'film-outline', 'cyan'),
  defineCategory('expense', 'health', 'Health', 'medkit-outline', 'rose'),
  defineCategory('expense', 'bills', 'Bills', 'flash-outline', 'orange'),
  defineCategory('expense', SUBSCRIPTION_CATEGORY_ID, 'Subscriptions', 'repeat-outline', 'indigo'),
  defineCategory('expense', 'travel', 'Travel', 'airplane-outline', 'sky'),
  defineCategory('expense', 'education', 'Education', 'school-outline', 'lime'),
  defineCategory('expense', 'personal-care', 'Personal care', 'sparkles-outline', 'fuchsia'),
  defineCategory('expense', 'giving', 'Giving', 'gift-outline', 'brown'),
  defineCategory('expense', LOAN_CATEGORY_ID, 'Loans', 'business-outline', 'teal'),
  defineCategory('expense', OTHER_CATEGORY_IDS.expense, 'Other', 'shapes-outline', 'slate'),
  defineCategory('income', 'salary', 'Salary', 'briefcase-outline', 'emerald'),
  defineCategory('income', 'freelance', 'Freelance', 'laptop-outline', 'blue'),
  defineCategory('income', 'business', 'Business', 'storefront-outline', 'violet'),
  defineCategory('income', 'investments', 'Investments', 'trending-up-outline', 'amber'),
  defineCategory('income', 'gifts', 'Gifts', 'gift-outline', 'pink'),
  defineCategory('income', 'refunds', 'Refunds', 'arrow-undo-outline', 'cyan'),
  defineCategory('income', OTHER_CATEGORY_IDS.income, 'Other', 'shapes-outline', 'slate'),
];

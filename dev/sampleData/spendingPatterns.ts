import type { LocalDate } from '../../src/domain/dates';
import type { TransactionInput, TransactionType } from '../../src/domain/transaction';
import type { Random } from './random';

export interface SpendingPattern {
  type?: TransactionType;
  categoryId: string;
  dailyProbability: number;
  amountRange: [number, number];
  notes: string[];
}

// prettier-ignore
export const SPENDING_PATTERNS: SpendingPattern[] = [
  { categoryId: 'food', dailyProbability: 0.4, amountRange: [280, 520], notes: ['Coffee', 'Flat white', 'Bakery', 'Éclair and tea'] },
  { categoryId: 'food', dailyProbability: 0.35, amountRange: [850, 2400], notes: ['Lunch', 'Ramen', 'Pizza night', 'Dinner with Sam'] },
  { categoryId: 'groceries', dailyProbability: 0.27, amountRange: [1200, 7400], notes: ['Weekly shop', 'Market', 'Corner shop', ''] },
  { categoryId: 'transport', dailyProbability: 0.33, amountRange: [280, 1900], notes: ['Bus fare', 'Taxi home', 'Train ticket', 'Parking'] },
  { categoryId: 'shopping', dailyProbability: 0.1, amountRange: [1400, 8900], notes: ['Running shoes', 'Books', 'Desk lamp', 'Winter scarf'] },
  { categoryId: 'fun', dailyProbability: 0.1, amountRange: [900, 4200], notes: ['Cinema', 'Concert', 'Board game café', 'Museum'] },
  { categoryId: 'health', dailyProbability: 0.05, amountRange: [700, 5500], notes: ['Pharmacy', 'Dentist', 'Vitamins'] },
  { categoryId: 'personal-care', dailyProbability: 0.03, amountRange: [1200, 3800], notes: ['Haircut', 'Sun cream'] },
  { categoryId: 'giving', dailyProbability: 0.02, amountRange: [1500, 6000], notes: ['Birthday present', 'Flowers', 'Donation'] },
  { categoryId: 'travel', dailyProbability: 0.012, amountRange: [9000, 42000], notes: ['Flights to Lisbon', 'Hotel', 'Cabin weekend'] },
  { type: 'income', categoryId: 'freelance', dailyProbability: 0.02, amountRange: [15000, 60000], notes: ['Logo design', 'Workshop fee'] },
  { type: 'income', categoryId: 'refunds', dailyProbability: 0.02, amountRange: [900, 6000], notes: ['Returned jacket', 'Train delay refund'] },
];

const PAYMENT_METHOD_IDS = ['card', 'card', 'card', 'card', 'wallet', 'wallet', 'cash'];

export function createPatternTransaction(
  { type = 'expense', categoryId, amountRange, notes }: SpendingPattern,
  date: LocalDate,
  random: Random,
): TransactionInput {
  return {
    type,
    categoryId,
    date,
    amount: Math.round(random.getInteger(...amountRange) / 5) * 5,
    paymentMethodId: type === 'income' ? 'bank-transfer' : random.pickItem(PAYMENT_METHOD_IDS),
    note: random.pickItem(notes),
  };
}

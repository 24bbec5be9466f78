import { createContext, useContext } from 'react';

import { BUILT_IN_CATEGORIES, OTHER_CATEGORY_IDS, type Category } from '../../domain/category';
import type { RecordCurrency } from '../../domain/money';
import { createMoneyFormatter, type MoneyFormatter } from '../../domain/moneyFormatter';
import type { PaymentMethod } from '../../domain/paymentMethod';
import type { LedgerMetadata } from '../../services/ledgerService';

export interface Ledger {
  isOnboarded: boolean;
  currency: RecordCurrency;
  /** Ignores "hide amounts". For input previews and exported files; screens use `useMoney`. */
  moneyFormatter: MoneyFormatter;
  categories: Category[];
  paymentMethods: PaymentMethod[];
  getCategory: (id: string) => Category;
  getPaymentMethod: (id: string) => PaymentMethod;
}

const PLACEHOLDER_CURRENCY = { code: 'USD', decimalCount: 2 };
// A row can render once with a deleted category or payment method before its query refetches.
const MISSING_CATEGORY = BUILT_IN_CATEGORIES.find(({ id }) => id === OTHER_CATEGORY_IDS.expense);
const MISSING_PAYMENT_METHOD: PaymentMethod = { id: '', name: '', isBuiltIn: false };

export function createLedger(metadata: LedgerMetadata, languageTag: string): Ledger {
  const { categories, paymentMethods } = metadata;
  const currency = metadata.currency ?? PLACEHOLDER_CURRENCY;
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const paymentMethodsById = new Map(paymentMethods.map((method) => [method.id, method]));
  return {
    isOnboarded: metadata.currency !== null,
    currency,
    moneyFormatter: createMoneyFormatter(languageTag, currency),
    categories,
    paymentMethods,
    getCategory: (id) => categoriesById.get(id) ?? (MISSING_CATEGORY as Category),
    getPaymentMethod: (id) => paymentMethodsById.get(id) ?? MISSING_PAYMENT_METHOD,
  };
}

/** The default value serves the recovery screen, which has no readable database. */
export const LedgerContext = createContext(
  createLedger({ currency: null, categories: [], paymentMethods: [] }, 'en'),
);

export function useLedger(): Ledger {
  return useContext(LedgerContext);
}

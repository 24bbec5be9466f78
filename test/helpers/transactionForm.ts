import { fireEvent, screen } from '@testing-library/react-native';

import { listTransactions } from '../../src/database/transactionRepository';
import { getReceiptUri } from '../../src/services/storagePaths';
import { fillField, pressButton, pressByRole, renderApp } from './renderApp';
import { saveTransactions } from './testContext';

const KEY_LABELS = {
  '.': 'Decimal point',
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
};

/** Presses one keypad key for each character of `expression`, such as '9.50+3'. */
export function pressKeys(expression) {
  for (const character of expression) {
    fireEvent.press(screen.getByLabelText(KEY_LABELS[character] ?? character));
  }
}

export async function chooseCategory(name) {
  if (!screen.queryByRole('button', { name })) await pressButton('More categories');
  await pressButton(name);
}

export async function choosePaymentMethod(name) {
  await pressButton(/^Payment method: /);
  await pressButton(name);
}

/** Fills and saves the open transaction form. `type` is 'expense' or 'income'. */
export async function enterTransaction({ amount, category, note, paymentMethod, type }) {
  if (type) await pressByRole('tab', type === 'income' ? 'Income' : 'Expense');
  pressKeys(amount);
  await chooseCategory(category);
  if (paymentMethod) await choosePaymentMethod(paymentMethod);
  if (note) await fillField('Note', note);
  await pressButton(/^Save (expense|income)$/);
}

export const LUNCH = { amount: 1250, note: 'Lunch', paymentMethodId: 'cash', date: '2026-05-15' };

export function listSavedTransactions(context) {
  return listTransactions(context.database, {}, { limit: 10 });
}

export async function openNewForm(options) {
  const context = await renderApp(options);
  await pressButton('Add transaction');
  return context;
}

export async function openLunchForm(receiptPaths = []) {
  const context = await renderApp({
    async seed(seeded) {
      for (const name of receiptPaths) {
        await seeded.fileStorage.writeFile(getReceiptUri(seeded.fileStorage, name), 'jpeg');
      }
      await saveTransactions(seeded, [{ ...LUNCH, receiptPaths }]);
    },
  });
  await pressButton(/^Lunch,/);
  return context;
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

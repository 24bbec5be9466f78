import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressByRole } from './renderApp';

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

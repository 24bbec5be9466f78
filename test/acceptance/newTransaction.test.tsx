import { screen, within } from '@testing-library/react-native';

import { openDrawerItem, pressButton, renderApp } from '../helpers/renderApp';
import { enterTransaction } from '../helpers/transactionForm';

/** The closest accessible view around `label`, which also holds its figure. */
function getStat(label) {
  let element = screen.getByText(label).parent;
  while (element.type !== 'View' || !element.props.accessible) element = element.parent;
  return element;
}

test('acceptance check 2: a new expense shows on Home and marks today in the Calendar', async () => {
  await renderApp();

  await pressButton('Add transaction');
  await enterTransaction({ amount: '12.50', category: 'Food', paymentMethod: 'Card' });

  expect(getStat('Spent today')).toHaveTextContent('Spent today€12.50');
  expect(getStat('Spent in May')).toHaveTextContent('Spent in May€12.50');
  await openDrawerItem('Calendar');
  const todayCell = screen.getByRole('button', { name: 'Today, 18 May 2026, net −€12.50' });
  expect(within(todayCell).getByTestId('marker-loss')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Food, −€12.50, Card' })).toBeOnTheScreen();
});

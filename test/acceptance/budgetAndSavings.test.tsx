import { screen, within } from '@testing-library/react-native';

import { saveTestBudget } from '../helpers/budgets';
import { fillField, openDrawerItem, pressButton, renderApp } from '../helpers/renderApp';
import { saveTransactions } from '../helpers/testContext';
import { enterTransaction } from '../helpers/transactionForm';

const RED = '#F43F5E';

test('acceptance check 4: an expense past the budget turns the bar red and leaves −10', async () => {
  await renderApp({
    async seed(context) {
      await saveTestBudget(context, { month: '2026-05', totalLimit: 10000 });
      await saveTransactions(context, [{ amount: 9000 }]);
    },
  });

  await pressButton('Add transaction');
  await enterTransaction({ amount: '20', category: 'Food' });
  await openDrawerItem('Budgets');

  const bar = screen.getByRole('progressbar', { name: '110% of the budget used' });
  expect(within(bar).getByTestId('progress-fill')).toHaveStyle({ backgroundColor: RED });
  expect(screen.getByText('−€10.00')).toBeOnTheScreen();
  expect(screen.getByText('You are €10.00 over your May budget.')).toBeOnTheScreen();
});

test('acceptance check 8: 1,500 saved toward 6 months of 1,000 is 25% and Building', async () => {
  await renderApp();
  await openDrawerItem('Emergency Fund');

  await pressButton('Set up my fund');
  await fillField('Essential monthly expenses', '1000');
  await fillField('Months to cover', '6');
  await fillField('Current savings', '1500');
  await pressButton('Save fund');

  expect(screen.getByText('of €6,000.00 target')).toBeOnTheScreen();
  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getByText('Building')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { fillField, openDrawerItem, renderApp } from '../helpers/renderApp';
import { saveTransactions } from '../helpers/testContext';
import { getListedTitles } from '../helpers/transactionList';

test('acceptance check 3: searching for "taxi" lists only that transaction', async () => {
  const rows = [{ note: 'Taxes' }, { note: 'taxi' }, { note: 'maxi dress' }];
  await renderApp({ seed: (context) => saveTransactions(context, rows) });
  await openDrawerItem('Transactions');

  await fillField('Search notes and categories', 'taxi');

  expect(getListedTitles()).toEqual(['taxi']);
  expect(screen.getByText('1 transaction')).toBeOnTheScreen();
});

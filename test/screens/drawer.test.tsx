import { screen } from '@testing-library/react-native';

import { getDrawerItem, openDrawerItem, pressButton, renderApp } from '../helpers/renderApp';
import { saveTransactions } from '../helpers/testContext';

test('the drawer header shows the balance', async () => {
  await renderApp({ seed: (context) => saveTransactions(context, [{ amount: 1250 }]) });
  await openDrawerItem('Settings');

  await pressButton('Open menu');

  const header = screen.getByTestId('drawer-header', { includeHiddenElements: true });
  expect(header).toHaveTextContent(/Balance−€12\.50/);
});

test('the drawer marks the current screen', async () => {
  await renderApp();
  await openDrawerItem('Settings');

  await pressButton('Open menu');

  expect(getDrawerItem('Settings')).toBeSelected();
});

import { screen } from '@testing-library/react-native';

import { fillNewLoanForm, recordPayment } from '../helpers/loanScreens';
import { pressButton } from '../helpers/renderApp';

test('acceptance check 7: the suggested instalment is 8,884.88 and one payment leaves 11', async () => {
  await fillNewLoanForm();
  expect(screen.getByLabelText('Monthly instalment')).toHaveDisplayValue('8884.88');

  await pressButton('Save loan');
  await pressButton(/Car loan/);
  await recordPayment();
  expect(screen.getByText('11 instalments left')).toBeOnTheScreen();
});

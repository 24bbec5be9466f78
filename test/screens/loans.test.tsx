import { fireEvent, screen } from '@testing-library/react-native';

import { listLoans } from '../../src/database/loanRepository';
import { listTransactions } from '../../src/database/transactionRepository';
import { saveTestLoan } from '../helpers/loanFixtures';
import { fillNewLoanForm, recordPayment } from '../helpers/loanScreens';
import {
  advanceTimers,
  fillField,
  openDrawerItem,
  pressButton,
  pressElement,
  renderApp,
} from '../helpers/renderApp';

async function openLoanDetail(overrides) {
  const context = await renderApp({ seed: (seeded) => saveTestLoan(seeded, overrides) });
  await openDrawerItem('Loans');
  await pressButton(/Car loan/);
  return context;
}

async function chooseMenuItem(name) {
  await pressButton('More options');
  await pressButton(name);
}

const getInstallmentField = () => screen.getByLabelText('Monthly instalment');
const listExpenses = (context) => listTransactions(context.database, {}, { limit: 10 });

describe('loan list', () => {
  test.each([
    [0, 1],
    [12, 0],
  ])(
    'with %i of 12 instalments paid, shows %i reminder offers',
    async (paidInstallmentCount, expectedCount) => {
      await renderApp({ seed: (context) => saveTestLoan(context, { paidInstallmentCount }) });
      await openDrawerItem('Loans');
      expect(screen.queryAllByText('Turn on reminders').length).toBe(expectedCount);
    },
  );
});

describe('loan form', () => {
  test('previews total interest, last instalment and end date', async () => {
    await fillNewLoanForm();
    for (const text of ['€6,618.53', '€8,884.85', 'May 2027']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('keeps an overridden instalment when the terms change', async () => {
    await fillNewLoanForm();
    await fillField('Monthly instalment', '20000');
    await fillField('Duration', '24');
    expect(getInstallmentField()).toHaveDisplayValue('20000');
  });

  test('returns to the suggestion on request', async () => {
    await fillNewLoanForm();
    await fillField('Monthly instalment', '20000');
    await pressButton('Use suggested €8,884.88');
    expect(getInstallmentField()).toHaveDisplayValue('8884.88');
  });

  test("refuses an instalment equal to the first month's interest", async () => {
    const context = await fillNewLoanForm();
    await fillField('Monthly instalment', '1000');
    await pressButton('Save loan');
    expect(screen.getByText(/more than the first month’s interest/)).toBeOnTheScreen();
    expect(await listLoans(context.database)).toEqual([]);
  });

  test('edits a loan without changing its overridden instalment', async () => {
    const context = await openLoanDetail({ installmentAmount: 2_000_000 });
    await chooseMenuItem('Edit loan');
    await fillField('Yearly interest', '6,875');
    await pressButton('Save loan');
    expect(await listLoans(context.database)).toMatchObject([
      { annualRatePercent: 6.875, installmentAmount: 2_000_000 },
    ]);
  });
});

describe('loan detail', () => {
  test('a double tap records one payment', async () => {
    const context = await openLoanDetail();
    await pressButton('Record payment');
    const confirmButton = screen.getByRole('button', { name: 'Confirm payment' });
    fireEvent.press(confirmButton);
    await advanceTimers(150);
    await pressElement(confirmButton);
    expect(await listExpenses(context)).toHaveLength(1);
  });

  test('the last payment closes the loan', async () => {
    await openLoanDetail({ paidInstallmentCount: 11 });
    await recordPayment();
    expect(screen.getByText('Repaid in full')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record payment' })).toBeNull();
  });

  test('the snackbar undoes the payment that closed the loan', async () => {
    await openLoanDetail({ paidInstallmentCount: 11 });
    await recordPayment();
    await pressButton('Undo');
    expect(screen.getByText('1 instalment left')).toBeOnTheScreen();
  });

  test('the menu undoes the last payment', async () => {
    await openLoanDetail({ paidInstallmentCount: 3 });
    await chooseMenuItem('Undo last payment');
    await pressButton('Undo payment');
    expect(screen.getByText('10 instalments left')).toBeOnTheScreen();
  });

  test('"See its expenses" lists the expense of a payment', async () => {
    await openLoanDetail();
    await recordPayment();
    await chooseMenuItem('See its expenses');
    expect(screen.getByRole('button', { name: /Car loan.*8,884\.88/ })).toBeOnTheScreen();
  });

  test('an extra amount shows the months and interest saved', async () => {
    await openLoanDetail();
    await pressButton(/What if I pay more/);
    await fillField('Extra each month', '11115.12');
    expect(screen.getByText('6 months')).toBeOnTheScreen();
    expect(screen.getByText('€3,506.82')).toBeOnTheScreen();
  });

  test('a schedule of 480 instalments renders only the first rows', async () => {
    await openLoanDetail({ monthCount: 480, installmentAmount: 100_850 });
    await pressButton('See all 480');
    expect(screen.getByText('9 of 480')).toBeOnTheScreen();
    expect(screen.queryByText('100 of 480')).toBeNull();
  });

  test('deleting the loan returns to the empty list', async () => {
    await openLoanDetail();
    await chooseMenuItem('Delete loan');
    await pressButton('Delete');
    expect(screen.getByText('Know what you owe')).toBeOnTheScreen();
  });
});

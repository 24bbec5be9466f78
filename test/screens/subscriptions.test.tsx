import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestBudget } from '../helpers/budgets';
import {
  advanceTimers,
  fillField,
  pressButton,
  pressByRole,
  renderApp,
  settleApp,
  toggleSwitch,
} from '../helpers/renderApp';
import { listAllTransactions, saveTestSubscription } from '../helpers/scheduleFixtures';
import { openSubscriptionDetail, openSubscriptions } from '../helpers/subscriptionScreens';

test('the form shows errors inline and keeps what was typed', async () => {
  await openSubscriptions();
  await pressButton('Add subscription');

  await fillField('Amount', '9.999');
  await fillField('Remind me', '15');
  await pressButton('Save subscription');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Use at most 2 decimals.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number of days from 0 to 14.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9.999');
});

test('an edit shows on the detail screen', async () => {
  await openSubscriptionDetail();

  await pressButton('Edit');
  await fillField('Amount', '12,50');
  await pressButton('Save subscription');

  expect(screen.getByText('€12.50')).toBeOnTheScreen();
});

test('a status chip filters the list', async () => {
  await openSubscriptions({
    async seed(context) {
      await saveTestSubscription(context);
      await saveTestSubscription(context, { name: 'Gym', nextDueDate: '2026-05-01' });
    },
  });

  await pressByRole('radio', 'Overdue · 1');

  expect(screen.getAllByRole('button', { name: /^Mark .* paid$/ })).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Mark Gym paid' })).toBeOnTheScreen();
});

test('a double tap on Confirm payment adds one expense', async () => {
  const context = await openSubscriptionDetail();
  await pressButton('Mark paid');
  const confirmButton = screen.getByRole('button', { name: 'Confirm payment' });

  fireEvent.press(confirmButton);
  await advanceTimers(150);
  fireEvent.press(confirmButton);
  await settleApp();

  expect(await listAllTransactions(context)).toHaveLength(1);
});

test('a payment appears in the history', async () => {
  await openSubscriptionDetail();

  await pressButton('Mark paid');
  await fillField('Amount', '11.49');
  await pressButton('Confirm payment');

  expect(screen.getByText('−€11.49')).toBeOnTheScreen();
});

test('a payment with the expense switched off adds no transaction', async () => {
  const context = await openSubscriptionDetail();

  await pressButton('Mark paid');
  await toggleSwitch('Add as an expense');
  await pressButton('Confirm payment');

  expect(screen.getByText('Music paid. Next due 20 Jun.')).toBeOnTheScreen();
  expect(await listAllTransactions(context)).toEqual([]);
});

test('Undo restores the due date', async () => {
  await openSubscriptions();
  await pressButton('Mark Music paid');
  await pressButton('Confirm payment');

  await pressButton('Undo');

  expect(screen.getByText('Monthly · 20 May')).toBeOnTheScreen();
});

test('pausing replaces Mark paid with Resume', async () => {
  await openSubscriptionDetail();

  await pressButton('More options');
  await pressButton('Pause');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark paid' })).toBeNull();
});

test('deleting returns to the empty list', async () => {
  await openSubscriptionDetail();

  await pressButton('More options');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('Never miss a renewal')).toBeOnTheScreen();
});

test('a due on Home opens its subscription', async () => {
  await renderApp({ seed: saveTestSubscription });

  await pressButton('Music, €10.99, Due in 2 days');

  expect(screen.getByRole('heading', { name: 'Music' })).toBeOnTheScreen();
});

test('a payment that exceeds the budget says so', async () => {
  await openSubscriptions({
    async seed(context) {
      await saveTestBudget(context, { totalLimit: 1000 });
      await saveTestSubscription(context);
    },
  });

  await pressButton('Mark Music paid');
  await pressButton('Confirm payment');

  expect(
    screen.getByText('Music paid. Next due 20 Jun. You are €0.99 over your May budget.'),
  ).toBeOnTheScreen();
});

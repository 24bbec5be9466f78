import { screen } from '@testing-library/react-native';

import { fillField, openDrawerItem, pickDate, pressButton, renderApp } from '../helpers/renderApp';
import { saveTestSubscription } from '../helpers/scheduleFixtures';

test.each([
  ['2027', '28 Feb'],
  ['2028', '29 Feb'],
])(
  'acceptance check 5: marking a monthly subscription due 31 Jan %s paid moves it to %s',
  async (year, expectedDate) => {
    await renderApp({
      now: `${year}-01-31T10:00`,
      seed: (context) => saveTestSubscription(context, { nextDueDate: `${year}-01-31` }),
    });
    await openDrawerItem('Subscriptions');

    await pressButton('Mark Music paid');
    await pressButton('Confirm payment');

    expect(
      screen.getByRole('button', { name: `Music, €10.99, Monthly, Next ${expectedDate}, Paid` }),
    ).toBeOnTheScreen();
  },
);

test('acceptance check 6: an unpaid subscription due yesterday has the overdue badge', async () => {
  await renderApp({ now: '2026-05-18T09:30' });
  await openDrawerItem('Subscriptions');

  await pressButton('Add a subscription');
  await fillField('Name', 'Gym');
  await fillField('Amount', '29');
  await pressButton(/^Next due date/);
  await pickDate('2026-05-17');
  await pressButton('Save subscription');

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { findEmergencyFund } from '../../src/database/emergencyFundRepository';
import { saveEmergencyFund } from '../../src/services/emergencyFundService';
import {
  advanceTimers,
  fillField,
  openDrawerItem,
  pickDate,
  pressButton,
  pressElement,
  renderApp,
} from '../helpers/renderApp';
import { buildFund, saveTestGoal } from '../helpers/savings';
import { saveTransactions } from '../helpers/testContext';

async function addContribution(amountText) {
  await pressButton('Add contribution');
  await fillField('Amount', amountText);
  await pressButton('Save contribution');
}

describe('emergency fund', () => {
  async function openFund(seed = (context) => saveEmergencyFund(context, buildFund())) {
    const context = await renderApp({ seed });
    await openDrawerItem('Emergency Fund');
    return context;
  }

  test('set-up offers the average monthly spending', async () => {
    await openFund((context) =>
      saveTransactions(context, [{ date: '2026-02-03', amount: 360000 }]),
    );
    await pressButton('Set up my fund');

    await pressButton('Use my average: €1,200.00');

    expect(screen.getByLabelText('Essential monthly expenses')).toHaveDisplayValue('1200.00');
  });

  test('25 months of cover is rejected inline', async () => {
    await openFund();
    await pressButton('Edit emergency fund');

    await fillField('Months to cover', '25');
    await pressButton('Save fund');

    expect(screen.getByText('Enter a whole number from 1 to 24.')).toBeOnTheScreen();
  });

  test('months to target is a dash without a planned contribution', async () => {
    await openFund();

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test('a contribution raises the months covered', async () => {
    await openFund();

    await addContribution('1000');

    expect(screen.getByText('2.5 months')).toBeOnTheScreen();
  });

  test('a double tap saves one contribution', async () => {
    const context = await openFund();
    await pressButton('Add contribution');
    await fillField('Amount', '10');
    const saveButton = screen.getByRole('button', { name: 'Save contribution' });

    fireEvent.press(saveButton);
    await advanceTimers(150);
    await pressElement(saveButton);

    expect((await findEmergencyFund(context.database)).currentSaved).toBe(151000);
  });

  test('Undo reverses a contribution', async () => {
    await openFund();
    await addContribution('1000');

    await pressButton('Undo');

    expect(screen.getByText('1.5 months')).toBeOnTheScreen();
  });

  test('a withdrawal above the savings is rejected inline', async () => {
    await openFund();

    await pressButton('Withdraw');
    await fillField('Amount', '1500.01');
    await pressButton('Save withdrawal');

    expect(screen.getByText('You can’t withdraw more than you have saved.')).toBeOnTheScreen();
  });

  test('deleting the fund returns to set-up', async () => {
    await openFund();
    await pressButton('Edit emergency fund');

    await pressButton('Delete');
    await pressElement(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

    expect(screen.getByText('Build your safety net')).toBeOnTheScreen();
  });
});

describe('goals', () => {
  async function openGoals(seed) {
    await renderApp({ seed });
    await openDrawerItem('Goals');
  }

  async function openGoalDetail() {
    await openGoals(saveTestGoal);
    await pressElement(screen.getByText('Bike'));
  }

  test('a new goal with a deadline shows the monthly amount needed', async () => {
    await openGoals();

    await pressButton('Create a goal');
    await fillField('Name', 'Piano');
    await fillField('Target', '600');
    await pressButton('Deadline: No deadline');
    await pickDate('2026-11-18');
    await pressButton('Save goal');

    expect(screen.getByText('€100.00 a month')).toBeOnTheScreen();
  });

  test('a blank name is rejected inline and the target is kept', async () => {
    await openGoals();

    await pressButton('Create a goal');
    await fillField('Target', '600');
    await pressButton('Save goal');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Target')).toHaveDisplayValue('600');
  });

  test('contributing the rest from the list moves the goal to achieved', async () => {
    await openGoals(saveTestGoal);

    await pressButton('Add to Bike');
    await pressButton('The rest · €600.00');
    await pressButton('Save contribution');

    expect(screen.getByText('Reached on 18 May')).toBeOnTheScreen();
  });

  test('reaching the target shows the achieved card', async () => {
    await openGoalDetail();

    await addContribution('600');

    expect(screen.getByRole('heading', { name: 'You did it!' })).toBeOnTheScreen();
  });

  test('removing a history entry lowers the progress', async () => {
    await openGoalDetail();

    await pressElement(screen.getByText('+€400.00'));
    await pressButton('Remove');

    expect(screen.getByRole('progressbar', { name: '0% saved' })).toBeOnTheScreen();
  });

  test('the dialog that removes a withdrawal says that savings go up', async () => {
    await openGoalDetail();
    await pressButton('Withdraw');
    await fillField('Amount', '50');
    await pressButton('Save withdrawal');

    await pressButton(/^Withdrawal/);

    expect(
      screen.getByText('Your savings will go up by the €50.00 you withdrew on 18 May.'),
    ).toBeOnTheScreen();
  });

  test('an edit shows on the detail screen', async () => {
    await openGoalDetail();

    await pressButton('More options');
    await pressButton('Edit goal');
    await fillField('Target', '800');
    await pressButton('Save goal');

    expect(screen.getByText('saved of €800.00')).toBeOnTheScreen();
  });

  test('deleting the last goal returns to the empty list', async () => {
    await openGoalDetail();

    await pressButton('More options');
    await pressButton('Delete goal');
    await pressButton('Delete');

    expect(screen.getByText('What are you saving for?')).toBeOnTheScreen();
  });

  test('Home shows goal progress', async () => {
    await renderApp({ seed: saveTestGoal });

    expect(screen.getByText('€400.00 of €1,000.00')).toBeOnTheScreen();
  });

  test('Home has no goals section without goals', async () => {
    await renderApp();

    expect(screen.queryByText('Savings goals')).toBeNull();
  });
});

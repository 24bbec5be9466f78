import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { completeOnboarding } from '../helpers/onboarding';
import { launchApp } from '../helpers/renderApp';

test('acceptance check 1: a fresh install ends on an empty Home with balance 0.00', async () => {
  await launchApp(createFakeAdapters('2026-05-18T09:30'));

  await completeOnboarding('EUR');

  expect(screen.getByTestId('balance')).toHaveTextContent('Balance€0.00');
  expect(screen.getByText('Add your first transaction')).toBeOnTheScreen();
});

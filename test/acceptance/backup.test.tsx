import { screen } from '@testing-library/react-native';

import { openDataScreen } from '../helpers/backupApp';

test('acceptance check 12: signed in and offline, "Back up now" is disabled with "No connection"', async () => {
  await openDataScreen({ seed: ({ networkMonitor }) => networkMonitor.setOnline(false) });

  expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

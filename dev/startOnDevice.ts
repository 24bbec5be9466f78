import { DevSettings } from 'react-native';

import { createDeviceAdapters } from '../src/adapters/expo/createDeviceAdapters';
import { registerApp } from '../src/startup/registerApp';
import { createDevBackupAdapters } from './backup/createDevBackupAdapters';
import { seedDatabase } from './sampleData/seedDatabase';

const deviceAdapters = createDeviceAdapters();
const adapters = { ...deviceAdapters, ...createDevBackupAdapters(deviceAdapters) };

for (const dataSet of ['sample', '100000']) {
  DevSettings.addMenuItem(`Load data set "${dataSet}" if there are no transactions`, async () => {
    await seedDatabase(adapters, { dataSet, currencyCode: 'EUR' });
    DevSettings.reload();
  });
}

registerApp(adapters);

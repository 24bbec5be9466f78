import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceAdapters } from '../src/adapters/expo/createDeviceAdapters';
import { registerApp } from '../src/startup/registerApp';
import { createDevBackupAdapters } from './backup/createDevBackupAdapters';
import { seedDatabase } from './sampleData/seedDatabase';

const deviceAdapters = createDeviceAdapters();
const adapters = { ...deviceAdapters, ...createDevBackupAdapters(deviceAdapters) };

async function loadDataSetAndReload(dataSet: string): Promise<void> {
  await seedDatabase(adapters, { dataSet, currencyCode: 'EUR' });
  await reloadAppAsync();
}

void registerDevMenuItems(
  ['sample', '100000'].map((dataSet) => ({
    name: `Load data set "${dataSet}" if there are no transactions`,
    callback: () => void loadDataSetAndReload(dataSet),
    shouldCollapse: true,
  })),
);

registerApp(adapters);

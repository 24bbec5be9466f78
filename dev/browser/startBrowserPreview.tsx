import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';

import { App } from '../../src/App';
import { seedDatabase } from '../sampleData/seedDatabase';
import { createBrowserAdapters } from './createBrowserAdapters';
import { previewOptions } from './previewOptions';
import { simulateFontScale } from './simulateFontScale';

const Preview = lazy(async () => {
  const adapters = await createBrowserAdapters();
  const { dataSet, currencyCode, sql } = previewOptions;
  if (dataSet !== null) await seedDatabase(adapters, { dataSet, currencyCode, sql });
  return { default: () => <App adapters={adapters} /> };
});

simulateFontScale();
registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));

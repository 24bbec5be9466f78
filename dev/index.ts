import { Platform } from 'react-native';

// Loaded on demand, because each platform's adapters import modules that the other cannot run.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') {
  require('./browser/startBrowserPreview');
} else {
  require('./startOnDevice');
}

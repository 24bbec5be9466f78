import { createDeviceAdapters } from './src/adapters/expo/createDeviceAdapters';
import { registerApp } from './src/startup/registerApp';

registerApp(createDeviceAdapters());

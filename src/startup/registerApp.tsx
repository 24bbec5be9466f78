import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '../adapters/adapters';
import { App } from '../App';

export function registerApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App adapters={adapters} />);
}

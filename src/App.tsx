import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import type { Adapters } from './adapters/adapters';
import { createDatabase } from './database/database';
import { CrashBoundary } from './screens/Crash';
import { LockGate } from './screens/Lock';
import { DatabaseGate } from './startup/DatabaseGate';
import { ThemeProvider } from './startup/ThemeProvider';
import { ServicesContext } from './store/hooks';
import { createStore } from './store/store';
import { FONT_ASSETS } from './theme/fonts';

function createRuntime(adapters: Adapters) {
  const context = { ...adapters, database: createDatabase(adapters.databaseFile) };
  const store = createStore(context);
  return { context, store, persistor: persistStore(store) };
}

export function App({ adapters }: { adapters: Adapters }) {
  const [{ context, store, persistor }] = useState(() => createRuntime(adapters));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <ServicesContext value={context}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <GestureHandlerRootView onLayout={hideSplashScreen}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeProvider>
                <LockGate>
                  <CrashBoundary>
                    <DatabaseGate />
                  </CrashBoundary>
                </LockGate>
              </ThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}

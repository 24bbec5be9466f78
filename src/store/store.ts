import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { getToday, type ServiceContext } from '../services/serviceContext';
import { baseApi } from './baseApi';
import { preferencesSlice } from './preferencesSlice';
import { createSessionState, sessionSlice } from './sessionSlice';

export function createStore(context: ServiceContext) {
  // timeout 0 disables the fallback that would replace slowly loading preferences with defaults.
  const persistConfig = { key: 'preferences', storage: context.preferenceStorage, timeout: 0 };
  return configureStore({
    reducer: combineReducers({
      preferences: persistReducer(persistConfig, preferencesSlice.reducer),
      session: sessionSlice.reducer,
      [baseApi.reducerPath]: baseApi.reducer,
    }),
    preloadedState: { session: createSessionState(getToday(context.clock)) },
    // The development checks traverse every cached page of records on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type RootState = ReturnType<AppStore['getState']>;
export type AppDispatch = AppStore['dispatch'];

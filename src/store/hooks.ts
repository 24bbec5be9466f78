import { createContext, useCallback, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { LocalDate } from '../domain/dates';
import type { Preferences } from '../domain/preferences';
import type { ServiceContext } from '../services/serviceContext';
import { updatePreferences } from './preferencesSlice';
import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(ServicesContext);
  if (context === null) throw new Error('useServiceContext requires a ServicesContext provider');
  return context;
}

export function useToday(): LocalDate {
  return useAppSelector((state) => state.session.today);
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useAppSelector((state): Preferences[Key] => (state.preferences as Preferences)[key]);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const dispatch = useAppDispatch();
  return useCallback((changes) => void dispatch(updatePreferences(changes)), [dispatch]);
}

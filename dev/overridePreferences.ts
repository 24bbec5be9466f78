import type { PreferenceStorage } from '../src/adapters/keyValueStorage';
import type { Preferences } from '../src/domain/preferences';

const STORAGE_KEY = 'persist:preferences';

/** Writes `preferences` in redux-persist's format, in which each value is serialized separately. */
export async function overridePreferences(
  storage: PreferenceStorage,
  preferences: Partial<Preferences>,
): Promise<void> {
  const serializedValues = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
  for (const [key, value] of Object.entries(preferences)) {
    serializedValues[key] = JSON.stringify(value);
  }
  await storage.setItem(STORAGE_KEY, JSON.stringify(serializedValues));
}

import type { PreferenceStorage } from '../../src/adapters/keyValueStorage';
import { overridePreferences } from '../overridePreferences';
import { previewOptions } from './previewOptions';

export function createBrowserKeyValueStorage(namespace: string): PreferenceStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${namespace}/${key}`),
    setItem: async (key, value) => localStorage.setItem(`${namespace}/${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${namespace}/${key}`),
  };
}

export async function createPreferenceStorage(): Promise<PreferenceStorage> {
  const storage = createBrowserKeyValueStorage('preferences');
  if (previewOptions.preferences !== null) {
    await overridePreferences(storage, JSON.parse(previewOptions.preferences));
  }
  return storage;
}

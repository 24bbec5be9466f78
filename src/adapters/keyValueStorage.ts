export interface KeyValueStorage<Key extends string> {
  getItem(key: Key): Promise<string | null>;
  setItem(key: Key, value: string): Promise<void>;
  removeItem(key: Key): Promise<void>;
}

export const SECURE_STORAGE_KEYS = ['pinCredential', 'pinAttempts', 'backupSession'] as const;

export type PreferenceStorage = KeyValueStorage<string>;
export type SecureStorage = KeyValueStorage<(typeof SECURE_STORAGE_KEYS)[number]>;

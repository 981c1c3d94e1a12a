import type { KeyValueStore } from '../adapters/keyValueStore';

export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'es'] as const;

export interface Preferences {
  appearance: (typeof APPEARANCE_PREFERENCES)[number];
  language: (typeof LANGUAGE_PREFERENCES)[number];
}

export const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', language: 'system' };

const PREFERENCES_KEY = 'preferences';

export async function loadPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const json = await keyValueStore.getItem(PREFERENCES_KEY);
  return { ...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}') };
}

export function savePreferences(
  keyValueStore: KeyValueStore,
  preferences: Preferences,
): Promise<void> {
  return keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}

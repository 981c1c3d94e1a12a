import { useLocales } from 'expo-localization';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import type { KeyValueStore } from '../adapters/keyValueStore';
import { findSupportedLanguage, type Language } from '../i18n';
import { useRequiredContext } from './useRequiredContext';
import { logHandledError } from '../services/logHandledError';
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  savePreferences,
  type Preferences,
} from '../services/preferences';

interface PreferencesValue {
  preferences: Preferences;
  /** The appearance in effect, with `system` resolved. */
  colorScheme: 'light' | 'dark';
  /** The language in effect, with `system` resolved. */
  language: Language;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

/** Renders nothing until the preferences are read, so that the first frame has the right theme. */
export function PreferencesProvider({
  keyValueStore,
  children,
}: PropsWithChildren<{ keyValueStore: KeyValueStore }>) {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const systemLanguage = findSupportedLanguage(useLocales().map((locale) => locale.languageCode));

  useEffect(() => {
    loadPreferences(keyValueStore).then(setPreferences, (error: unknown) => {
      logHandledError(error);
      setPreferences(DEFAULT_PREFERENCES);
    });
  }, [keyValueStore]);

  const value = useMemo<PreferencesValue | null>(
    () =>
      preferences && {
        preferences,
        colorScheme: preferences.appearance === 'system' ? systemScheme : preferences.appearance,
        language: preferences.language === 'system' ? systemLanguage : preferences.language,
        async updatePreferences(changes) {
          const updatedPreferences = { ...preferences, ...changes };
          await savePreferences(keyValueStore, updatedPreferences);
          setPreferences(updatedPreferences);
        },
      },
    [keyValueStore, preferences, systemLanguage, systemScheme],
  );

  return value && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesContext');
}

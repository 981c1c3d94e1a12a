import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { PaperProvider } from 'react-native-paper';

import type { Adapters } from '../adapters/adapters';
import { usePreferences } from '../contexts/PreferencesContext';
import { paperThemes } from '../theme/paperTheme';

/** Applies the appearance preference to Paper, the status bar and the system's own controls. */
export function ThemeProvider({
  setNativeAppearance,
  children,
}: PropsWithChildren<Pick<Adapters, 'setNativeAppearance'>>) {
  const { colorScheme, preferences } = usePreferences();

  useEffect(() => {
    setNativeAppearance(preferences.appearance);
  }, [setNativeAppearance, preferences.appearance]);

  return (
    <PaperProvider theme={paperThemes[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}

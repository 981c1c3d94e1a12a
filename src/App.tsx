import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { Adapters } from './adapters/adapters';
import { AppProviders } from './AppProviders';
import { fontAssets } from './theme/fonts';

const routeContext = require.context('../app');

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  // After a font error the app still starts, in the system font.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}

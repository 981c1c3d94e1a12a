import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type PropsWithChildren } from 'react';

import { useColors } from '../hooks/useColors';

const SCREEN_OPTIONS = {
  // Each screen draws its own header.
  headerShown: false,
  // On iOS 26 a swipe anywhere goes back, which would take strokes from the signature pad.
  fullScreenGestureEnabled: false,
};

export function StackNavigator({ children }: PropsWithChildren) {
  const { background } = useColors();
  // The navigator's own background shows around the screens during a transition.
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={SCREEN_OPTIONS}>{children}</Stack>
    </ThemeProvider>
  );
}

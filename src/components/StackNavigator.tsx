import { Stack } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useColors } from '../hooks/useColors';

/** Each screen draws its own header. */
export function StackNavigator({ children }: PropsWithChildren) {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // On iOS 26 a swipe anywhere goes back, which would take strokes from the signature pad.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      {children}
    </Stack>
  );
}

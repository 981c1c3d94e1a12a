import { Stack } from 'expo-router';

import { StackNavigator } from '../components/StackNavigator';
import { useEntitlementRefresh } from '../hooks/billing/useEntitlementRefresh';
import { useLaunchTasks } from '../hooks/useLaunchTasks';

export function RootLayout() {
  useLaunchTasks();
  useEntitlementRefresh();
  // Not a native modal, which would cover the app's toasts and dialogs on iOS.
  return (
    <StackNavigator>
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </StackNavigator>
  );
}

import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Adapters } from './adapters/adapters';
import { ThemeProvider } from './components/ThemeProvider';
import { OverlayBackground, ToastProvider } from './components/ui';
import { DependenciesContext } from './contexts/DependenciesContext';
import { PreferencesProvider } from './contexts/PreferencesContext';
import { useStartup } from './hooks/useStartup';
import { DatabaseErrorScreen } from './screens/DatabaseErrorScreen';
import { logHandledError } from './services/logHandledError';

type AppProvidersProps = PropsWithChildren<{ adapters: Adapters }>;

/** Queries read local storage: they need no network, and a failure will not pass by itself. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: logHandledError }),
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });
}

function DependenciesProvider({ adapters, children }: AppProvidersProps) {
  const { dependencies, hasFailed, retryStartup } = useStartup(adapters);
  if (hasFailed) return <DatabaseErrorScreen onRetry={retryStartup} />;
  return dependencies && <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

export function AppProviders({ adapters, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <PreferencesProvider keyValueStore={adapters.keyValueStore}>
            <ThemeProvider setNativeAppearance={adapters.setNativeAppearance}>
              <ToastProvider>
                <DependenciesProvider adapters={adapters}>
                  <OverlayBackground>{children}</OverlayBackground>
                </DependenciesProvider>
              </ToastProvider>
            </ThemeProvider>
          </PreferencesProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

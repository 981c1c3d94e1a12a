import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Adapters } from '../adapters/adapters';
import { openDependencies, type Dependencies } from '../services/dependencies';
import { logHandledError } from '../services/logHandledError';

/** Opens the database behind the splash screen. `retryStartup` opens it again after a failure. */
export function useStartup(adapters: Adapters) {
  const [dependencies, setDependencies] = useState<Dependencies | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const isOpening = dependencies === null && !hasFailed;

  useEffect(() => {
    if (!isOpening) {
      SplashScreen.hide();
      return;
    }
    openDependencies(adapters).then(setDependencies, (error: unknown) => {
      logHandledError(error);
      setHasFailed(true);
    });
  }, [adapters, isOpening]);

  return { dependencies, hasFailed, retryStartup: () => setHasFailed(false) };
}

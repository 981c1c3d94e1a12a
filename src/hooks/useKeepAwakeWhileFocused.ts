import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { logHandledError } from '../services/logHandledError';

/** `useKeepAwake` would last while another screen covers this one, which stays mounted. */
export function useKeepAwakeWhileFocused(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(logHandledError);
      return () => {
        activation.then(() => deactivateKeepAwake(tag)).catch(logHandledError);
      };
    }, [tag]),
  );
}

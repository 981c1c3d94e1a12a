import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useToast } from '../contexts/ToastContext';
import { logHandledError } from '../services/logHandledError';

export interface Action<Args extends unknown[] = []> {
  start: (...args: Args) => void;
  isRunning: boolean;
}

/**
 * Wraps the asynchronous work behind a control. `start` does nothing while `task` runs, so a
 * second tap never repeats it. A rejection shows `failureMessage` as a toast. Every query is
 * invalidated afterwards, so that each screen shows what `task` stored.
 */
export function useAction<Args extends unknown[]>(
  task: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): Action<Args> {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit two taps that arrive before the next render.
  const isLockedRef = useRef(false);

  async function runTask(args: Args) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } catch (error) {
      logHandledError(error);
      showToast(failureMessage);
    } finally {
      void queryClient.invalidateQueries();
      isLockedRef.current = false;
      setIsRunning(false);
    }
  }

  return { start: (...args) => void runTask(args), isRunning };
}

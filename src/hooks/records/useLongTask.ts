import { useEffect, useRef, useState } from 'react';

import { useToast } from '../../contexts/ToastContext';
import {
  createTaskMonitor,
  TaskCanceledError,
  type TaskMonitor,
  type TaskProgress,
} from '../../services/export/taskMonitor';

export interface LongTask {
  /** Null unless a task is running and has taken long enough to report. */
  progress: TaskProgress | null;
  /** Resolves to null when the task is canceled. */
  runTask: <Result>(task: (monitor: TaskMonitor) => Promise<Result>) => Promise<Result | null>;
  cancelTask: () => void;
}

/** Tracks one task at a time, and cancels it when the screen closes. */
export function useLongTask(canceledMessage: string): LongTask {
  const showToast = useToast();
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    progress,
    cancelTask: () => controllerRef.current?.abort(),
    async runTask(task) {
      controllerRef.current = new AbortController();
      try {
        return await task(createTaskMonitor(controllerRef.current.signal, setProgress));
      } catch (error) {
        if (!(error instanceof TaskCanceledError)) throw error;
        showToast(canceledMessage);
        return null;
      } finally {
        setProgress(null);
      }
    },
  };
}

/** The longest that a task keeps the JavaScript thread before it lets a frame or a tap through. */
const YIELD_INTERVAL_MS = 50;

export interface TaskProgress {
  stage: 'checking' | 'copying' | 'saving';
  /** Counted in deals. */
  completedCount: number;
  totalCount: number;
}

export class TaskCanceledError extends Error {}

/** Connects a long task to the screen that shows and cancels it. */
export interface TaskMonitor {
  setProgress(progress: TaskProgress): void;
  /** Call between units of work. Rejects with `TaskCanceledError` once the task is canceled. */
  yieldControl(): Promise<void>;
}

/** Calls `onProgress` only when it yields, so a task that ends at once reports none. */
export function createTaskMonitor(
  signal?: AbortSignal,
  onProgress?: (progress: TaskProgress) => void,
): TaskMonitor {
  let latestProgress: TaskProgress | null = null;
  let lastYieldTime = performance.now();
  return {
    setProgress(progress) {
      latestProgress = progress;
    },
    async yieldControl() {
      if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
        if (latestProgress) onProgress?.(latestProgress);
        // File reads and writes are synchronous, so awaiting them never reaches the event loop.
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldTime = performance.now();
      }
      if (signal?.aborted) throw new TaskCanceledError('The task was canceled by its signal');
    },
  };
}

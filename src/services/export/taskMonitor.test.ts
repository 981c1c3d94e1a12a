import { createTaskMonitor, TaskCanceledError } from './taskMonitor';

const PROGRESS = { stage: 'copying', completedCount: 3, totalCount: 9 } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createTaskMonitor', () => {
  it.each([
    [49, []],
    [50, [[PROGRESS]]],
  ])('after %i ms of work, reports %j', async (durationMs, expectedCalls) => {
    const onProgress = jest.fn();
    const monitor = createTaskMonitor(undefined, onProgress);
    monitor.setProgress(PROGRESS);
    jest.advanceTimersByTime(durationMs);

    await Promise.all([monitor.yieldControl(), jest.runAllTimersAsync()]);

    expect(onProgress.mock.calls).toEqual(expectedCalls);
  });

  it('lets a cancellation that waits in the event loop through', async () => {
    const controller = new AbortController();
    const monitor = createTaskMonitor(controller.signal);
    jest.advanceTimersByTime(50);
    setTimeout(() => controller.abort(), 0);

    const result = Promise.all([monitor.yieldControl(), jest.runAllTimersAsync()]);

    await expect(result).rejects.toThrow(TaskCanceledError);
  });
});

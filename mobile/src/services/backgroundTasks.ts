import { ApiError } from '../api/ApiError';

/** Logs `error` unless it is a failed request, which the next sync repeats. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof ApiError)) console.error(error);
}

/** Lets `task` finish without a caller that waits for it. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch(reportUnexpectedError);
}

/**
 * Returns a trigger that never runs `task` twice at once. All triggers during a run share one
 * further run, so each caller's promise settles after a run that started after its call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let nextRun: Promise<void> | null = null;

  return function requestRun(): Promise<void> {
    if (!currentRun) {
      currentRun = task().finally(() => (currentRun = null));
      return currentRun;
    }
    nextRun ??= Promise.allSettled([currentRun]).then(() => {
      nextRun = null;
      return requestRun();
    });
    return nextRun;
  };
}

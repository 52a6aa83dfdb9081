import type { Clock } from '../services/types';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface RetryingTask {
  /** Runs the task now, or after the run in progress, whose input may be outdated. Never rejects. */
  run(): Promise<void>;
  /** Joins the run in progress, or starts one unless a failure's retry delay is still running. */
  runIfDue(): Promise<void>;
  /** The reason for which the last run failed, or null if it succeeded. */
  getLastError(): unknown;
}

/** Runs `task` one call at a time, with exponential backoff after each rejection. */
export function createRetryingTask(clock: Clock, task: () => Promise<void>): RetryingTask {
  let currentRun: Promise<void> | null = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTime = 0;
  let lastError: unknown = null;

  function resetBackoff(): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    retryTime = 0;
    lastError = null;
  }

  function extendBackoff(error: unknown): void {
    lastError = error;
    retryTime = clock.getMonotonicTime() + retryDelayMs;
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function runOnce(): Promise<void> {
    currentRun ??= task()
      .then(resetBackoff, extendBackoff)
      .finally(() => {
        currentRun = null;
      });
    return currentRun;
  }

  return {
    run() {
      resetBackoff();
      return currentRun ? currentRun.then(runOnce) : runOnce();
    },
    async runIfDue() {
      if (currentRun || clock.getMonotonicTime() >= retryTime) await runOnce();
    },
    getLastError: () => lastError,
  };
}

/** Like `Promise.all`, but rejects only after every operation has settled. */
export async function runAll(operations: Promise<void>[]): Promise<void> {
  await Promise.allSettled(operations);
  await Promise.all(operations);
}

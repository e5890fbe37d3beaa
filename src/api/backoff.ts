const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

interface Backoff {
  /** Calls `retry` after a delay that doubles with each call since the last `reset`. */
  schedule(retry: () => void): void;
  isScheduled(): boolean;
  /** Cancels the scheduled retry and returns to the initial delay. */
  reset(): void;
}

export function createBackoff(): Backoff {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    schedule(retry) {
      // The jitter spreads the reconnections of all phones after a server restart.
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
      failureCount += 1;
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        retry();
      }, delayMs);
    },
    isScheduled: () => timer !== undefined,
    reset() {
      clearTimeout(timer);
      timer = undefined;
      failureCount = 0;
    },
  };
}

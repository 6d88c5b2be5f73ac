export const TICK_INTERVAL_MS = 250;

export interface Timeout {
  restart(): void;
  cancel(): void;
}

/**
 * Calls `onTimeout` after `timeoutMs` of running time. It counts ticks instead of reading the clock, so the time for
 * which the JS thread is blocked does not count: the awaited event may be queued behind the timer.
 */
export function startTimeout(timeoutMs: number, onTimeout: () => void): Timeout {
  let elapsedMs = 0;
  const interval = setInterval(() => {
    elapsedMs += TICK_INTERVAL_MS;
    if (elapsedMs < timeoutMs) return;
    clearInterval(interval);
    onTimeout();
  }, TICK_INTERVAL_MS);
  return {
    restart() {
      elapsedMs = 0;
    },
    cancel: () => clearInterval(interval),
  };
}

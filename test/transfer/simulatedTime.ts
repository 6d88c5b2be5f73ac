const STEP_MS = 10;
const DEFAULT_TIMEOUT_MS = 4 * 60_000;

/** Runs each test of the calling file on fake timers. */
export function installSimulatedTime() {
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
  afterEach(() => void jest.useRealTimers());
}

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Advances simulated time until `isMet` returns true. It throws after `timeoutMs`, which is how a hang shows. */
export async function advanceUntil(isMet: () => boolean, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  for (await flushPromises(); !isMet(); await flushPromises()) {
    if (Date.now() > deadline) throw new Error(`The condition was not met within timeoutMs ${timeoutMs}`);
    if (jest.getTimerCount() > 0) jest.advanceTimersToNextTimer();
    else jest.advanceTimersByTime(STEP_MS);
  }
}

export async function advanceUntilSettled<TResult>(promise: Promise<TResult>, timeoutMs?: number) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceUntil(() => isSettled, timeoutMs);
  return promise;
}

export function advanceTime(durationMs: number) {
  return advanceUntilSettled(new Promise((resolve) => setTimeout(resolve, durationMs)), durationMs);
}

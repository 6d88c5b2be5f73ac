import { createEmitter } from '../../domain/emitter';
import { startTimeout } from './timeout';

/** A condition variable. */
export interface Condition {
  /** Resolves when `isMet` returns true or `timeoutMs` passes. After `fail`, it rejects unless `isMet` returns true. */
  waitUntil: (isMet: () => boolean, timeoutMs?: number) => Promise<void>;
  /** Has every waiter evaluate its predicate again. */
  notify: () => void;
  fail: (error: Error) => void;
}

export function createCondition(): Condition {
  const changes = createEmitter();
  let failure: Error | null = null;

  function waitUntil(isMet: () => boolean, timeoutMs?: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timeout = timeoutMs === undefined ? null : startTimeout(timeoutMs, () => settleWait(null));
      const unsubscribe = changes.subscribe(evaluatePredicate);

      function settleWait(error: Error | null): void {
        timeout?.cancel();
        unsubscribe();
        if (error) reject(error);
        else resolve();
      }

      function evaluatePredicate(): void {
        if (isMet()) settleWait(null);
        else if (failure) settleWait(failure);
      }

      evaluatePredicate();
    });
  }

  return {
    waitUntil,
    notify: () => changes.emit(),
    fail(error) {
      failure ??= error;
      changes.emit();
    },
  };
}

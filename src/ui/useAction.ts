import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { JobCancelledError } from '../domain/jobs';
import { describeError } from '../i18n/describeError';
import { useToasts } from './toasts/ToastProvider';

export interface Action<TArguments extends unknown[] = []> {
  /** Keeps its identity across renders. */
  run: (...actionArguments: TArguments) => void;
  isRunning: boolean;
}

/** Wraps what a tap does. A call is ignored while the previous one runs, and a failure is shown as a toast. */
export function useAction<TArguments extends unknown[]>(
  perform: (...actionArguments: TArguments) => Promise<unknown>,
): Action<TArguments> {
  const { showErrorToast } = useToasts();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunningRef = useRef(false);
  const performRef = useRef(perform);
  useLayoutEffect(() => {
    performRef.current = perform;
  });

  const run = useCallback(
    (...actionArguments: TArguments) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      performRef
        .current(...actionArguments)
        .catch((error: unknown) => {
          if (!(error instanceof JobCancelledError)) showErrorToast(describeError(error));
        })
        .finally(() => {
          isRunningRef.current = false;
          setIsRunning(false);
        });
    },
    [showErrorToast],
  );

  return { run, isRunning };
}

import { useEffect, useRef } from 'react';
import type { Confirmation } from './sheets/ConfirmSheet';
import { useSheets } from './sheets/useSheets';

/**
 * Returns a function that asks whether to stop a running job. When `isRunning` changes or the caller unmounts, the
 * sheet closes and the function resolves false.
 */
export function useStopConfirmation(isRunning: boolean, confirmation: Confirmation): () => Promise<boolean> {
  const { askConfirmation } = useSheets();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), [isRunning]);

  return function confirmStop() {
    controllerRef.current = new AbortController();
    return askConfirmation({ tone: 'danger', ...confirmation }, { signal: controllerRef.current.signal });
  };
}

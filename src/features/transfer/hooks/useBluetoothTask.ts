import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Unsubscribe } from '../../../domain/emitter';
import { BluetoothError } from '../../../platform/bluetooth';
import { useServices } from '../../../store/services';

type BluetoothStatus = { stage: 'starting' | 'running' } | { stage: 'failed'; error: unknown };

export interface BluetoothTask {
  status: BluetoothStatus;
  retry: () => void;
}

type StartTask = (onError: (error: unknown) => void) => Unsubscribe;

/**
 * Requests access for `role`, then runs a scan or an advertisement while the screen is focused and `isEnabled` is true.
 * It follows the radio's power state. `startTask` must be memoized.
 */
export function useBluetoothTask(
  role: { requestAccess(): Promise<void> },
  isEnabled: boolean,
  startTask: StartTask,
): BluetoothTask {
  const { bleCentral, system } = useServices();
  const isActive = useIsFocused() && isEnabled;
  const [status, setStatus] = useState<BluetoothStatus>({ stage: 'starting' });
  const { stage } = status;
  const problem = status.stage === 'failed' && status.error instanceof BluetoothError ? status.error.problem : null;
  const retry = useCallback(() => setStatus({ stage: 'starting' }), []);

  if (!isActive && stage !== 'starting') setStatus({ stage: 'starting' });

  useEffect(() => {
    if (!isActive || stage !== 'starting') return undefined;
    let isCurrent = true;
    role.requestAccess().then(
      () => isCurrent && setStatus({ stage: 'running' }),
      (error: unknown) => isCurrent && setStatus({ stage: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isActive, stage, role]);

  useEffect(() => {
    if (stage !== 'running') return undefined;
    return startTask((error) => setStatus({ stage: 'failed', error }));
  }, [stage, startTask]);

  useEffect(() => {
    if (stage !== 'running' && problem !== 'poweredOff') return undefined;
    return bleCentral.onPowerChange((isPoweredOn) => {
      if (!isPoweredOn) setStatus({ stage: 'failed', error: new BluetoothError('poweredOff') });
      else if (problem === 'poweredOff') retry();
    });
  }, [stage, problem, bleCentral, retry]);

  // No event reports that Location was switched on.
  useEffect(() => (problem === 'locationOff' ? system.onForeground(retry) : undefined), [problem, system, retry]);

  return { status, retry };
}

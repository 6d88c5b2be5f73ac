import type { TransferProgress } from '../../../protocol/session';
import type { ServiceContext } from '../../../services/context';
import { TYPICAL_BYTES_PER_SECOND } from './estimates';

const MIN_UPDATE_INTERVAL_MS = 200;
const MIN_MEASUREMENT_DURATION_MS = 2000;

export interface TimedProgress extends TransferProgress {
  remainingSeconds: number;
}

/** Returns a progress listener that adds the remaining time, and calls `onUpdate` only a few times a second. */
export function createProgressTracker(
  { system }: Pick<ServiceContext, 'system'>,
  totalByteCount: number,
  onUpdate: (progress: TimedProgress) => void,
): (progress: TransferProgress) => void {
  /** The first report on the current transport. */
  let baseline: (TransferProgress & { time: number }) | undefined;
  let lastUpdateTime = -Infinity;

  return (progress) => {
    const time = system.getCurrentTime();
    const remainingByteCount = totalByteCount - progress.byteCount;
    if (baseline?.transport !== progress.transport) baseline = { ...progress, time };
    if (remainingByteCount > 0 && Math.abs(time - lastUpdateTime) < MIN_UPDATE_INTERVAL_MS) return;
    lastUpdateTime = time;

    const elapsedMs = time - baseline.time;
    const measuredByteCount = progress.byteCount - baseline.byteCount;
    const bytesPerSecond =
      elapsedMs >= MIN_MEASUREMENT_DURATION_MS && measuredByteCount > 0
        ? (measuredByteCount / elapsedMs) * 1000
        : TYPICAL_BYTES_PER_SECOND[progress.transport];
    onUpdate({ ...progress, remainingSeconds: remainingByteCount / bytesPerSecond });
  };
}

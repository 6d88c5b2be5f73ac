import { waitForDelay } from './delay';

const MAX_BLOCKING_TIME_MS = 40;
const ITEMS_PER_CLOCK_CHECK = 50;

/** Options of a long job. A job that is aborted rejects with `JobCancelledError` before it changes anything. */
export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The job was aborted through its signal');
    this.name = 'JobCancelledError';
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new JobCancelledError();
}

let lastYieldTime = 0;

/** Lets the UI render and handle input when `MAX_BLOCKING_TIME_MS` have passed since any job last did so. */
export async function yieldIfDue(): Promise<void> {
  if (Math.abs(Date.now() - lastYieldTime) < MAX_BLOCKING_TIME_MS) return;
  await waitForDelay(0);
  lastYieldTime = Date.now();
}

/** `Array.forEach` for long lists: yields to the event loop, reports progress and honors cancellation. */
export async function forEachWithYield<TItem>(
  items: readonly TItem[],
  visitItem: (item: TItem, index: number) => void,
  { signal, onProgress }: JobOptions = {},
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_CLOCK_CHECK) {
    if (startIndex > 0) await yieldIfDue();
    throwIfCancelled(signal);
    const batch = items.slice(startIndex, startIndex + ITEMS_PER_CLOCK_CHECK);
    batch.forEach((item, offset) => visitItem(item, startIndex + offset));
    onProgress?.(startIndex + batch.length, items.length);
  }
}

/** `Array.map` with the behavior of `forEachWithYield`. */
export async function mapWithYield<TItem, TResult>(
  items: readonly TItem[],
  mapItem: (item: TItem, index: number) => TResult,
  options?: JobOptions,
): Promise<TResult[]> {
  const results: TResult[] = [];
  await forEachWithYield(items, (item, index) => results.push(mapItem(item, index)), options);
  return results;
}

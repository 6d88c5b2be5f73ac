/** Rejects when `operation` is still pending after `timeoutMs`. The operation itself is not cancelled. */
export function applyTimeout<TResult>(
  operation: Promise<TResult>,
  timeoutMs: number,
  operationName: string,
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`${operationName} exceeded timeoutMs ${timeoutMs}`)), timeoutMs);
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export type SerialQueue = <TResult>(task: () => Promise<TResult>) => Promise<TResult>;

function discardOutcome(): void {}

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createSerialQueue(): SerialQueue {
  let lastTask = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The queue must not keep a result, which can hold a whole book, in memory.
    lastTask = result.then(discardOutcome, discardOutcome);
    return result;
  };
}

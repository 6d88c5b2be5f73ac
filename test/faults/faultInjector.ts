/**
 * - `failBeforeEffect`: the operation rejects and does nothing.
 * - `failAfterEffect`: it takes effect and then rejects, like a COMMIT whose frames reached the log but not `fsync`.
 * - `terminate`: it takes effect and never returns, because the system has ended the app.
 */
export type FaultKind = 'failBeforeEffect' | 'failAfterEffect' | 'terminate';

export interface Fault {
  kind: FaultKind;
  /** Counts the database and file operations of the action, from 1. */
  operationNumber: number;
}

export type Outcome =
  { status: 'resolved'; result: unknown } | { status: 'rejected'; error: unknown } | { status: 'terminated' };

type Operation = (...parameters: unknown[]) => Promise<unknown>;

export function createFaultInjector() {
  let operationCount = 0;
  let activeFault: Fault | undefined;
  let reportTermination: () => void;

  async function runOperation(performOperation: () => Promise<unknown>) {
    operationCount += 1;
    if (operationCount !== activeFault?.operationNumber) return performOperation();
    const { kind, operationNumber } = activeFault;
    if (kind !== 'failBeforeEffect') await performOperation();
    if (kind === 'terminate') return new Promise(() => reportTermination());
    throw new Error(`ENOSPC: injected at operationNumber ${operationNumber}`);
  }

  /** Returns a copy of `adapter` whose `methodNames` are counted and can fail. */
  function wrapAdapter<TAdapter extends object>(adapter: TAdapter, methodNames: (keyof TAdapter)[]): TAdapter {
    const methods = methodNames.map((name) => [
      name,
      (...parameters: unknown[]) => runOperation(() => (adapter[name] as Operation)(...parameters)),
    ]);
    return { ...adapter, ...Object.fromEntries(methods) };
  }

  async function runAction(action: () => Promise<unknown>, fault?: Fault) {
    operationCount = 0;
    activeFault = fault;
    const outcome = await new Promise<Outcome>((resolve) => {
      reportTermination = () => resolve({ status: 'terminated' });
      action().then(
        (result) => resolve({ status: 'resolved', result }),
        (error: unknown) => resolve({ status: 'rejected', error }),
      );
    });
    return { outcome, operationCount };
  }

  return { wrapAdapter, runAction };
}

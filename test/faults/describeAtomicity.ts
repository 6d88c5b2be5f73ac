import type { FakeDevice } from '../../dev/fakes/nodeDevice';
import { describeError } from '../../src/i18n/describeError';
import { errors } from '../../src/i18n/en/errors';
import type { SeededData } from '../seedEveryTable';
import { readStoredData } from '../storedData';
import { createFaultRunner, type FaultRunner, type PrepareAction } from './faultRunner';

export type PerformAction = (device: FakeDevice, data: SeededData) => Promise<unknown>;

/** Declares the fault tests of actions that need a setup, such as the change that an Undo reverses. */
export function describePreparedAtomicity(prepareActionByName: Record<string, PrepareAction>) {
  describe.each(Object.entries(prepareActionByName))('%s', (_name, prepareAction) => {
    let runner: FaultRunner;

    beforeAll(async () => {
      runner = await createFaultRunner(prepareAction);
      // An action that changes nothing would pass every test below.
      expect(runner.dataAfter).not.toEqual(runner.dataBefore);
    });

    test('completes, or explains the error and changes nothing, when any operation fails', () =>
      runner.forEachFault('failBeforeEffect', async (outcome) => {
        const isRejected = outcome.status === 'rejected';
        expect(await readStoredData(runner.device)).toEqual(isRejected ? runner.dataBefore : runner.dataAfter);
        if (isRejected) expect(describeError(outcome.error)).toBe(errors.diskFull);
      }));

    test('is applied wholly or not at all when any operation fails after taking effect', () =>
      runner.forEachFault('failAfterEffect', async () => {
        expect([runner.dataBefore, runner.dataAfter]).toContainEqual(await readStoredData(runner.device));
      }));

    test('is applied wholly or not at all when the app is terminated after any operation', () =>
      runner.forEachFault('terminate', async () => {
        expect([runner.dataBefore, runner.dataAfter]).toContainEqual(await readStoredData(await runner.restartApp()));
      }));
  });
}

/** Declares the fault tests of actions that run on the data of `seedEveryTable`. */
export function describeAtomicity(performActionByName: Record<string, PerformAction>) {
  for (const [name, performAction] of Object.entries(performActionByName)) {
    describePreparedAtomicity({ [name]: async (device, data) => () => performAction(device, data) });
  }
}

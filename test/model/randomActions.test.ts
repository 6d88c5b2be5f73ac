import fc from 'fast-check';
import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { seedEveryTable } from '../seedEveryTable';
import { createCheckpoint, createUuidSequence } from '../storedData';
import { ACTION_NAMES, startAppSession } from './appSession';
import { expectConsistentRows, expectNoMissingFiles, expectRemindersOnSchedule } from './invariants';
import { createRetentionModel } from './model';

const SEED = Number(process.env.MODEL_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 60);
const TIMEOUT_PER_SEQUENCE_MS = 5000;
const START_TIME = new Date('2027-01-09T07:00').getTime();

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...ACTION_NAMES),
  randomNumbers: fc.noShrink(fc.array(fc.nat(999), { minLength: 24, maxLength: 24 })),
});
const sequenceArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }));

test(
  'no sequence of user actions loses a contact or breaks an invariant',
  async () => {
    const device = await createFakeDevice();
    const resetDevice = await createCheckpoint(device);

    const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
      await resetDevice();
      device.crypto.createUuid = createUuidSequence();
      const session = await startAppSession(device, START_TIME);
      await seedEveryTable(device);
      const model = createRetentionModel();
      await model.recordStep(device);

      for (const { actionName, randomNumbers } of steps) {
        const purgedContacts = await session.performAction(actionName, randomNumbers);

        const lostTokens = await model.recordStep(device, purgedContacts);
        expect(lostTokens).toEqual([]);
        await expectConsistentRows(device);
        await expectNoMissingFiles(device);
        await expectRemindersOnSchedule(device);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);

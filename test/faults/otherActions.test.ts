import { toHex } from '@exodus/bytes/hex.js';
import { finishBulkSend, moveToDelivery, startBulkSend } from '../../src/features/messages/services/bulkSendActions';
import {
  addStarterTemplates,
  deleteTemplate,
  duplicateTemplate,
  saveTemplate,
} from '../../src/features/messages/services/templateActions';
import { deletePackage, markPackageRead } from '../../src/features/received/services/packageActions';
import { receivePackage } from '../../src/features/transfer/services/receivePackage';
import { failInterruptedTransfers, recordSentPackage } from '../../src/features/transfer/services/sentHistory';
import type { ChunkSink } from '../../src/protocol/packageStream/packageDecoder';
import { encodePackage } from '../../src/protocol/packageStream/packageEncoder';
import type { IncomingTransfer } from '../../src/protocol/receiver/incomingTransfer';
import type { ServiceContext } from '../../src/services/context';
import { updateSettings } from '../../src/services/settings';
import { buildContact } from '../factories';
import { readStoredData } from '../storedData';
import { describeAtomicity, describePreparedAtomicity } from './describeAtomicity';
import { createFaultRunner } from './faultRunner';

const OFFER = {
  packageId: '6f1c1d0e-3b7a-4c55-8a11-0d5e7c9b2f40',
  deviceName: 'Bo’s phone',
  bookName: 'Choir',
  isSelection: false,
  itemCount: 1,
  photoCount: 1,
  byteCount: 300,
};

/** Returns a transfer that delivers one contact with a photo, without a radio. */
async function createIncomingTransfer({ crypto }: ServiceContext) {
  const photoBytes = Uint8Array.of(7, 8);
  const contacts = [buildContact({ firstName: 'Dee', photoHash: toHex(await crypto.digestSha256(photoBytes)) })];
  const photo = { byteCount: photoBytes.length, readBytes: async () => photoBytes };
  const chunks = await encodePackage({ name: OFFER.bookName, groups: [], contacts }, [photo]);

  async function accept(sink: ChunkSink) {
    const documentChunk = await chunks.readChunk(0, chunks.byteCount);
    await sink.writeChunk(documentChunk);
    await sink.writeChunk(await chunks.readChunk(documentChunk.length, chunks.byteCount));
    await sink.commit();
  }
  return { offer: OFFER, accept } as IncomingTransfer;
}

describe('transfers', () => {
  describeAtomicity({
    'opening a package': (device, { receivedPackage }) => markPackageRead(device, receivedPackage.id),
    'deleting a package': (device, { receivedPackage }) => deletePackage(device, receivedPackage),
  });
  describePreparedAtomicity({
    'receiving a package': async (device) => {
      const transfer = await createIncomingTransfer(device);
      return () => receivePackage(device, transfer);
    },
    'marking interrupted transfers as failed': async (device) => {
      await recordSentPackage(device, OFFER, 'Bo’s phone', 'transferring');
      return () => failInterruptedTransfers(device);
    },
  });

  test('a failure to record a sent package keeps the previous record and does not stop the transfer', async () => {
    const runner = await createFaultRunner(async (device) => {
      await recordSentPackage(device, OFFER, 'Bo’s phone', 'offered');
      return () => recordSentPackage(device, OFFER, 'Bo’s phone', 'transferring');
    });

    await runner.forEachFault('failBeforeEffect', async (outcome) => {
      expect(outcome.status).toBe('resolved');
      expect(await readStoredData(runner.device)).toEqual(runner.dataBefore);
    });
  });
});

describe('messages', () => {
  describeAtomicity({
    'editing a template': (device, { template }) => saveTemplate(device, { ...template, body: 'Hello' }, template.id),
    'duplicating a template': (device, { template }) => duplicateTemplate(device, template),
    'deleting a template': (device, { template }) => deleteTemplate(device, template.id),
    'replacing an unfinished send': (device, { message, recipients }) =>
      startBulkSend(device, { ...message, mode: 'batch' }, recipients),
    'skipping a recipient': (device) => moveToDelivery(device, 1),
    'finishing a send': (device) => finishBulkSend(device),
  });
  describePreparedAtomicity({
    'adding the starter templates': async (device, { template }) => {
      await deleteTemplate(device, template.id);
      return () => addStarterTemplates(device);
    },
  });
});

describe('settings', () => {
  describeAtomicity({
    'changing settings': (device) => updateSettings(device, { deleteProtection: false, trashRetentionDays: 7 }),
  });
});

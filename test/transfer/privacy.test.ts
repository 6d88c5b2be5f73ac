import { joinWifiNetwork } from '../../dev/fakes/radios';
import type { Frame } from '../../dev/fakes/radios/frames';
import { preparePackage } from '../../src/features/transfer/services/preparePackage';
import { decodePacket } from '../../src/protocol/bluetooth/packets';
import {
  buildWifiSizedContacts,
  captureFrames,
  createScenario,
  expectCompletion,
  finishTransfer,
  joinPayloads,
  reachOffer,
  runTransfer,
  type Scenario,
} from './scenario';
import { advanceTime, advanceUntilSettled, installSimulatedTime } from './simulatedTime';

installSimulatedTime();

/** Reassembles the Bluetooth stream of one direction, as an eavesdropper would. */
function joinStreamBytes(frames: Frame[], type: 'write' | 'notification') {
  const packets = frames.map((frame) => (frame.type === type ? decodePacket(frame.packet) : null));
  return Buffer.concat(packets.flatMap((packet) => (packet?.type === 'data' ? [packet.payload] : [])));
}

test.each([
  ['the receiver has accepted', ({ receiveFlow }: Scenario) => receiveFlow.answerOffer('accepted')],
  ['the sender has confirmed the code', ({ sendFlow }: Scenario) => sendFlow.confirmCode()],
])('sends nothing after the offer when only %s', async (_, decide) => {
  const scenario = await createScenario();
  await reachOffer(scenario);
  const frames = captureFrames(scenario.sender);

  decide(scenario);
  await advanceTime(30_000);

  expect(joinStreamBytes(frames, 'write')).toHaveLength(0);
});

test('describes a single contact in the offer by counts only', async () => {
  const { sender, book } = await createScenario({ contacts: [{ firstName: 'Zelda', phone: '+12025550143' }] });
  const scope = { kind: 'selection', bookId: book.id, contactIds: book.contacts.map(({ id }) => id) } as const;

  const { offer } = await advanceUntilSettled(
    preparePackage(sender, { scope, includePhotos: false, includeNotes: true }, 'Ann’s phone'),
  );

  expect(JSON.stringify(offer)).not.toMatch(/Zelda|2025550143/);
});

test('puts no name, number, document or photo bytes in any captured packet', async () => {
  const scenario = await createScenario({ contacts: buildWifiSizedContacts() });
  const { sender, receiver, book } = scenario;
  joinWifiNetwork(sender, receiver);
  const request = { scope: { kind: 'book', bookId: book.id }, includePhotos: true, includeNotes: true } as const;
  const { chunks } = await advanceUntilSettled(preparePackage(sender, request, 'Ann’s phone'));
  const documentSample = await chunks.readChunk(20, 12);
  const photoSample = await chunks.readChunk(chunks.byteCount - 100, 12);
  const frames = captureFrames(sender, receiver);

  await runTransfer(scenario);

  const capture = Buffer.concat([
    joinStreamBytes(frames, 'write'),
    joinStreamBytes(frames, 'notification'),
    joinPayloads(frames, 'tcpData'),
  ]);
  const secrets = ['Person', '2025550001', '"Work"', 'Ann’s phone', 'Bo’s phone', documentSample, photoSample];
  expect(capture.length).toBeGreaterThan(chunks.byteCount);
  expect(secrets.filter((secret) => capture.includes(Buffer.from(secret)))).toEqual([]);
});

test('uses no nonce twice under one key, across a retry and a change of transport', async () => {
  const scenario = await createScenario({ contacts: buildWifiSizedContacts() });
  joinWifiNetwork(scenario.sender, scenario.receiver);
  const keyNoncePairs: string[] = [];
  for (const { crypto } of [scenario.sender, scenario.receiver]) {
    const { createCipher } = crypto;
    crypto.createCipher = async (key) => {
      const cipher = await createCipher(key);
      return {
        ...cipher,
        encrypt(nonce, plaintext) {
          keyNoncePairs.push(`${key} ${nonce}`);
          return cipher.encrypt(nonce, plaintext);
        },
      };
    };
  }
  await reachOffer(scenario);
  scenario.sendFlow.cancel();
  await finishTransfer(scenario);

  await runTransfer(scenario);

  await expectCompletion(scenario);
  expect(new Set(keyNoncePairs).size).toBe(keyNoncePairs.length);
});

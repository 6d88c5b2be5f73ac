import { joinWifiNetwork } from '../../dev/fakes/radios';
import { listPackages } from '../../src/database/transferPackages';
import { createConnector } from '../../src/protocol/bluetooth/connector';
import type { Message, Offer } from '../../src/protocol/messages';
import { encodePackage } from '../../src/protocol/packageStream/packageEncoder';
import { runSenderHandshake } from '../../src/protocol/security/handshake';
import { openSecureChannel } from '../../src/protocol/security/secureChannel';
import { createTransferLink } from '../../src/protocol/transferLink';
import { buildContact } from '../factories';
import { createScenario, expectNothingStored, getOutcomes, type Scenario } from './scenario';
import { advanceTime, advanceUntil, advanceUntilSettled, installSimulatedTime } from './simulatedTime';

installSimulatedTime();

const OFFER: Omit<Offer, 'byteCount'> = {
  packageId: '123e4567-e89b-42d3-a456-426614174000',
  deviceName: 'Ann’s phone',
  bookName: 'Work',
  isSelection: false,
  itemCount: 1,
  photoCount: 0,
};

function openStream({ sender, peer }: Scenario) {
  return advanceUntilSettled(createConnector(sender.bleCentral, sender.crypto)(peer));
}

/** Offers a valid package of one contact through the lower layers, so that a test can send anything next. */
async function createScriptedSender() {
  const scenario = await createScenario();
  const { crypto } = scenario.sender;
  const content = { name: 'Work', groups: [], contacts: [buildContact({ firstName: 'Ann' })] };
  const bytes = await (await advanceUntilSettled(encodePackage(content, []))).readChunk(0, Infinity);
  const stream = await openStream(scenario);
  const secrets = await advanceUntilSettled(runSenderHandshake(stream, crypto));
  const channel = await openSecureChannel(stream, secrets.deriveChannelKeys(0), crypto);

  async function sendMessage(message: Message) {
    void channel.send(message);
    await advanceTime(1000);
  }

  /** Replaces each later record with the result of `alterRecord`. */
  function interceptRecords(alterRecord: (record: Uint8Array) => Uint8Array) {
    const { write } = stream;
    stream.write = (record) => write(alterRecord(record));
  }

  await sendMessage({ type: 'offer', offer: { ...OFFER, byteCount: bytes.length } });
  return { scenario, bytes, stream, sendMessage, interceptRecords };
}

async function createAcceptedSender() {
  const scriptedSender = await createScriptedSender();
  scriptedSender.scenario.receiveFlow.answerOffer('accepted');
  return scriptedSender;
}

async function expectRefusal(scenario: Scenario, expectedReason: string) {
  expect(getOutcomes(scenario).receiver).toBe(expectedReason);
  await expectNothingStored(scenario);
}

test('stores the package of a scripted sender that follows the protocol', async () => {
  const { scenario, bytes, sendMessage } = await createAcceptedSender();

  await sendMessage({ type: 'data', offset: 0, bytes });

  expect(getOutcomes(scenario).receiver).toBe('completed');
});

test('fails on an altered record', async () => {
  const { scenario, bytes, sendMessage, interceptRecords } = await createAcceptedSender();
  interceptRecords((record) => record.map((byte, index) => byte ^ Number(index === 20)));

  await sendMessage({ type: 'data', offset: 0, bytes });

  await expectRefusal(scenario, 'corrupted');
});

test('fails on a replayed record', async () => {
  const { scenario, bytes, sendMessage, interceptRecords } = await createAcceptedSender();
  interceptRecords((record) => Buffer.concat([record, record]));

  await sendMessage({ type: 'data', offset: 0, bytes: bytes.subarray(0, 10) });

  await expectRefusal(scenario, 'corrupted');
});

test('fails on a truncated record that another one follows', async () => {
  const { scenario, bytes, sendMessage, interceptRecords } = await createAcceptedSender();
  interceptRecords((record) => record.subarray(0, -1));

  await sendMessage({ type: 'data', offset: 0, bytes: bytes.subarray(0, 10) });
  await sendMessage({ type: 'data', offset: 10, bytes: bytes.subarray(10) });

  await expectRefusal(scenario, 'corrupted');
});

test('fails on a truncated final record', async () => {
  const { scenario, bytes, stream, sendMessage, interceptRecords } = await createAcceptedSender();
  interceptRecords((record) => record.subarray(0, -1));

  await sendMessage({ type: 'data', offset: 0, bytes });
  stream.close();
  await advanceTime(1000);

  await expectRefusal(scenario, 'disconnected');
});

test('refuses data before acceptance', async () => {
  const { scenario, bytes, sendMessage } = await createScriptedSender();

  await sendMessage({ type: 'data', offset: 0, bytes });

  await expectRefusal(scenario, 'corrupted');
});

test('refuses a package that is larger than its offer', async () => {
  const { scenario, bytes, sendMessage } = await createAcceptedSender();

  await sendMessage({ type: 'data', offset: 0, bytes: Buffer.concat([bytes, Uint8Array.of(0)]) });

  await expectRefusal(scenario, 'tooLarge');
});

test('refuses data that skips part of the package', async () => {
  const { scenario, bytes, sendMessage } = await createAcceptedSender();

  await sendMessage({ type: 'data', offset: 1, bytes: bytes.subarray(1) });

  await expectRefusal(scenario, 'corrupted');
});

test('refuses a repeated Wi-Fi attempt number, which would repeat nonces', async () => {
  const { scenario, sendMessage } = await createAcceptedSender();

  await sendMessage({ type: 'wifiRequest', attemptNumber: 1, endpoint: null });
  await sendMessage({ type: 'wifiRequest', attemptNumber: 1, endpoint: null });

  await expectRefusal(scenario, 'corrupted');
});

test('does not pass an address that is not private to the transport', async () => {
  const { scenario, sendMessage } = await createAcceptedSender();
  joinWifiNetwork(scenario.receiver);
  const connect = jest.spyOn(scenario.receiver.tcpNetwork, 'connect');

  await sendMessage({ type: 'wifiRequest', attemptNumber: 1, endpoint: { host: '203.0.113.7', port: 50_000 } });

  expect(connect).not.toHaveBeenCalled();
});

test('refuses a photo that does not have the hash that the document names', async () => {
  const { sender, receiver, peer, receiveFlow } = await createScenario();
  const content = { name: 'Work', groups: [], contacts: [buildContact({ photoHash: 'a'.repeat(64) })] };
  const photo = { byteCount: 1, readBytes: async () => Uint8Array.of(1) };
  const chunks = await advanceUntilSettled(encodePackage(content, [photo]));
  const offer = { ...OFFER, photoCount: 1, byteCount: chunks.byteCount };
  const transfer = await advanceUntilSettled(createTransferLink(sender).offer(peer, offer));
  receiveFlow.answerOffer('accepted');
  transfer.confirmCode();

  await expect(advanceUntilSettled(transfer.send(chunks))).rejects.toMatchObject({ reason: 'corrupted' });
  expect(await listPackages(receiver.database, 'received')).toEqual([]);
});

test('reports a sender with a newer protocol version, and answers with its own', async () => {
  const scenario = await createScenario();
  const stream = await openStream(scenario);

  void stream.write(Uint8Array.of(2));

  expect(await advanceUntilSettled(stream.read(1))).toEqual(Uint8Array.of(1));
  expect(scenario.advertisingErrors).toMatchObject([{ reason: 'peerNewer' }]);
});

test('stops advertising after five abandoned handshakes', async () => {
  const scenario = await createScenario();

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) (await openStream(scenario)).close();
  await advanceUntil(() => !scenario.receiver.blePeripheral.isAdvertising(), 5000);

  expect(scenario.advertisingErrors).toMatchObject([{ reason: 'tooManyAttempts' }]);
});

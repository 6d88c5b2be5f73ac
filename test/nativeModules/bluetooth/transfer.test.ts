import type { BookContent } from '../../../src/domain/book';
import type { OperatingSystem } from '../../../src/platform/system';
import type { Peer } from '../../../src/protocol/bluetooth/discovery';
import { createPackageDecoder } from '../../../src/protocol/packageStream/packageDecoder';
import { encodePackage } from '../../../src/protocol/packageStream/packageEncoder';
import type { IncomingTransfer } from '../../../src/protocol/receiver/incomingTransfer';
import { createTransferLink } from '../../../src/protocol/transferLink';
import { buildContact, buildContacts } from '../../factories';
import { loadCryptoAdapter } from '../expoCrypto';
import { advanceUntilSettled, createPhonePair, PAIRINGS } from './phones';

const PHOTO_BYTES = Uint8Array.from({ length: 6000 }, (_, index) => index * 7);
const CONTENT: BookContent = {
  name: 'Choir',
  groups: [],
  contacts: [buildContact({ firstName: '伟', lastName: '张', photoHash: 'a'.repeat(64) }), ...buildContacts(100)],
};

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function createTransferPair(senderSystem: OperatingSystem, receiverSystem: OperatingSystem) {
  const { sender, receiver } = await createPhonePair(senderSystem, receiverSystem);
  const senderCrypto = loadCryptoAdapter(senderSystem);
  const senderLink = createTransferLink({ ...sender, crypto: senderCrypto });
  const receiverLink = createTransferLink({ ...receiver, crypto: loadCryptoAdapter(receiverSystem) });
  const store = { stagePhoto: jest.fn(), storeContent: jest.fn() };

  async function offerPackage() {
    const incomingTransfer = new Promise<IncomingTransfer>((onOffer, onError) =>
      receiverLink.advertise({ advertisementId: 'K7F2', deviceName: 'Bo', onOffer, onError }),
    );
    const [peer] = await new Promise<Peer[]>((onPeers, onError) => senderLink.discover({ onPeers, onError }));
    const photo = { byteCount: PHOTO_BYTES.length, readBytes: async () => PHOTO_BYTES };
    const chunks = await encodePackage(CONTENT, [photo]);
    const outgoing = await senderLink.offer(peer as Peer, {
      packageId: senderCrypto.createUuid(),
      deviceName: 'Ann',
      bookName: CONTENT.name,
      isSelection: false,
      itemCount: CONTENT.contacts.length,
      photoCount: 1,
      byteCount: chunks.byteCount,
    });
    return { chunks, outgoing, incoming: await incomingTransfer };
  }

  /** Returns the outcomes of the sender and of the receiver. */
  async function runTransfer(onReceiverProgress?: () => void) {
    const { chunks, outgoing, incoming } = await advanceUntilSettled(offerPackage());
    outgoing.confirmCode();
    const sink = createPackageDecoder(incoming.offer, store);
    const outcomes = Promise.allSettled([outgoing.send(chunks), incoming.accept(sink, onReceiverProgress)]);
    return (await advanceUntilSettled(outcomes)).map(({ status }) => status);
  }

  return { sender, receiver, store, runTransfer };
}

describe.each(PAIRINGS)('a transfer from %s to %s', (senderSystem, receiverSystem) => {
  test.each([23, 517])('stores the exact package when the receiver’s MTU is %i', async (mtu) => {
    const { receiver, store, runTransfer } = await createTransferPair(senderSystem, receiverSystem);
    receiver.radio.maxMtu = mtu;

    const outcomes = await runTransfer();

    expect(outcomes).toEqual(['fulfilled', 'fulfilled']);
    expect(store.stagePhoto.mock.calls).toEqual([[0, PHOTO_BYTES]]);
    expect(store.storeContent.mock.calls).toMatchObject([[CONTENT]]);
  });

  test('fails on both sides and stores nothing when Bluetooth is switched off', async () => {
    const { sender, store, runTransfer } = await createTransferPair(senderSystem, receiverSystem);
    sender.radio.maxMtu = 23;

    const outcomes = await runTransfer(() => sender.radio.setState('PoweredOff'));

    expect(outcomes).toEqual(['rejected', 'rejected']);
    expect(store.storeContent).not.toHaveBeenCalled();
  });
});

test('a transfer from Android completes after two connection failures with GATT status 133', async () => {
  const { sender, runTransfer } = await createTransferPair('android', 'ios');
  sender.radio.remainingConnectFailureCount = 2;

  expect(await runTransfer()).toEqual(['fulfilled', 'fulfilled']);
});

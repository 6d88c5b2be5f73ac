import { createFakeDevice, type FakeDevice } from '../../dev/fakes/nodeDevice';
import { putInRange } from '../../dev/fakes/radios';
import type { Frame } from '../../dev/fakes/radios/frames';
import { createSeededBytes } from '../../dev/fakes/radios/random';
import { listPackages } from '../../src/database/transferPackages';
import type { PackageRequest } from '../../src/domain/transferPackage';
import { getTransferLink } from '../../src/features/transfer/services/sharedTransferLink';
import { createReceiveFlow } from '../../src/features/transfer/services/receiveFlow';
import { createSendFlow } from '../../src/features/transfer/services/sendFlow';
import { readBookDocument } from '../../src/services/bookDocuments';
import { getPhotoPath } from '../../src/services/filePaths';
import { toOutgoingContact } from '../../src/services/scopeContent';
import { buildContacts, seedBook, type ContactValues } from '../factories';
import { advanceUntil, advanceUntilSettled } from './simulatedTime';

export const ADVERTISEMENT_ID = 'K7F2';

interface ScenarioOptions extends Partial<PackageRequest> {
  contacts?: ContactValues[];
  usesRealTime?: boolean;
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export function buildContactsWithPhotos(contactCount: number, photoByteCount: number) {
  return buildContacts(contactCount).map((contact, index) => ({
    ...contact,
    photoBytes: createSeededBytes(photoByteCount, index),
  }));
}

/** Returns contacts whose package is large enough for Wi-Fi, and small enough to raise no warning. */
export function buildWifiSizedContacts() {
  return buildContactsWithPhotos(8, 20_000);
}

/** Ann's Android phone is about to send the book "Work" to Bo's iPhone, which is advertising. */
export async function createScenario({
  contacts = buildContactsWithPhotos(6, 2000),
  usesRealTime = false,
  ...options
}: ScenarioOptions = {}) {
  const sender = await createFakeDevice('android');
  const receiver = await createFakeDevice('ios');
  putInRange(sender, receiver);
  sender.radio.conditions.bytesPerSecond = 10_000;
  const resizeImage = sender.images.resizeImage;
  sender.images.resizeImage = async () => ({ bytes: new Uint8Array(), isResized: false });
  const seeding = seedBook(sender, { contacts });
  const book = await (usesRealTime ? seeding : advanceUntilSettled(seeding));

  const receiveFlow = createReceiveFlow(receiver);
  const advertisingErrors: unknown[] = [];
  const stopAdvertising = getTransferLink(receiver).advertise({
    advertisementId: ADVERTISEMENT_ID,
    deviceName: 'Bo’s phone',
    onOffer: receiveFlow.handleOffer,
    onError: (error) => advertisingErrors.push(error),
  });

  const peer = { deviceId: receiver.radio.deviceId, advertisementId: ADVERTISEMENT_ID, proximity: 'nearby' } as const;
  const scope = { kind: 'book', bookId: book.id } as const;
  const request = { scope, includePhotos: true, includeNotes: true, ...options };
  const sendFlow = createSendFlow(sender, request, peer, 'Ann’s phone');
  const enableResizing = () => void (sender.images.resizeImage = resizeImage);
  return { sender, receiver, book, peer, sendFlow, receiveFlow, advertisingErrors, stopAdvertising, enableResizing };
}

/** Returns each side's stage, or its failure reason when it has failed. */
export function getOutcomes({ sendFlow, receiveFlow }: Scenario) {
  const [sender, receiver] = [sendFlow.store.getState(), receiveFlow.store.getState()].map((state) =>
    state.stage === 'failed' ? state.failure.reason : state.stage,
  );
  return { sender, receiver };
}

function hasEnded({ sendFlow, receiveFlow }: Scenario) {
  return (
    ['completed', 'failed'].includes(sendFlow.store.getState().stage) &&
    ['completed', 'failed', 'waiting'].includes(receiveFlow.store.getState().stage)
  );
}

/** Starts or retries the transfer, and advances until both phones show the code. */
export async function reachOffer(scenario: Scenario) {
  void scenario.sendFlow.advance();
  await advanceUntil(() => Object.values(getOutcomes(scenario)).every((outcome) => outcome === 'offered'));
}

/** Starts or retries the transfer, with users who confirm the code and accept as soon as they are asked. */
export function startTransfer({ sendFlow, receiveFlow }: Scenario) {
  sendFlow.store.subscribe((state) => {
    if (state.stage === 'offered' && !state.isCodeConfirmed) queueMicrotask(sendFlow.confirmCode);
  });
  receiveFlow.store.subscribe((state) => {
    if (state.stage === 'offered') queueMicrotask(() => receiveFlow.answerOffer('accepted'));
  });
  return sendFlow.advance();
}

export async function finishTransfer(scenario: Scenario, timeoutMs?: number) {
  await advanceUntil(() => hasEnded(scenario), timeoutMs);
  return getOutcomes(scenario);
}

export function runTransfer(scenario: Scenario) {
  void startTransfer(scenario);
  return finishTransfer(scenario);
}

/** Starts the transfer, and advances until the receiver has at least one photo but not all. */
export async function reachFirstPhoto(scenario: Scenario) {
  void startTransfer(scenario);
  await advanceUntil(() => scenario.receiver.files.listAllPaths().length > 0);
}

/** Returns a list that grows with every frame that `devices` send. */
export function captureFrames(...devices: FakeDevice[]) {
  const frames: Frame[] = [];
  for (const { radio } of devices) {
    radio.interceptFrame = (frame) => {
      frames.push(frame);
      return [frame];
    };
  }
  return frames;
}

export function joinPayloads(frames: Frame[], type: 'write' | 'notification' | 'tcpData') {
  const payloads = frames
    .filter((frame) => frame.type === type)
    .flatMap((frame) => ('packet' in frame ? [frame.packet] : 'bytes' in frame ? [frame.bytes] : []));
  return Buffer.concat(payloads);
}

export async function readReceivedContent(receiver: FakeDevice) {
  const packages = await listPackages(receiver.database, 'received');
  expect(packages).toHaveLength(1);
  return readBookDocument(receiver, packages[0]?.payloadPath ?? '');
}

/** Asserts that the receiver holds one package, with the book's contacts and photo bytes. */
export async function expectExactPackage({ sender, receiver, book }: Scenario) {
  const { name, contacts } = await readReceivedContent(receiver);
  expect(name).toBe(book.name);
  expect(contacts).toEqual(book.contacts.map(({ bookId, updatedAt, deletedAt, ...data }) => toOutgoingContact(data)));
  for (const path of contacts.flatMap(({ photoHash }) => (photoHash ? [getPhotoPath(photoHash)] : []))) {
    expect(Buffer.compare(await receiver.files.readBytes(path), await sender.files.readBytes(path))).toBe(0);
  }
}

export async function expectNothingStored({ receiver }: Scenario) {
  expect(await listPackages(receiver.database, 'received')).toEqual([]);
  expect(receiver.files.listAllPaths()).toEqual([]);
}

export async function expectCompletion(scenario: Scenario) {
  expect(getOutcomes(scenario)).toEqual({ sender: 'completed', receiver: 'completed' });
  await expectExactPackage(scenario);
}

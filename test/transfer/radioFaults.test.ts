import { getTransferLink } from '../../src/features/transfer/services/sharedTransferLink';
import type { Peer } from '../../src/protocol/bluetooth/discovery';
import {
  ADVERTISEMENT_ID,
  captureFrames,
  createScenario,
  expectCompletion,
  finishTransfer,
  reachFirstPhoto,
  runTransfer,
  type Scenario,
} from './scenario';
import { advanceTime, installSimulatedTime } from './simulatedTime';

// The faults are numbered as in docs/protocol.md. Faults 8 and 9 are in wifi.test.ts.
installSimulatedTime();

function startDiscovery({ sender }: Scenario) {
  const discovery = { peers: [] as Peer[] };
  getTransferLink(sender).discover({ onPeers: (peers) => (discovery.peers = peers), onError: jest.fn() });
  return discovery;
}

test('fault 1: connects on the third attempt after GATT status 133', async () => {
  const scenario = await createScenario();
  scenario.sender.radio.conditions.failingConnectCount = 2;

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('fault 1: reports the peer as unreachable after four attempts', async () => {
  const scenario = await createScenario();
  scenario.sender.radio.conditions.failingConnectCount = 10;

  expect((await runTransfer(scenario)).sender).toBe('unreachable');
  expect(scenario.sender.radio.conditions.failingConnectCount).toBe(6);
});

test.each([
  { faultNumber: 2, mtu: 23, expectedSize: 20 },
  { faultNumber: 3, mtu: 517, expectedSize: 512 },
  { faultNumber: 4, mtu: 185, expectedSize: 182 },
])(
  'fault $faultNumber: completes at MTU $mtu with packets of up to $expectedSize bytes',
  async ({ mtu, expectedSize }) => {
    const scenario = await createScenario();
    scenario.sender.radio.conditions.mtu = mtu;
    const frames = captureFrames(scenario.sender, scenario.receiver);

    await runTransfer(scenario);

    await expectCompletion(scenario);
    expect(Math.max(...frames.map((frame) => ('packet' in frame ? frame.packet.length : 0)))).toBe(expectedSize);
  },
);

test('fault 5: completes when 30% of the packets are lost in both directions', async () => {
  const scenario = await createScenario();
  scenario.sender.radio.conditions.lossRate = 0.3;
  scenario.receiver.radio.conditions.lossRate = 0.3;

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('fault 6: removes an iPhone from the list of an Android phone when it enters the background', async () => {
  const scenario = await createScenario();
  const discovery = startDiscovery(scenario);
  await advanceTime(1000);
  expect(discovery.peers).toHaveLength(1);

  scenario.receiver.radio.conditions.isInBackground = true;
  await advanceTime(10_000);

  expect(discovery.peers).toEqual([]);
});

test('fault 6: fails both sides when the receiver goes silent without a disconnect event', async () => {
  const scenario = await createScenario();
  await reachFirstPhoto(scenario);

  scenario.receiver.radio.joinMedium(null);

  expect(await finishTransfer(scenario, 25_000)).toEqual({ sender: 'disconnected', receiver: 'disconnected' });
});

test('fault 7: lists a peer once, under its new address, after it rotates', async () => {
  const scenario = await createScenario();
  const discovery = startDiscovery(scenario);
  await advanceTime(1000);

  scenario.receiver.radio.deviceId = 'rotated';
  await advanceTime(1000);

  expect(discovery.peers).toMatchObject([{ advertisementId: ADVERTISEMENT_ID, deviceId: 'rotated' }]);
});

test('fault 7: reaches a peer that rotated its address after it was chosen', async () => {
  const scenario = await createScenario();
  scenario.receiver.radio.deviceId = 'rotated';

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('fault 10: completes even if notifications overwrite some writes', async () => {
  const scenario = await createScenario();
  scenario.sender.radio.conditions.overwriteRate = 0.3;

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('ignores another central that writes under the same connection id', async () => {
  const scenario = await createScenario();
  scenario.sender.radio.interceptFrame = (frame) =>
    frame.type === 'write' ? [frame, { ...frame, centralId: 'other', packet: frame.packet.slice(0, 5) }] : [frame];

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('completes when every packet arrives twice', async () => {
  const scenario = await createScenario();
  scenario.sender.radio.conditions.duplicationRate = 1;
  scenario.receiver.radio.conditions.duplicationRate = 1;

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('completes when the first notifications precede the subscription', async () => {
  const scenario = await createScenario();
  scenario.sender.radio.conditions.missedNotificationCount = 4;

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

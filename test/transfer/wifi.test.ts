import { joinWifiNetwork } from '../../dev/fakes/radios';
import type { RadioConditions } from '../../dev/fakes/radios/conditions';
import type { Frame } from '../../dev/fakes/radios/frames';
import {
  buildWifiSizedContacts,
  captureFrames,
  createScenario,
  expectCompletion,
  expectNothingStored,
  finishTransfer,
  joinPayloads,
  reachOffer,
  runTransfer,
  startTransfer,
  type Scenario,
} from './scenario';
import { advanceTime, advanceUntil, installSimulatedTime } from './simulatedTime';

installSimulatedTime();

const MOST_OF_PACKAGE_BYTE_COUNT = 100_000;

async function createWifiScenario(sender: Partial<RadioConditions> = {}, receiver: Partial<RadioConditions> = {}) {
  const scenario = await createScenario({ contacts: buildWifiSizedContacts() });
  joinWifiNetwork(scenario.sender, scenario.receiver);
  Object.assign(scenario.sender.radio.conditions, { bytesPerSecond: 2000 }, sender);
  Object.assign(scenario.receiver.radio.conditions, receiver);
  return scenario;
}

/** Runs the transfer to completion, and returns the number of bytes that the sender wrote to TCP. */
async function measureTcpBytes(scenario: Scenario) {
  const frames = captureFrames(scenario.sender);
  await runTransfer(scenario);
  await expectCompletion(scenario);
  return joinPayloads(frames, 'tcpData').length;
}

/** Applies `alterSegment` to the sender's TCP segments from the fifth on. */
function interceptSegments({ sender }: Scenario, alterSegment: (frame: Frame & { type: 'tcpData' }) => Frame[]) {
  let segmentCount = 0;
  sender.radio.interceptFrame = (frame) =>
    frame.type === 'tcpData' && ++segmentCount >= 5 ? alterSegment(frame) : [frame];
}

test.each<[string, Partial<RadioConditions>, Partial<RadioConditions>]>([
  ['both phones are on one network', {}, {}],
  ['the sender hosts the hotspot', { wifiAddress: null, isHotspotHost: true }, {}],
  ['the receiver hosts the hotspot', {}, { wifiAddress: null, isHotspotHost: true }],
  ['the sender may not open connections (fault 8)', { canOpenTcp: false }, {}],
  ['the network has no internet (fault 9)', { hasInternet: false, canAcceptTcp: false }, { hasInternet: false }],
])('moves a large package to TCP when %s', async (_, senderConditions, receiverConditions) => {
  const scenario = await createWifiScenario(senderConditions, receiverConditions);

  expect(await measureTcpBytes(scenario)).toBeGreaterThan(MOST_OF_PACKAGE_BYTE_COUNT);
});

test('fault 8: completes over Bluetooth under AP isolation', async () => {
  const scenario = await createWifiScenario({ canOpenTcp: false, canAcceptTcp: false });

  expect(await measureTcpBytes(scenario)).toBe(0);
});

test('opens no socket for a small package', async () => {
  const scenario = await createScenario();
  joinWifiNetwork(scenario.sender, scenario.receiver);

  expect(await measureTcpBytes(scenario)).toBe(0);
});

test('continues over Bluetooth when the TCP connection closes', async () => {
  const scenario = await createWifiScenario();
  interceptSegments(scenario, ({ socketId }) => [{ type: 'tcpClose', socketId }]);

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('continues over Bluetooth when the TCP connection goes silent', async () => {
  const scenario = await createWifiScenario();
  interceptSegments(scenario, () => []);

  await runTransfer(scenario);

  await expectCompletion(scenario);
});

test('fails when a record is altered on TCP', async () => {
  const scenario = await createWifiScenario();
  interceptSegments(scenario, (frame) => [
    { ...frame, bytes: frame.bytes.map((byte, index) => byte ^ Number(index === 9)) },
  ]);

  expect(await runTransfer(scenario)).toEqual({ sender: 'corrupted', receiver: 'corrupted' });
  await expectNothingStored(scenario);
});

test('closes a socket that lacks the session keys, and still accepts the peer', async () => {
  const scenario = await createWifiScenario();
  const foreignSocket = { setListener: jest.fn(), write: jest.fn(), close: jest.fn() };
  const { listen } = scenario.receiver.tcpNetwork;
  scenario.receiver.tcpNetwork.listen = (host, onSocket) => {
    onSocket(foreignSocket);
    return listen(host, onSocket);
  };

  expect(await measureTcpBytes(scenario)).toBeGreaterThan(MOST_OF_PACKAGE_BYTE_COUNT);
  expect(foreignSocket.close).toHaveBeenCalled();
  expect(foreignSocket.write).not.toHaveBeenCalled();
});

test('does not listen on an address that is not private', async () => {
  const scenario = await createWifiScenario({ wifiAddress: '203.0.113.1' }, { wifiAddress: '203.0.113.2' });
  const listenSpies = [scenario.sender, scenario.receiver].map(({ tcpNetwork }) => jest.spyOn(tcpNetwork, 'listen'));

  await runTransfer(scenario);

  for (const listen of listenSpies) expect(listen).not.toHaveBeenCalled();
});

test('does not listen before the code is confirmed', async () => {
  const scenario = await createWifiScenario();
  const listen = jest.spyOn(scenario.receiver.tcpNetwork, 'listen');
  await reachOffer(scenario);

  scenario.receiveFlow.answerOffer('accepted');
  await advanceTime(10_000);

  expect(listen).not.toHaveBeenCalled();
});

test('stops listening when the transfer ends', async () => {
  const scenario = await createWifiScenario({ canOpenTcp: false });
  void startTransfer(scenario);
  await advanceUntil(scenario.receiver.tcpNetwork.isListening);

  scenario.receiveFlow.cancel();
  await finishTransfer(scenario, 3000);

  expect(scenario.receiver.tcpNetwork.isListening()).toBe(false);
});

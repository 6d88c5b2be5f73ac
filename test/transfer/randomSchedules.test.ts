import { joinWifiNetwork } from '../../dev/fakes/radios';
import { createSeededRandom } from '../../dev/fakes/radios/random';
import {
  buildContactsWithPhotos,
  createScenario,
  expectExactPackage,
  expectNothingStored,
  runTransfer,
  type Scenario,
} from './scenario';
import { advanceUntil, installSimulatedTime } from './simulatedTime';

const SCHEDULE_COUNT = Number(process.env.TRANSFER_SCHEDULE_COUNT ?? 40);

interface Incident {
  /** Whether the transfer must still complete. */
  isSurvivable: boolean;
  apply: (scenario: Scenario) => void;
}

const INCIDENTS: Incident[] = [
  { isSurvivable: true, apply: ({ sender }) => sender.radio.blockThread(5000) },
  { isSurvivable: true, apply: ({ receiver }) => receiver.radio.blockThread(5000) },
  { isSurvivable: false, apply: ({ sender }) => sender.radio.connectionLoss.emit() },
  { isSurvivable: false, apply: ({ receiver }) => receiver.radio.setPoweredOn(false) },
  { isSurvivable: false, apply: ({ receiver }) => receiver.radio.joinMedium(null) },
  { isSurvivable: true, apply: ({ sender }) => void (sender.radio.conditions.overwriteRate = 0.05) },
  { isSurvivable: false, apply: ({ sendFlow }) => sendFlow.cancel() },
  { isSurvivable: false, apply: ({ stopAdvertising }) => stopAdvertising() },
];

installSimulatedTime();

/** Draws the radio conditions, the point at which TCP goes silent, and an incident at a random frame. */
async function createRandomSchedule(seed: number) {
  const getRandom = createSeededRandom(seed);
  const pickInteger = (limit: number) => Math.floor(getRandom() * limit);
  const pickValue = <TValue>(values: TValue[]) => values[pickInteger(values.length)] as TValue;

  const usesWifi = getRandom() < 0.3;
  const scenario = await createScenario({
    contacts: buildContactsWithPhotos(5, usesWifi ? 21_000 : pickInteger(2000)),
  });
  const { sender, receiver } = scenario;
  if (usesWifi) joinWifiNetwork(sender, receiver);
  Object.assign(sender.radio.conditions, {
    mtu: pickValue(usesWifi ? [185, 517] : [23, 185, 247, 517]),
    failingConnectCount: pickInteger(2),
    missedNotificationCount: pickInteger(3),
  });

  const incident = pickValue(INCIDENTS);
  const incidentFrameNumber = 1 + pickInteger(pickValue([30, 120, 600]));
  const segmentLimit = pickInteger(40);
  let frameCount = 0;
  let segmentCount = 0;
  for (const { radio } of [sender, receiver]) {
    radio.getRandom = getRandom;
    radio.conditions.lossRate = pickValue([0, 0.02, 0.1, 0.2]);
    radio.conditions.duplicationRate = pickValue([0, 0.1, 0.5]);
    radio.conditions.canOpenTcp = getRandom() < 0.8;
    radio.interceptFrame = (frame) => {
      if (++frameCount === incidentFrameNumber) queueMicrotask(() => incident.apply(scenario));
      return frame.type === 'tcpData' && ++segmentCount > segmentLimit ? [] : [frame];
    };
  }
  return { scenario, mustComplete: () => incident.isSurvivable || frameCount < incidentFrameNumber };
}

test.each(Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1))(
  'schedule %i stores the exact package or nothing, and both sides end',
  async (seed) => {
    const { scenario, mustComplete } = await createRandomSchedule(seed);

    const outcomes = await runTransfer(scenario);

    if (mustComplete()) expect(outcomes.sender).toBe('completed');
    if (outcomes.sender === 'completed') expect(outcomes.receiver).toBe('completed');
    scenario.stopAdvertising();
    await advanceUntil(() => jest.getTimerCount() === 0, 30_000);
    await (outcomes.receiver === 'completed' ? expectExactPackage(scenario) : expectNothingStored(scenario));
    expect([scenario.sender, scenario.receiver].some(({ tcpNetwork }) => tcpNetwork.isListening())).toBe(false);
  },
);

import { createFakeDevice } from '../../dev/fakes/nodeDevice';
import { putInRange } from '../../dev/fakes/radios';
import { listPackages } from '../../src/database/transferPackages';
import { getTransferLink } from '../../src/features/transfer/services/sharedTransferLink';
import { preparePackage } from '../../src/features/transfer/services/preparePackage';
import { failInterruptedTransfers } from '../../src/features/transfer/services/sentHistory';
import { seedBook } from '../factories';
import {
  buildContactsWithPhotos,
  createScenario,
  expectCompletion,
  expectNothingStored,
  finishTransfer,
  getOutcomes,
  reachFirstPhoto,
  reachOffer,
  runTransfer,
  startTransfer,
  type Scenario,
} from './scenario';
import { advanceTime, advanceUntil, advanceUntilSettled, installSimulatedTime } from './simulatedTime';

installSimulatedTime();

async function listSentStates({ sender }: Scenario) {
  return (await listPackages(sender.database, 'sent')).map(({ state }) => state);
}

async function reachAcceptance(scenario: Scenario) {
  await reachOffer(scenario);
  scenario.receiveFlow.answerOffer('accepted');
  await advanceTime(1000);
}

describe('decisions', () => {
  test('shows the same six-digit code on both phones', async () => {
    const scenario = await createScenario();

    await reachOffer(scenario);

    const code = scenario.receiveFlow.store.getState().transfer?.code;
    expect(code).toMatch(/^\d{6}$/);
    expect(scenario.sendFlow.store.getState()).toMatchObject({ code, peerName: 'Bo’s phone' });
  });

  test('stops both sides when the sender reports different codes', async () => {
    const scenario = await createScenario();
    await reachAcceptance(scenario);

    scenario.sendFlow.cancel('codesDiffer');

    expect(await finishTransfer(scenario)).toEqual({ sender: 'codesDiffer', receiver: 'codesDiffer' });
  });

  test('stops both sides when the receiver reports different codes', async () => {
    const scenario = await createScenario();
    await reachOffer(scenario);

    scenario.receiveFlow.answerOffer('codesDiffer');

    expect(await finishTransfer(scenario)).toEqual({ sender: 'codesDiffer', receiver: 'codesDiffer' });
  });

  test('keeps the connection while the users take two minutes to decide', async () => {
    const scenario = await createScenario();
    await reachOffer(scenario);

    await advanceTime(120_000);

    expect(getOutcomes(scenario)).toEqual({ sender: 'offered', receiver: 'offered' });
  });

  test('times out an offer that nobody answers', async () => {
    const scenario = await createScenario();
    await reachOffer(scenario);

    expect(await finishTransfer(scenario, 6 * 60_000)).toEqual({ sender: 'timedOut', receiver: 'timedOut' });
  });

  test('asks before connecting when Wi-Fi is off and Bluetooth would take over 30 seconds', async () => {
    const { sendFlow } = await createScenario({ contacts: buildContactsWithPhotos(4, 80_000) });

    await advanceUntilSettled(sendFlow.advance());

    expect(sendFlow.store.getState()).toMatchObject({ stage: 'warning', warning: 'wifiOff' });
  });

  test('tells a second sender that the receiver is busy', async () => {
    const scenario = await createScenario();
    const otherSender = await createFakeDevice();
    putInRange(scenario.sender, scenario.receiver, otherSender);
    const scope = { kind: 'book', bookId: (await seedBook(otherSender)).id } as const;
    const request = { scope, includePhotos: true, includeNotes: true };
    const { offer } = await advanceUntilSettled(preparePackage(otherSender, request, 'Clara’s phone'));
    await reachOffer(scenario);

    const secondOffer = advanceUntilSettled(getTransferLink(otherSender).offer(scenario.peer, offer));

    await expect(secondOffer).rejects.toMatchObject({ reason: 'busy' });
    expect(getOutcomes(scenario)).toEqual({ sender: 'offered', receiver: 'offered' });
  });
});

describe.each(['sendFlow', 'receiveFlow'] as const)('cancelling %s', (flowName) => {
  test.each([
    ['at the offer', reachOffer],
    ['after acceptance', reachAcceptance],
    ['between photos', reachFirstPhoto],
  ])('%s stops both sides and stores nothing', async (_, reachStage) => {
    const scenario = await createScenario();
    await reachStage(scenario);

    scenario[flowName].cancel();

    expect(await finishTransfer(scenario, 2000)).toEqual({ sender: 'cancelled', receiver: 'cancelled' });
    await expectNothingStored(scenario);
  });
});

describe('interruptions', () => {
  test.each(['preparing', 'connecting'])('a retry right after a cancel while %s completes', async (stage) => {
    const scenario = await createScenario();
    void scenario.sendFlow.advance();
    if (stage === 'connecting') await advanceUntil(() => getOutcomes(scenario).sender === stage);
    scenario.sendFlow.cancel();

    await runTransfer(scenario);

    await expectCompletion(scenario);
  });

  test('leaving Receive cancels the transfer and ends the advertisement', async () => {
    const scenario = await createScenario();
    await reachFirstPhoto(scenario);

    scenario.stopAdvertising();
    await advanceTime(3000);

    expect(getOutcomes(scenario).sender).toBe('cancelled');
    expect(scenario.receiver.blePeripheral.isAdvertising()).toBe(false);
  });

  test('a disconnect fails both sides and discards the partial data', async () => {
    const scenario = await createScenario();
    await reachFirstPhoto(scenario);

    scenario.sender.radio.connectionLoss.emit();

    expect(await finishTransfer(scenario)).toEqual({ sender: 'disconnected', receiver: 'disconnected' });
    await expectNothingStored(scenario);
  });

  test('a retry completes before the receiver has noticed the disconnect', async () => {
    const scenario = await createScenario();
    await reachFirstPhoto(scenario);
    scenario.sender.radio.connectionLoss.emit();
    await advanceTime(1000);

    await runTransfer(scenario);

    await expectCompletion(scenario);
    expect(await listSentStates(scenario)).toEqual(['completed']);
  });

  test('a retry after a lost final acknowledgement stores no second package', async () => {
    const scenario = await createScenario();
    const unsubscribe = scenario.receiver.database.onCommit(scenario.sender.radio.connectionLoss.emit);
    expect(await runTransfer(scenario)).toEqual({ sender: 'disconnected', receiver: 'completed' });
    unsubscribe();

    await runTransfer(scenario);

    await expectCompletion(scenario);
  });

  test.each(['sender', 'receiver'] as const)('completes when the %s is blocked for 15 seconds', async (role) => {
    const scenario = await createScenario();
    await reachFirstPhoto(scenario);

    scenario[role].radio.blockThread(15_000);
    await finishTransfer(scenario);

    await expectCompletion(scenario);
  });

  test('completes when the clock jumps, as it does for a thread that was blocked', async () => {
    const scenario = await createScenario();
    await reachFirstPhoto(scenario);

    jest.setSystemTime(Date.now() + 3_600_000);
    await finishTransfer(scenario);

    await expectCompletion(scenario);
  });

  test('tells both sides when the receiver runs out of storage', async () => {
    const scenario = await createScenario();
    scenario.receiver.files.setFreeByteCount(5000);

    expect(await runTransfer(scenario)).toEqual({ sender: 'diskFull', receiver: 'diskFull' });
    await expectNothingStored(scenario);
  });

  test('lists a transfer that a restart cut as failed', async () => {
    const scenario = await createScenario();
    void startTransfer(scenario);
    await advanceUntil(() => getOutcomes(scenario).sender === 'transferring');

    await failInterruptedTransfers(scenario.sender);

    expect(await listSentStates(scenario)).toEqual(['failed']);
  });
});

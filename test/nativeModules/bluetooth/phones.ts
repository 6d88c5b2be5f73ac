import type { OperatingSystem } from '../../../src/platform/system';
import { createRadioHost, loadRadioAdapters } from '../radioHost';
import { createAndroidPeripheralModule } from './androidPeripheralModule';
import { createBlePlxModule } from './blePlxModule';
import { createIosPeripheralModule } from './iosPeripheralModule';
import { Radio } from './radio';

const TIMER_STEP_MS = 10;
const SETTLE_TIMEOUT_MS = 120_000;

/** The sender's system, then the receiver's. */
export const PAIRINGS: [OperatingSystem, OperatingSystem][] = [
  ['ios', 'ios'],
  ['ios', 'android'],
  ['android', 'ios'],
  ['android', 'android'],
];

let nextPhoneNumber = 1;

export function createPhone(operatingSystem: OperatingSystem, apiLevel?: number) {
  const host = createRadioHost(operatingSystem, apiLevel);
  const radio = new Radio(host, `address-${nextPhoneNumber++}`);
  const createPeripheralModule = operatingSystem === 'ios' ? createIosPeripheralModule : createAndroidPeripheralModule;
  const adapters = loadRadioAdapters(host, {
    BlePlx: createBlePlxModule(radio),
    ReactNativeMultiBlePeripheral: createPeripheralModule(radio),
  });
  return { host, radio, ...adapters };
}

/** Returns two phones in range of each other, each with access for its role. */
export async function createPhonePair(senderSystem: OperatingSystem, receiverSystem: OperatingSystem) {
  const sender = createPhone(senderSystem);
  const receiver = createPhone(receiverSystem);
  sender.radio.nearbyRadios.push(receiver.radio);
  await sender.bleCentral.requestAccess();
  await receiver.blePeripheral.requestAccess();
  return { sender, receiver };
}

/** Advances Jest's fake timers until `promise` settles, and returns its result. */
export async function advanceUntilSettled<TResult>(promise: Promise<TResult>): Promise<TResult> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  for (let elapsedMs = 0; !isSettled; elapsedMs += TIMER_STEP_MS) {
    if (elapsedMs > SETTLE_TIMEOUT_MS) throw new Error(`promise is still pending after ${SETTLE_TIMEOUT_MS} ms`);
    await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
  }
  return promise;
}

import type { Frame } from './frames';
import type { FakeRadio } from './radio';

export async function assertBluetoothAccess(radio: FakeRadio): Promise<void> {
  const error = radio.findAccessError();
  if (error) throw error;
}

/** Sends `frame` zero, one or two times, by the radio's loss and duplication rates. */
export function sendLossyFrame(radio: FakeRadio, frame: Frame): void {
  if (radio.getRandom() < radio.conditions.lossRate) return;
  radio.sendFrame(frame);
  if (radio.getRandom() < radio.conditions.duplicationRate) radio.sendFrame(frame);
}

/** Resolves with the first defined result of `readResponse`, which sees each incoming frame as it arrives. */
export function waitForResponse<TResult>(
  radio: FakeRadio,
  timeoutMs: number,
  readResponse: (frame: Frame) => TResult | undefined,
): Promise<TResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`No response arrived within timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    const unsubscribe = radio.onFrame((frame) => {
      const result = readResponse(frame);
      if (result === undefined) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    });
  });
}

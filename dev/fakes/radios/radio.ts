import { createEmitter, type Emitter, type Unsubscribe } from '../../../src/domain/emitter';
import { BluetoothError } from '../../../src/platform/bluetooth';
import { DEFAULT_CONDITIONS, type RadioConditions } from './conditions';
import type { Frame, Medium } from './frames';
import { createSeededRandom } from './random';

/** The hardware under one phone's Bluetooth and TCP fakes, and the controls of the simulation. */
export interface FakeRadio {
  readonly id: string;
  readonly conditions: RadioConditions;
  /** The address in advertisements. Assign it to rotate the address. */
  deviceId: string;
  /** The source of loss, duplication and overwrites. */
  getRandom: () => number;
  /** Returns the frames that leave in place of `frame`. Assign it to capture, drop, alter or repeat frames. */
  interceptFrame: (frame: Frame) => Frame[];
  /** Emit to end this phone's connections as a central. */
  readonly connectionLoss: Emitter<void>;
  /** Null takes the phone out of range. */
  joinMedium(medium: Medium | null): void;
  setPoweredOn(isPoweredOn: boolean): void;
  /** Holds back the frames from and to this phone for `durationMs`, as a blocked JS thread does. */
  blockThread(durationMs: number): void;
  /** Returns the reason why Bluetooth cannot be used, or null. */
  findAccessError(): BluetoothError | null;
  onPowerChange: (listener: (isPoweredOn: boolean) => void) => Unsubscribe;
  onFrame: (listener: (frame: Frame) => void) => Unsubscribe;
  sendFrame(frame: Frame): void;
}

export function createFakeRadio(): FakeRadio {
  const incomingFrames = createEmitter<Frame>();
  const powerChanges = createEmitter<boolean>();
  let membership: { medium: Medium; leave: Unsubscribe } | null = null;
  let blockedTasks: (() => void)[] | null = null;
  let isPoweredOn = true;

  function runUnlessBlocked(task: () => void): void {
    if (blockedTasks) blockedTasks.push(task);
    else task();
  }

  const radio: FakeRadio = {
    id: crypto.randomUUID(),
    deviceId: crypto.randomUUID(),
    conditions: { ...DEFAULT_CONDITIONS },
    getRandom: createSeededRandom(1),
    interceptFrame: (frame) => [frame],
    connectionLoss: createEmitter(),
    onPowerChange: powerChanges.subscribe,
    onFrame: incomingFrames.subscribe,
    joinMedium(medium) {
      membership?.leave();
      membership = medium && {
        medium,
        leave: medium.subscribe(({ sourceId, frame }) => {
          if (sourceId !== radio.id) runUnlessBlocked(() => incomingFrames.emit(frame));
        }),
      };
    },
    setPoweredOn(isOn) {
      isPoweredOn = isOn;
      if (!isOn) radio.connectionLoss.emit();
      powerChanges.emit(isOn);
    },
    blockThread(durationMs) {
      const tasks = (blockedTasks ??= []);
      setTimeout(() => {
        blockedTasks = null;
        for (const runTask of tasks.splice(0)) runTask();
      }, durationMs);
    },
    findAccessError() {
      if (!radio.conditions.isSupported) return new BluetoothError('unsupported');
      if (radio.conditions.isPermissionDenied) return new BluetoothError('permissionDenied');
      return isPoweredOn ? null : new BluetoothError('poweredOff');
    },
    sendFrame(originalFrame) {
      for (const frame of radio.interceptFrame(originalFrame)) {
        runUnlessBlocked(() => membership?.medium.emit({ sourceId: radio.id, frame }));
      }
    },
  };
  return radio;
}

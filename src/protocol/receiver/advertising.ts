import type { Unsubscribe } from '../../domain/emitter';
import { createSerialQueue } from '../../domain/serialQueue';
import { startAcceptor, type Acceptor } from '../bluetooth/acceptor';
import type { ReliableStream } from '../bluetooth/reliableStream';
import { toTransferError, TransferError } from '../errors';
import type { LinkAdapters } from '../session';
import { openIncomingTransfer, type IncomingTransfer } from './incomingTransfer';

/** Each abandoned handshake gives an intermediary one unnoticed guess at the code. */
const MAX_FAILED_HANDSHAKE_COUNT = 5;

export interface AdvertisingOptions {
  advertisementId: string;
  deviceName: string;
  onOffer: (transfer: IncomingTransfer) => void;
  /** Advertising did not start, or has stopped: after a version mismatch or too many failed handshakes. */
  onError: (error: unknown) => void;
}

/** Returns the function that makes this phone visible. An advertisement starts only after the previous one has ended. */
export function createAdvertiser(adapters: LinkAdapters): (options: AdvertisingOptions) => Unsubscribe {
  const enqueue = createSerialQueue();

  return function advertise({ advertisementId, deviceName, onOffer, onError }) {
    let acceptor: Acceptor | null = null;
    let latestTransfer: IncomingTransfer | null = null;
    let failedHandshakeCount = 0;
    let isStopped = false;

    function stopAdvertising(): void {
      if (isStopped) return;
      isStopped = true;
      latestTransfer?.cancel();
      void enqueue(async () => acceptor?.stop());
    }

    function failAdvertising(error: unknown): void {
      if (isStopped) return;
      stopAdvertising();
      onError(error);
    }

    function handleFailedHandshake(failure: TransferError): void {
      failedHandshakeCount += 1;
      if (failure.reason === 'peerNewer' || failure.reason === 'peerOlder') {
        failAdvertising(failure);
      } else if (failedHandshakeCount >= MAX_FAILED_HANDSHAKE_COUNT) {
        failAdvertising(new TransferError('tooManyAttempts', `${failedHandshakeCount} handshakes failed`));
      }
    }

    async function handleStream(stream: ReliableStream): Promise<void> {
      try {
        latestTransfer = await openIncomingTransfer(adapters, stream, deviceName);
      } catch (error) {
        return handleFailedHandshake(toTransferError(error));
      }
      if (isStopped) latestTransfer.cancel();
      else onOffer(latestTransfer);
    }

    enqueue(async () => {
      if (isStopped) return;
      acceptor = await startAcceptor(adapters.blePeripheral, advertisementId, (stream) => void handleStream(stream));
    }).catch(failAdvertising);
    return stopAdvertising;
  };
}

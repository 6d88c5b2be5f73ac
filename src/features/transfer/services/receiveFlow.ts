import { createStore, type StoreApi } from 'zustand';
import { toTransferError, type TransferError } from '../../../protocol/errors';
import type { IncomingTransfer } from '../../../protocol/receiver/incomingTransfer';
import type { ServiceContext } from '../../../services/context';
import { createProgressTracker, type TimedProgress } from './progressTracker';
import { receivePackage } from './receivePackage';

export type ReceiveState =
  | { stage: 'waiting'; transfer: null }
  | { stage: 'offered'; transfer: IncomingTransfer }
  /** The sender has yet to confirm the code. */
  | { stage: 'accepted'; transfer: IncomingTransfer }
  | { stage: 'transferring'; transfer: IncomingTransfer; progress: TimedProgress }
  | { stage: 'completed'; transfer: IncomingTransfer }
  | { stage: 'failed'; transfer: IncomingTransfer; failure: TransferError };

export type OfferAnswer = 'accepted' | 'rejected' | 'codesDiffer';

export interface ReceiveFlow {
  store: StoreApi<ReceiveState>;
  handleOffer: (transfer: IncomingTransfer) => void;
  answerOffer: (answer: OfferAnswer) => void;
  cancel: () => void;
  /** Leaves the `completed` or `failed` stage. */
  dismissResult: () => void;
}

const WAITING_STATE: ReceiveState = { stage: 'waiting', transfer: null };

/** The receiver's state machine. A new offer, such as a retry, replaces the result of the previous one. */
export function createReceiveFlow(context: ServiceContext): ReceiveFlow {
  const store = createStore<ReceiveState>(() => WAITING_STATE);
  let controller = new AbortController();

  /** Ignores the state of a transfer that is no longer the current one. */
  function updateState(state: ReceiveState): void {
    if (store.getState().transfer === state.transfer) store.setState(state, true);
  }

  async function acceptOffer(transfer: IncomingTransfer): Promise<void> {
    controller = new AbortController();
    updateState({ stage: 'accepted', transfer });
    const onProgress = createProgressTracker(context, transfer.offer.byteCount, (progress) =>
      updateState({ stage: 'transferring', transfer, progress }),
    );
    try {
      await receivePackage(context, transfer, { signal: controller.signal, onProgress });
      updateState({ stage: 'completed', transfer });
    } catch (error) {
      updateState({ stage: 'failed', transfer, failure: toTransferError(error) });
    }
  }

  return {
    store,
    handleOffer(transfer) {
      store.setState({ stage: 'offered', transfer }, true);
      transfer.onDisconnect((failure) => {
        // After acceptance, `receivePackage` decides: a package that has completely arrived is still stored.
        if (store.getState().stage === 'offered') updateState({ stage: 'failed', transfer, failure });
      });
    },
    answerOffer(answer) {
      const { stage, transfer } = store.getState();
      if (stage !== 'offered') return;
      if (answer === 'accepted') return void acceptOffer(transfer);
      if (answer === 'rejected') store.setState(WAITING_STATE, true);
      transfer.reject(answer);
    },
    cancel() {
      controller.abort();
      store.getState().transfer?.cancel();
    },
    dismissResult: () => store.setState(WAITING_STATE, true),
  };
}

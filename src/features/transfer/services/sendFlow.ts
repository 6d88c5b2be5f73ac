import { createStore, type StoreApi } from 'zustand';
import { throwIfCancelled } from '../../../domain/jobs';
import type { PackageRequest } from '../../../domain/transferPackage';
import type { Peer } from '../../../protocol/bluetooth/discovery';
import { toTransferError, TransferError } from '../../../protocol/errors';
import type { OutgoingTransfer } from '../../../protocol/sender/outgoingTransfer';
import { findPrivateAddress } from '../../../protocol/wifi/wifiChannel';
import type { ServiceContext } from '../../../services/context';
import { getTransferLink } from './sharedTransferLink';
import { listSendWarnings, type SendWarning } from './estimates';
import { preparePackage, type PreparedPackage } from './preparePackage';
import { createProgressTracker } from './progressTracker';
import { getRecordedState, type SendState } from './sendState';
import { recordSentPackage } from './sentHistory';
import { formatPeerTag } from './transferText';

export interface SendFlow {
  store: StoreApi<SendState>;
  /** Starts the flow, continues past a warning, or retries after a failure. Never rejects. */
  advance: () => Promise<void>;
  confirmCode: () => void;
  cancel: (reason?: 'cancelled' | 'codesDiffer') => void;
}

interface Preparation extends PreparedPackage {
  pendingWarnings: SendWarning[];
}

const INITIAL_STATE: SendState = { stage: 'preparing', completedCount: 0, totalCount: 0 };

/** The sender's state machine, from the choice of `peer` to the end of the last retry. */
export function createSendFlow(
  context: ServiceContext,
  request: PackageRequest,
  peer: Peer,
  deviceName: string,
): SendFlow {
  const store = createStore<SendState>(() => INITIAL_STATE);
  const setState = (state: SendState): void => store.setState(state, true);
  let peerName = formatPeerTag(peer.advertisementId);
  let preparation: Preparation | null = null;
  let attempt: { controller: AbortController; transfer?: OutgoingTransfer } | null = null;

  async function runPreparation(signal: AbortSignal): Promise<Preparation> {
    setState(INITIAL_STATE);
    const prepared = await preparePackage(context, request, deviceName, {
      signal,
      onProgress(completedCount, totalCount) {
        if (!signal.aborted) setState({ stage: 'preparing', completedCount, totalCount });
      },
    });
    const hasWifi = (await findPrivateAddress(context.tcpNetwork)) !== null;
    throwIfCancelled(signal);
    return { ...prepared, pendingWarnings: listSendWarnings(prepared.offer.byteCount, hasWifi) };
  }

  async function sendPackage({ offer, chunks }: PreparedPackage, transfer: OutgoingTransfer): Promise<void> {
    peerName = transfer.peerName;
    setState({ stage: 'offered', offer, peerName, code: transfer.code, isCodeConfirmed: false });
    const trackProgress = createProgressTracker(context, offer.byteCount, (progress) =>
      setState({ stage: 'transferring', offer, peerName, progress }),
    );
    await transfer.send(chunks, trackProgress);
    setState({ stage: 'completed', offer, peerName });
  }

  async function advance(): Promise<void> {
    if (attempt) return;
    const controller = new AbortController();
    const { signal } = controller;
    attempt = { controller };
    try {
      preparation ??= await runPreparation(signal);
      const warning = preparation.pendingWarnings.shift();
      if (warning) return setState({ stage: 'warning', offer: preparation.offer, warning });
      setState({ stage: 'connecting', peerName });
      const transfer = await getTransferLink(context).offer(peer, preparation.offer, signal);
      if (signal.aborted) return transfer.cancel();
      attempt = { controller, transfer };
      await sendPackage(preparation, transfer);
    } catch (error) {
      if (!signal.aborted) setState({ stage: 'failed', peerName, failure: toTransferError(error) });
    } finally {
      if (!signal.aborted) attempt = null;
    }
  }

  store.subscribe((state, previousState) => {
    const recordedState = state.stage === previousState.stage ? null : getRecordedState(state);
    if (preparation && recordedState) void recordSentPackage(context, preparation.offer, peerName, recordedState);
  });

  return {
    store,
    advance,
    confirmCode() {
      const state = store.getState();
      if (state.stage !== 'offered') return;
      setState({ ...state, isCodeConfirmed: true });
      attempt?.transfer?.confirmCode();
    },
    cancel(reason = 'cancelled') {
      if (!attempt) return;
      attempt.controller.abort();
      attempt.transfer?.cancel(reason);
      attempt = null;
      // A native connection attempt cannot be interrupted, so the state does not wait for it.
      setState({ stage: 'failed', peerName, failure: new TransferError(reason, 'The sender ended the transfer') });
    },
  };
}

import type { TransferState } from '../../../domain/transferPackage';
import type { TransferError } from '../../../protocol/errors';
import type { Offer } from '../../../protocol/messages';
import type { SendWarning } from './estimates';
import type { TimedProgress } from './progressTracker';

export type SendState =
  /** The counts are of resized photos. */
  | { stage: 'preparing'; completedCount: number; totalCount: number }
  | { stage: 'warning'; offer: Offer; warning: SendWarning }
  | { stage: 'connecting'; peerName: string }
  | { stage: 'offered'; offer: Offer; peerName: string; code: string; isCodeConfirmed: boolean }
  | { stage: 'transferring'; offer: Offer; peerName: string; progress: TimedProgress }
  | { stage: 'completed'; offer: Offer; peerName: string }
  | { stage: 'failed'; peerName: string; failure: TransferError };

/** Returns the state that the list of sent transfers shows, or null before the first connection attempt. */
export function getRecordedState(state: SendState): TransferState | null {
  switch (state.stage) {
    case 'preparing':
    case 'warning':
      return null;
    case 'connecting':
      return 'pending';
    case 'failed':
      return state.failure.reason === 'rejected' ? 'rejected' : 'failed';
    default:
      return state.stage;
  }
}

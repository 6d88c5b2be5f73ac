import type { ChunkSource } from '../packageStream/packageEncoder';
import type { Session } from '../session';
import type { SenderState } from './senderState';

/** Small enough that progress moves and an `abort` gets through within a second. */
const BLUETOOTH_CHUNK_LENGTH = 4 * 1024;
const WIFI_CHUNK_LENGTH = 64 * 1024;
/** Bounds the receiver's memory when the network is faster than its storage. */
const MAX_UNACKNOWLEDGED_BYTE_COUNT = 512 * 1024;

/** Sends the package on `state.dataChannel`, and resolves when the receiver has stored it. */
export async function sendChunks(session: Session, state: SenderState, chunks: ChunkSource): Promise<void> {
  let channel = state.dataChannel;
  let offset = 0;
  const canSendChunk = (): boolean =>
    offset < state.byteCount && offset - state.acknowledgedOffset < MAX_UNACKNOWLEDGED_BYTE_COUNT;
  const hasWork = (): boolean => !session.isEnded() && (channel !== state.dataChannel || canSendChunk());

  for (;;) {
    await session.waitUntil(() => state.isStored || hasWork());
    if (state.isStored) return;
    if (channel !== state.dataChannel) {
      // Chunks that are in flight on the previous channel may never arrive.
      channel = state.dataChannel;
      offset = state.acknowledgedOffset;
    }
    if (!canSendChunk()) continue;
    const chunkLength = channel === session.controlChannel ? BLUETOOTH_CHUNK_LENGTH : WIFI_CHUNK_LENGTH;
    const bytes = await chunks.readChunk(offset, chunkLength);
    if (session.isEnded()) continue;
    state.sentOffset = Math.max(state.sentOffset, offset + bytes.length);
    await channel.send({ type: 'data', offset, bytes });
    offset += bytes.length;
  }
}

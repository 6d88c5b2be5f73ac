import { MAX_WIFI_ATTEMPT_COUNT } from '../messages';
import type { SecureChannel } from '../security/secureChannel';
import type { MessageHandler, Session } from '../session';
import { startTimeout } from '../support/timeout';
import { acceptWifiChannel, connectWifiChannel, WIFI_ATTEMPT_TIMEOUT_MS } from '../wifi/wifiChannel';
import type { SenderState } from './senderState';

/** Leaves time to answer the iOS local network prompt, which fails the connection that raises it. */
const RETRY_DELAY_MS = 5000;
const STALL_TIMEOUT_MS = 12_000;

async function connectToReceiver(
  session: Session,
  { endpointByAttemptNumber }: SenderState,
  attemptNumber: number,
): Promise<SecureChannel | null> {
  await session.controlChannel.send({ type: 'wifiRequest', attemptNumber, endpoint: null });
  await session.waitUntil(() => endpointByAttemptNumber.has(attemptNumber), WIFI_ATTEMPT_TIMEOUT_MS);
  const endpoint = endpointByAttemptNumber.get(attemptNumber);
  return endpoint ? connectWifiChannel(session, attemptNumber, endpoint) : null;
}

function listenForReceiver(session: Session, attemptNumber: number): Promise<SecureChannel | null> {
  return acceptWifiChannel(session, attemptNumber, async (endpoint) => {
    if (endpoint) await session.controlChannel.send({ type: 'wifiRequest', attemptNumber, endpoint });
  });
}

/**
 * Tries TCP in alternating directions while Bluetooth carries the package, and points `state.dataChannel` at a
 * connection for as long as it works.
 */
export async function runWifiUpgrade(
  session: Session,
  state: SenderState,
  handleMessage: MessageHandler,
): Promise<void> {
  const isFinished = (): boolean => session.isEnded() || state.acknowledgedOffset === state.byteCount;

  function setDataChannel(channel: SecureChannel): void {
    state.dataChannel = channel;
    session.notify();
  }

  async function routeDataUntilClosed(channel: SecureChannel): Promise<void> {
    const stallTimeout = startTimeout(STALL_TIMEOUT_MS, channel.close);
    setDataChannel(channel);
    await session.readMessages(channel, (message) => {
      stallTimeout.restart();
      return handleMessage(message, channel);
    });
    stallTimeout.cancel();
    setDataChannel(session.controlChannel);
  }

  for (let attemptNumber = 1; attemptNumber <= MAX_WIFI_ATTEMPT_COUNT && !isFinished(); attemptNumber++) {
    const isReverseDirection = attemptNumber % 2 === 0;
    const channel = isReverseDirection
      ? await listenForReceiver(session, attemptNumber)
      : await connectToReceiver(session, state, attemptNumber);
    if (channel) await routeDataUntilClosed(channel);
    if (isReverseDirection) await session.waitUntil(isFinished, RETRY_DELAY_MS);
  }
}

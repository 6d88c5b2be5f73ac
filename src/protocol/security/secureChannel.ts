import { createSerialQueue } from '../../domain/serialQueue';
import type { CryptoProvider } from '../../platform/crypto';
import { TransferError } from '../errors';
import { decodeMessage, encodeMessage, type Message } from '../messages';
import { concatBytes, decodeUint32, encodeUint32, UINT32_LENGTH } from '../support/bytes';
import type { ByteStream } from '../support/byteStream';
import type { ChannelKeys } from './handshake';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const MAX_RECORD_LENGTH = 65 * 1024;

/** Messages as length-prefixed AES-256-GCM records. */
export interface SecureChannel {
  send(message: Message): Promise<void>;
  /** Rejects on a record that is altered, replayed, reordered or truncated. One call at a time. */
  receive(): Promise<Message>;
  close: () => void;
}

/** The package limit keeps `recordIndex` far below 2^32. */
function createNonce(recordIndex: number): Uint8Array {
  return concatBytes([new Uint8Array(NONCE_LENGTH - UINT32_LENGTH), encodeUint32(recordIndex)]);
}

/** Only one channel may ever send under `keys.sendKey`, because each one counts its nonces from zero. */
export async function openSecureChannel(
  stream: ByteStream,
  keys: ChannelKeys,
  crypto: CryptoProvider,
): Promise<SecureChannel> {
  const sendCipher = await crypto.createCipher(keys.sendKey);
  const receiveCipher = await crypto.createCipher(keys.receiveKey);
  const enqueue = createSerialQueue();
  let sentRecordCount = 0;
  let receivedRecordCount = 0;

  return {
    send: (message) =>
      enqueue(async () => {
        const record = await sendCipher.encrypt(createNonce(sentRecordCount++), encodeMessage(message));
        await stream.write(concatBytes([encodeUint32(record.length), record]));
      }),
    async receive() {
      const recordLength = decodeUint32(await stream.read(UINT32_LENGTH));
      if (recordLength <= TAG_LENGTH || recordLength > MAX_RECORD_LENGTH) {
        throw new TransferError('corrupted', `recordLength ${recordLength} is out of range`);
      }
      const record = await stream.read(recordLength);
      const recordIndex = receivedRecordCount++;
      const plaintext = await receiveCipher.decrypt(createNonce(recordIndex), record).catch((error: unknown) => {
        throw new TransferError('corrupted', `The tag of record ${recordIndex} does not verify`, { cause: error });
      });
      return decodeMessage(plaintext);
    },
    close: stream.close,
  };
}

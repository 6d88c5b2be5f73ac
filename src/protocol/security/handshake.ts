import { utf8fromString } from '@exodus/bytes/utf8.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { equalBytes } from '@noble/curves/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { CryptoProvider } from '../../platform/crypto';
import { TransferError } from '../errors';
import { concatBytes, decodeUint32 } from '../support/bytes';
import type { ByteStream } from '../support/byteStream';

const PROTOCOL_VERSION = 1;
const KEY_LENGTH = 32;
const NONCE_LENGTH = 32;
const KEY_SHARE_LENGTH = KEY_LENGTH + NONCE_LENGTH;
const COMMITMENT_LENGTH = 32;
const CODE_DIGIT_COUNT = 6;

export interface ChannelKeys {
  sendKey: Uint8Array;
  receiveKey: Uint8Array;
}

export interface SessionSecrets {
  /** Six digits. They are equal on both sides unless a third party is in between. */
  code: string;
  /** `connectionNumber` is 0 for Bluetooth, and the attempt number for a TCP connection. */
  deriveChannelKeys: (connectionNumber: number) => ChannelKeys;
}

type Role = 'sender' | 'receiver';

function createKeyShare(crypto: CryptoProvider): { secretKey: Uint8Array; keyShare: Uint8Array } {
  const secretKey = crypto.createRandomBytes(KEY_LENGTH);
  return { secretKey, keyShare: concatBytes([x25519.getPublicKey(secretKey), crypto.createRandomBytes(NONCE_LENGTH)]) };
}

function prefixVersion(bytes: Uint8Array): Uint8Array {
  return concatBytes([Uint8Array.of(PROTOCOL_VERSION), bytes]);
}

async function readVersion(stream: ByteStream): Promise<number> {
  const [version = 0] = await stream.read(1);
  return version;
}

function createVersionError(peerVersion: number): TransferError {
  const reason = peerVersion > PROTOCOL_VERSION ? 'peerNewer' : 'peerOlder';
  return new TransferError(reason, `peerVersion ${peerVersion} differs from PROTOCOL_VERSION ${PROTOCOL_VERSION}`);
}

function computeSharedSecret(secretKey: Uint8Array, peerKeyShare: Uint8Array): Uint8Array {
  try {
    return x25519.getSharedSecret(secretKey, peerKeyShare.subarray(0, KEY_LENGTH));
  } catch (error) {
    throw new TransferError('corrupted', 'peerKeyShare holds an invalid X25519 public key', { cause: error });
  }
}

function deriveSecrets(role: Role, sharedSecret: Uint8Array, transcript: readonly Uint8Array[]): SessionSecrets {
  const peerRole: Role = role === 'sender' ? 'receiver' : 'sender';
  const salt = sha256(concatBytes(transcript));
  const deriveBytes = (label: string): Uint8Array =>
    hkdf(sha256, sharedSecret, salt, utf8fromString(`cardshelf ${label}`), KEY_LENGTH);
  return {
    code: String(decodeUint32(deriveBytes('code')) % 10 ** CODE_DIGIT_COUNT).padStart(CODE_DIGIT_COUNT, '0'),
    deriveChannelKeys: (connectionNumber) => ({
      sendKey: deriveBytes(`${role} ${connectionNumber}`),
      receiveKey: deriveBytes(`${peerRole} ${connectionNumber}`),
    }),
  };
}

/** The sender commits to its key share before it sees the receiver's, so neither side can steer the code. */
export async function runSenderHandshake(stream: ByteStream, crypto: CryptoProvider): Promise<SessionSecrets> {
  const { secretKey, keyShare } = createKeyShare(crypto);
  const commitment = sha256(keyShare);
  await stream.write(prefixVersion(commitment));

  const peerVersion = await readVersion(stream);
  if (peerVersion !== PROTOCOL_VERSION) throw createVersionError(peerVersion);
  const peerKeyShare = await stream.read(KEY_SHARE_LENGTH);
  await stream.write(keyShare);

  const transcript = [prefixVersion(commitment), prefixVersion(peerKeyShare), keyShare];
  return deriveSecrets('sender', computeSharedSecret(secretKey, peerKeyShare), transcript);
}

export async function runReceiverHandshake(stream: ByteStream, crypto: CryptoProvider): Promise<SessionSecrets> {
  const peerVersion = await readVersion(stream);
  if (peerVersion !== PROTOCOL_VERSION) {
    await stream.write(Uint8Array.of(PROTOCOL_VERSION));
    throw createVersionError(peerVersion);
  }
  const commitment = await stream.read(COMMITMENT_LENGTH);
  const { secretKey, keyShare } = createKeyShare(crypto);
  await stream.write(prefixVersion(keyShare));

  const peerKeyShare = await stream.read(KEY_SHARE_LENGTH);
  if (!equalBytes(sha256(peerKeyShare), commitment)) {
    throw new TransferError('corrupted', 'peerKeyShare does not match the commitment');
  }

  const transcript = [prefixVersion(commitment), prefixVersion(keyShare), peerKeyShare];
  return deriveSecrets('receiver', computeSharedSecret(secretKey, peerKeyShare), transcript);
}

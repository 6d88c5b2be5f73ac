import fc from 'fast-check';
import { createFakeCrypto } from '../../../dev/fakes/crypto';
import { TransferError } from '../errors';
import { createByteQueue, type ByteStream } from '../support/byteStream';
import { runReceiverHandshake, runSenderHandshake } from './handshake';
import { openSecureChannel } from './secureChannel';

const cryptoProvider = createFakeCrypto();

/** Returns a stream that delivers `bytes` and then ends. */
function createFixedStream(bytes: Uint8Array): ByteStream {
  const queue = createByteQueue();
  queue.push(bytes);
  queue.end();
  return { read: queue.read, write: async () => undefined, close: queue.end };
}

function runHandshake() {
  const [toSender, toReceiver] = [createByteQueue(), createByteQueue()];
  const createStream = (input: typeof toSender, output: typeof toSender): ByteStream => ({
    read: input.read,
    write: async (bytes) => output.push(bytes),
    close: output.end,
  });
  return Promise.all([
    runSenderHandshake(createStream(toSender, toReceiver), cryptoProvider),
    runReceiverHandshake(createStream(toReceiver, toSender), cryptoProvider),
  ]);
}

test('gives both sides the same code and matching keys', async () => {
  const [sender, receiver] = await runHandshake();

  const { sendKey, receiveKey } = sender.deriveChannelKeys(0);
  expect(receiver.code).toBe(sender.code);
  expect(receiver.deriveChannelKeys(0)).toEqual({ sendKey: receiveKey, receiveKey: sendKey });
});

test('derives a different key for each handshake, connection and direction', async () => {
  const [[first], [second]] = await Promise.all([runHandshake(), runHandshake()]);

  const keys = [first.deriveChannelKeys(0), first.deriveChannelKeys(1), second.deriveChannelKeys(0)];

  expect(new Set(keys.flatMap(Object.values).map(String)).size).toBe(6);
});

test('refuses a key share that differs from its commitment', async () => {
  const stream = createFixedStream(Uint8Array.of(1, ...cryptoProvider.createRandomBytes(32 + 64)));

  await expect(runReceiverHandshake(stream, cryptoProvider)).rejects.toThrow('does not match the commitment');
});

test('refuses a public key of low order', async () => {
  const stream = createFixedStream(Uint8Array.of(1, ...new Uint8Array(64)));

  await expect(runSenderHandshake(stream, cryptoProvider)).rejects.toMatchObject({ reason: 'corrupted' });
});

test('reports a receiver with a newer version', async () => {
  const stream = createFixedStream(Uint8Array.of(2));

  await expect(runSenderHandshake(stream, cryptoProvider)).rejects.toMatchObject({ reason: 'peerNewer' });
});

test('rejects random handshake bytes with a TransferError', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 150, size: 'max' }), async (bytes) => {
      const stream = createFixedStream(Uint8Array.of(1, ...bytes));
      await expect(runReceiverHandshake(stream, cryptoProvider)).rejects.toBeInstanceOf(TransferError);
    }),
  );
});

test('rejects random record bytes with a TransferError', async () => {
  const [secrets] = await runHandshake();
  await fc.assert(
    fc.asyncProperty(fc.nat(3), fc.uint8Array({ maxLength: 300, size: 'max' }), async (leadingZeroCount, bytes) => {
      const stream = createFixedStream(Uint8Array.of(...new Uint8Array(leadingZeroCount), ...bytes));
      const channel = await openSecureChannel(stream, secrets.deriveChannelKeys(0), cryptoProvider);
      await expect(channel.receive()).rejects.toBeInstanceOf(TransferError);
    }),
  );
});

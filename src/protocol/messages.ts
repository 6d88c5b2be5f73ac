import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import {
  MAX_BOOK_CONTACT_COUNT,
  MAX_BOOK_NAME_LENGTH,
  MAX_DEVICE_NAME_LENGTH,
  MAX_FILE_BYTE_COUNT,
} from '../domain/limits';
import { collapseWhitespace, sanitizeText, truncateText } from '../domain/text';
import { ABORT_REASONS, TransferError } from './errors';
import { concatBytes, decodeUint32, encodeUint32, UINT32_LENGTH } from './support/bytes';

export const MAX_WIFI_ATTEMPT_COUNT = 6;

const CONTROL_KIND = 0;
const DATA_KIND = 1;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
/** Control characters, and the direction overrides with which a name could rearrange the text around it. */
const UNSAFE_CHARACTER_PATTERN = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]/g;
const REPLACEMENT_CHARACTER = '\ufffd';

function createNameSchema(maxLength: number): z.ZodType<string> {
  return z.string().transform((name) => {
    const safeName = collapseWhitespace(sanitizeText(name).replace(UNSAFE_CHARACTER_PATTERN, ' '));
    return truncateText(safeName, maxLength) || REPLACEMENT_CHARACTER;
  });
}

const offerSchema = z.object({
  /** Stable across retries. */
  packageId: z.string().regex(UUID_PATTERN),
  deviceName: createNameSchema(MAX_DEVICE_NAME_LENGTH),
  bookName: createNameSchema(MAX_BOOK_NAME_LENGTH),
  /** True for single contacts, false for a whole book or group. */
  isSelection: z.boolean(),
  itemCount: z.int().min(0).max(MAX_BOOK_CONTACT_COUNT),
  photoCount: z.int().min(0).max(MAX_BOOK_CONTACT_COUNT),
  /** The exact length of the package stream. */
  byteCount: z.int().min(1).max(MAX_FILE_BYTE_COUNT),
});

const endpointSchema = z.object({ host: z.string().max(15), port: z.int().min(1024).max(65_535) });
const attemptNumberSchema = z.int().min(1).max(MAX_WIFI_ATTEMPT_COUNT);

const controlMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('offer'), offer: offerSchema }),
  z.object({ type: z.literal('hello'), deviceName: createNameSchema(MAX_DEVICE_NAME_LENGTH) }),
  z.object({ type: z.literal('accept') }),
  z.object({ type: z.literal('progress'), offset: z.int().min(0) }),
  z.object({ type: z.literal('stored') }),
  z.object({ type: z.literal('abort'), reason: z.enum(ABORT_REASONS) }),
  z.object({ type: z.literal('wifiRequest'), attemptNumber: attemptNumberSchema, endpoint: endpointSchema.nullable() }),
  z.object({ type: z.literal('wifiReply'), attemptNumber: attemptNumberSchema, endpoint: endpointSchema.nullable() }),
  z.object({ type: z.literal('wifiHello') }),
]);

export type Offer = z.infer<typeof offerSchema>;
export type Endpoint = z.infer<typeof endpointSchema>;
export type Message = z.infer<typeof controlMessageSchema> | { type: 'data'; offset: number; bytes: Uint8Array };
export type MessageOf<TType extends Message['type']> = Extract<Message, { type: TType }>;

export function encodeMessage(message: Message): Uint8Array {
  if (message.type === 'data') {
    return concatBytes([Uint8Array.of(DATA_KIND), encodeUint32(message.offset), message.bytes]);
  }
  return concatBytes([Uint8Array.of(CONTROL_KIND), utf8fromStringLoose(JSON.stringify(message))]);
}

/** Throws a `TransferError` unless `bytes` is a valid message. */
export function decodeMessage(bytes: Uint8Array): Message {
  const body = bytes.subarray(1);
  if (bytes[0] === DATA_KIND && body.length > UINT32_LENGTH) {
    return { type: 'data', offset: decodeUint32(body), bytes: body.subarray(UINT32_LENGTH) };
  }
  if (bytes[0] !== CONTROL_KIND) throw new TransferError('corrupted', `The message of kind ${bytes[0]} is invalid`);
  try {
    return controlMessageSchema.parse(JSON.parse(utf8toString(body)));
  } catch {
    throw new TransferError('corrupted', 'The control message does not match its schema');
  }
}

export function createUnexpectedMessageError({ type }: Message): TransferError {
  return new TransferError('corrupted', `A message of type ${type} is not valid in this state`);
}

import fc from 'fast-check';
import { TransferError } from './errors';
import { decodeMessage, encodeMessage, type Offer } from './messages';

const OFFER: Offer = {
  packageId: '123e4567-e89b-42d3-a456-426614174000',
  deviceName: '张伟的手机',
  bookName: 'Work',
  isSelection: false,
  itemCount: 112,
  photoCount: 48,
  byteCount: 1_400_000,
};

function transmitOffer(changes: Partial<Offer>) {
  return decodeMessage(encodeMessage({ type: 'offer', offer: { ...OFFER, ...changes } }));
}

test('decodes an encoded offer', () => {
  expect(transmitOffer({})).toEqual({ type: 'offer', offer: OFFER });
});

test.each([
  { packageId: '../photos/x' },
  { itemCount: -1 },
  { itemCount: 1.5 },
  { itemCount: 100_001 },
  { byteCount: 0 },
  { byteCount: 200_000_001 },
])('refuses an offer with %j', (changes) => {
  expect(() => transmitOffer(changes)).toThrow(TransferError);
});

test('removes control characters and direction overrides from a name', () => {
  expect(transmitOffer({ deviceName: '\u202eAnn\n\u0007phone' })).toMatchObject({ offer: { deviceName: 'Ann phone' } });
});

test('shortens a long name', () => {
  expect(transmitOffer({ bookName: 'x'.repeat(5000) })).toMatchObject({ offer: { bookName: 'x'.repeat(60) } });
});

test('throws only TransferError for random bytes and random JSON', () => {
  const bodies = fc.oneof(
    fc.uint8Array(),
    fc.json().map((text) => Buffer.from(text)),
  );
  fc.assert(
    fc.property(fc.nat(2), bodies, (kind, body) => {
      try {
        return decodeMessage(Buffer.concat([Uint8Array.of(kind), body])).type === 'data';
      } catch (error) {
        return error instanceof TransferError;
      }
    }),
    { numRuns: 1000 },
  );
});

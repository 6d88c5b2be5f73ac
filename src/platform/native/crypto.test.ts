import { fromHex } from '@exodus/bytes/hex.js';
import { loadCryptoAdapter } from '../../../test/nativeModules/expoCrypto';

// Test case 14 of the GCM specification (McGrew and Viega).
const KEY = new Uint8Array(32);
const NONCE = new Uint8Array(12);
const PLAINTEXT = new Uint8Array(16);
const SEALED_BYTES = fromHex('cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');

describe.each(['ios', 'android'] as const)('the crypto adapter on %s', (operatingSystem) => {
  const adapter = loadCryptoAdapter(operatingSystem);

  test('encrypts to the ciphertext followed by the tag', async () => {
    const cipher = await adapter.createCipher(KEY);

    expect(await cipher.encrypt(NONCE, PLAINTEXT)).toEqual(SEALED_BYTES);
  });

  test('decrypts to exactly the plaintext', async () => {
    const cipher = await adapter.createCipher(KEY);

    expect(await cipher.decrypt(NONCE, SEALED_BYTES)).toEqual(PLAINTEXT);
  });

  test.each([
    ['an altered ciphertext', NONCE, SEALED_BYTES.with(0, 0)],
    ['an altered tag', NONCE, SEALED_BYTES.with(-1, 0)],
    ['another nonce', NONCE.with(-1, 1), SEALED_BYTES],
    ['input that is shorter than a tag', NONCE, SEALED_BYTES.subarray(0, 15)],
  ])('rejects %s', async (_description, nonce, sealedBytes) => {
    const cipher = await adapter.createCipher(KEY);

    await expect(cipher.decrypt(nonce, sealedBytes)).rejects.toThrow();
  });

  test('digests only the bytes of a view', async () => {
    const view = new TextEncoder().encode('_abc_').subarray(1, 4);

    expect(await adapter.digestSha256(view)).toEqual(
      fromHex('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'),
    );
  });

  test('creates random bytes without Math.random', () => {
    const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.5);

    const [firstBytes, secondBytes] = [adapter.createRandomBytes(32), adapter.createRandomBytes(32)];
    randomSpy.mockRestore();

    expect(firstBytes).toHaveLength(32);
    expect(firstBytes).not.toEqual(secondBytes);
  });

  test('creates a version 4 UUID', () => {
    expect(adapter.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);
  });
});

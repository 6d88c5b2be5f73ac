import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import type { AesGcmCipher, CryptoProvider } from '../crypto';

/** The default on Android, and the only length on iOS. */
const TAG_LENGTH = 16;

async function createCipher(keyBytes: Uint8Array): Promise<AesGcmCipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async encrypt(nonce, plaintext) {
      const sealedData = await aesEncryptAsync(plaintext, key, { nonce: { bytes: nonce } });
      return sealedData.ciphertext({ includeTag: true });
    },
    async decrypt(nonce, sealedBytes) {
      const plaintext = await aesDecryptAsync(AESSealedData.fromParts(nonce, sealedBytes), key);
      // Android returns a buffer of `Cipher.getOutputSize` bytes, which is only an upper bound.
      return plaintext.subarray(0, sealedBytes.length - TAG_LENGTH);
    },
  };
}

export function createNativeCrypto(): CryptoProvider {
  return {
    createUuid: () => randomUUID(),
    // `getRandomBytes` falls back to `Math.random` in development builds.
    createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    // The cast excludes `SharedArrayBuffer`, which Hermes does not have.
    digestSha256: async (bytes) =>
      new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
    createCipher,
  };
}

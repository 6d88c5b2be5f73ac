import { gcm } from '@noble/ciphers/aes.js';
import { sha256 } from '@noble/hashes/sha2.js';
import type { CryptoProvider } from '../../src/platform/crypto';

/** The real algorithms in JavaScript. Unlike Web Crypto they settle in a microtask, so they work under fake timers. */
export function createFakeCrypto(): CryptoProvider {
  return {
    createUuid: () => crypto.randomUUID(),
    createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    digestSha256: async (bytes) => sha256(bytes),
    createCipher: async (key) => ({
      encrypt: async (nonce, plaintext) => gcm(key, nonce).encrypt(plaintext),
      decrypt: async (nonce, sealedBytes) => gcm(key, nonce).decrypt(sealedBytes),
    }),
  };
}

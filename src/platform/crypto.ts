/** AES-256-GCM under one key, with a 12-byte `nonce`. The sealed form is the ciphertext followed by a 16-byte tag. */
export interface AesGcmCipher {
  encrypt(nonce: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the tag does not verify. */
  decrypt(nonce: Uint8Array, sealedBytes: Uint8Array): Promise<Uint8Array>;
}

export interface CryptoProvider {
  createUuid: () => string;
  createRandomBytes: (byteCount: number) => Uint8Array;
  digestSha256: (bytes: Uint8Array) => Promise<Uint8Array>;
  createCipher: (key: Uint8Array) => Promise<AesGcmCipher>;
}

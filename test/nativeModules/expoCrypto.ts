import { createCipheriv, createDecipheriv, createHash, randomBytes, randomFillSync, randomUUID } from 'node:crypto';
import type { CryptoProvider } from '../../src/platform/crypto';
import type { OperatingSystem } from '../../src/platform/system';

const DEFAULT_NONCE_LENGTH = 12;
const DEFAULT_TAG_LENGTH = 16;

type BinaryInput = Uint8Array | string;

function decodeInput(input: BinaryInput): Buffer {
  return typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);
}

class EncryptionKey {
  constructor(readonly keyBytes: Buffer) {}

  static async import(bytes: Uint8Array) {
    return new EncryptionKey(Buffer.from(bytes));
  }
}

class SealedData {
  constructor(readonly parts: { nonce: Buffer; ciphertext: Buffer; tag: Buffer }) {}

  static fromParts(nonce: BinaryInput, ciphertextWithTag: BinaryInput, tagLength = DEFAULT_TAG_LENGTH) {
    const bytes = decodeInput(ciphertextWithTag);
    if (bytes.length < tagLength) throw new Error('InvalidSealedDataConfigException');
    const ciphertext = bytes.subarray(0, -tagLength);
    return new SealedData({ nonce: decodeInput(nonce), ciphertext, tag: bytes.subarray(-tagLength) });
  }

  async ciphertext({ includeTag = false } = {}) {
    const { ciphertext, tag } = this.parts;
    return new Uint8Array(includeTag ? Buffer.concat([ciphertext, tag]) : ciphertext);
  }
}

/** Simulates AesCryptoModule.kt and AesCryptoModule.swift with OpenSSL. */
function createAesModule(operatingSystem: OperatingSystem) {
  return {
    EncryptionKey,
    SealedData,

    async encryptAsync(plaintext: BinaryInput, key: EncryptionKey, options: { nonce?: BinaryInput | number }) {
      const { nonce: nonceOption = DEFAULT_NONCE_LENGTH } = options;
      const nonce = typeof nonceOption === 'number' ? randomBytes(nonceOption) : decodeInput(nonceOption);
      const cipher = createCipheriv('aes-256-gcm', key.keyBytes, nonce);
      const ciphertext = Buffer.concat([cipher.update(decodeInput(plaintext)), cipher.final()]);
      return new SealedData({ nonce, ciphertext, tag: cipher.getAuthTag() });
    },

    async decryptAsync({ parts }: SealedData, key: EncryptionKey) {
      const decipher = createDecipheriv('aes-256-gcm', key.keyBytes, parts.nonce).setAuthTag(parts.tag);
      // Android returns the whole output buffer, and a provider's `getOutputSize` may include the tag.
      const unusedBytes = Buffer.alloc(operatingSystem === 'android' ? parts.tag.length : 0);
      return new Uint8Array(Buffer.concat([decipher.update(parts.ciphertext), decipher.final(), unusedBytes]));
    },
  };
}

const cryptoModule = {
  randomUUID,
  getRandomValues: (array: Uint8Array) => void randomFillSync(array),
  digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
    output.set(createHash(algorithm).update(data).digest()),
};

/** Loads the adapter and expo-crypto's JavaScript over the simulated native modules. */
export function loadCryptoAdapter(operatingSystem: OperatingSystem): CryptoProvider {
  const nativeModules = { ExpoCrypto: cryptoModule, ExpoCryptoAES: createAesModule(operatingSystem) };
  const expoExports = { requireNativeModule: (name: keyof typeof nativeModules) => nativeModules[name] };
  jest.doMock('expo', () => expoExports);
  jest.doMock('expo-modules-core', () => expoExports);

  let adapter: CryptoProvider | undefined;
  jest.isolateModules(() => {
    adapter = jest.requireActual('../../src/platform/native/crypto').createNativeCrypto();
  });
  return adapter as CryptoProvider;
}

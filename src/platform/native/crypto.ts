import type { CryptoProvider } from '../crypto';

export function createNativeCrypto(): CryptoProvider {
  throw new Error('createNativeCrypto is not implemented');
}

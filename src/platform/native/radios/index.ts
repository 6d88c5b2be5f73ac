import type { RadioAdapters } from '../../adapters';

export function createNativeRadios(): RadioAdapters {
  throw new Error('createNativeRadios is not implemented');
}

import type { ComposerAdapter } from '../composers';
import type { FileStore } from '../storage';
import type { OperatingSystem } from '../system';

export function createNativeComposers(operatingSystem: OperatingSystem, files: FileStore): ComposerAdapter {
  throw new Error('createNativeComposers is not implemented');
}

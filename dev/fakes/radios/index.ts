import type { RadioAdapters } from '../../../src/platform/adapters';
import type { FakeEnvironment } from '../environment';

export type FakeRadios = RadioAdapters;

export function createFakeRadios(environment: FakeEnvironment): FakeRadios {
  return {} as FakeRadios;
}

import type { PrinterAdapter } from '../../src/platform/printer';
import type { FakeEnvironment } from './environment';

export type FakePrinter = PrinterAdapter;

export function createFakePrinter(environment: FakeEnvironment): FakePrinter {
  return {} as FakePrinter;
}

import type { PrinterAdapter } from '../printer';

export function createNativePrinter(): PrinterAdapter {
  throw new Error('createNativePrinter is not implemented');
}

export type PrinterAdapter = object;

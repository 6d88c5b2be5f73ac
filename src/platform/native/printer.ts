import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { createSerialQueue } from '../../domain/serialQueue';
import type { PrintDocument, PrinterAdapter } from '../printer';
import { consumeCacheFile } from './cacheFiles';

function toPrintOptions({ html, page: { width, height, margin } }: PrintDocument): FilePrintOptions {
  return { html, width, height, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

/** iOS rejects with this code when the user closes the dialog. Android resolves as soon as the dialog opens. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

async function renderPdf(document: PrintDocument): Promise<Uint8Array> {
  const { uri } = await printToFileAsync(toPrintOptions(document));
  return consumeCacheFile(uri);
}

export function createNativePrinter(): PrinterAdapter {
  // Concurrent `printToFileAsync` calls can hang on Android.
  const enqueue = createSerialQueue();
  return {
    async printDocument(document) {
      try {
        await printAsync(toPrintOptions(document));
      } catch (error) {
        if (!isCancellation(error)) throw error;
      }
    },
    renderPdf: (document) => enqueue(() => renderPdf(document)),
  };
}

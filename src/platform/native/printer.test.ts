import { printAsync, printToFileAsync } from 'expo-print';
import { createNativePrinter } from './printer';

const mockCacheFile = { bytes: jest.fn(), delete: jest.fn() };
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCacheFile) }));

const DOCUMENT = { html: '<p>Ann</p>', page: { width: 595, height: 842, margin: 40 } };
const PDF_BYTES = new Uint8Array([1, 2, 3]);

function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
  mockCacheFile.bytes.mockResolvedValue(PDF_BYTES);
});

test('passes the page size and all four margins', async () => {
  await createNativePrinter().printDocument(DOCUMENT);

  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  expect(printAsync).toHaveBeenCalledWith({ html: DOCUMENT.html, width: 595, height: 842, margins });
});

test('resolves when iOS reports a cancelled dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(createNativePrinter().printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(createNativePrinter().printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('returns the PDF and deletes its copy in the cache', async () => {
  expect(await createNativePrinter().renderPdf(DOCUMENT)).toBe(PDF_BYTES);
  expect(mockCacheFile.delete).toHaveBeenCalledTimes(1);
});

test('starts a second PDF only after the first is finished', async () => {
  const printer = createNativePrinter();

  await Promise.all([printer.renderPdf(DOCUMENT), printer.renderPdf(DOCUMENT)]);

  const [firstDeletionOrder] = mockCacheFile.delete.mock.invocationCallOrder;
  const [, secondRenderOrder] = jest.mocked(printToFileAsync).mock.invocationCallOrder;
  expect(secondRenderOrder).toBeGreaterThan(firstDeletionOrder);
});

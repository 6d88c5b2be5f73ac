import { createIncomingFile } from '../../dev/fakes/documents';
import { writeSnapshotFiles } from '../../src/features/backups/services/snapshotActions';
import { shareDirectoryPdf } from '../../src/features/print/services/directoryDocument';
import { preparePackage } from '../../src/features/transfer/services/preparePackage';
import { describeError } from '../../src/i18n/describeError';
import { errors } from '../../src/i18n/en/errors';
import { writeBookDocument } from '../../src/services/bookDocuments';
import { writeExportFiles, type ExportFormat } from '../../src/services/exportContacts';
import { stageIncomingFile } from '../../src/services/stageIncomingFile';
import { readStoredData } from '../storedData';
import type { PerformAction } from './describeAtomicity';
import { createFaultRunner } from './faultRunner';

function createExportAction(format: ExportFormat): PerformAction {
  return async (device, { workBook }) => {
    const [file] = await writeExportFiles(device, { kind: 'book', bookId: workBook.id }, format);
    return device.files.findBytes(file.path);
  };
}

/** Each action returns what it produced. */
const ACTION_BY_NAME: Record<string, PerformAction> = {
  'exporting an abook file': createExportAction('abook'),
  'exporting a vCard file': createExportAction('vcf'),
  'exporting a CSV file': createExportAction('csv'),
  'exporting a snapshot': async (device, { snapshot }) => {
    const [file] = await writeSnapshotFiles(device, snapshot, 'abook');
    return device.files.findBytes(file.path);
  },
  'copying a picked file': async (device) => {
    const file = createIncomingFile({ name: 'Choir.vcf', bytes: Uint8Array.of(1, 2) });
    return device.files.findBytes(await stageIncomingFile(device, file));
  },
  'storing a file for the merge preview': async (device, { emile }) => {
    const { path } = await writeBookDocument(device, { name: 'Choir', groups: [], contacts: [emile] });
    return device.files.findBytes(path);
  },
  'preparing a package': async (device, { workBook }) => {
    const request = { scope: { kind: 'book', bookId: workBook.id }, includePhotos: true, includeNotes: true } as const;
    return (await preparePackage(device, request, 'Ann’s phone')).offer;
  },
  'sharing a PDF': async (device) => {
    const page = { width: 612, height: 792, margin: 36 };
    await shareDirectoryPdf(device, { html: '<p>Ann</p>', page, fileName: 'Work.pdf' });
    return device.documents.sharedFiles.pop();
  },
};

test.each(Object.entries(ACTION_BY_NAME))(
  '%s gives the whole result or an explained error, and changes no data, when any operation fails',
  async (_name, performAction) => {
    const runner = await createFaultRunner(async (device, data) => () => performAction(device, data));

    await runner.forEachFault('failBeforeEffect', async (outcome) => {
      if (outcome.status === 'rejected') expect(describeError(outcome.error)).toBe(errors.diskFull);
      else expect(outcome).toEqual(runner.faultlessOutcome);
      expect(await readStoredData(runner.device)).toEqual(runner.dataBefore);
    });
  },
);

import { unzipSync, zipSync } from 'fflate';
import { buildWorkbook } from '../../../test/buildWorkbook';
import { readContactFile, readFirstContact } from '../../../test/contactFiles';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

/** Changes the size that the archive declares for its last sheet. */
function declareSheetSize(workbook: Uint8Array, byteCount: number) {
  const buffer = Buffer.from(workbook);
  buffer.writeUInt32LE(byteCount, buffer.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET);
  return new Uint8Array(buffer);
}

test('reads numeric and date cells', async () => {
  const workbook = buildWorkbook({
    Sheet1: [
      ['Name', 'Mobile', 'Birthday'],
      ['Ann', 13800138000, { dateSerial: 33014 }],
    ],
  });

  expect(await readFirstContact(workbook)).toMatchObject({
    phones: [{ value: '13800138000' }],
    birthday: '1990-05-21',
  });
});

test('flags a numeric cell with more digits than Excel keeps', async () => {
  const workbook = buildWorkbook({
    Sheet1: [
      ['Name', 'ID'],
      ['Ann', 110101199003071000],
    ],
  });

  expect((await readContactFile(workbook)).warnings).toMatchObject([{ code: 'damagedNumber', position: 2 }]);
});

test('makes a group of each named sheet', async () => {
  const workbook = buildWorkbook({ Altos: [['Name'], ['Ann']], Sheet2: [['姓名'], ['张伟']], Sheet3: [] });

  expect(await readContactFile(workbook)).toMatchObject({
    contacts: [{ groups: ['Altos'] }, { groups: [] }],
    warnings: [],
  });
});

test('reports a sheet without contact columns', async () => {
  const workbook = buildWorkbook({ Budget: [['Rent'], [200]], Members: [['Name'], ['Ann']] });

  expect(await readContactFile(workbook)).toMatchObject({
    contacts: [{ firstName: 'Ann' }],
    warnings: [{ code: 'skippedSheet', sheetName: 'Budget' }],
  });
});

test('rejects a zip bomb by its declared size', async () => {
  const workbook = declareSheetSize(zipSync(unzipSync(buildWorkbook({ Sheet1: [['Name']] })), { level: 0 }), 2e9);

  await expect(readContactFile(workbook)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('rejects a sheet that is larger than it declares', async () => {
  const workbook = declareSheetSize(buildWorkbook({ Sheet1: [['Name'], ...Array(1000).fill(['Ann'])] }), 1000);

  await expect(readContactFile(workbook)).rejects.toMatchObject({ code: 'invalidBackup' });
});

test('rejects a sheet whose one distant cell would fill the memory', async () => {
  const workbook = buildWorkbook({ Sheet1: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' });

  await expect(readContactFile(workbook)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

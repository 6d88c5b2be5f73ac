import { strToU8, zipSync } from 'fflate';

/** A string is a text cell, and `dateSerial` a number in a date format. */
type CellValue = string | number | { dateSerial: number };

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES_XML = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';

function serializeCell(value: CellValue, reference: string) {
  if (typeof value === 'string') return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  return `<c r="${reference}" s="1"><v>${value.dateSerial}</v></c>`;
}

function serializeRow(values: CellValue[], rowIndex: number) {
  const cells = values.map((value, index) => serializeCell(value, `${'ABCDEFGH'[index]}${rowIndex + 1}`));
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Builds an xlsx file. A sheet is its rows, or the XML of its rows. */
export function buildWorkbook(rowsBySheetName: Record<string, CellValue[][] | string>) {
  const entries: Record<string, Uint8Array> = { 'xl/styles.xml': strToU8(STYLES_XML) };
  let sheetsXml = '';
  let relationshipsXml = '';
  Object.entries(rowsBySheetName).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index}.xml`;
    const rowsXml = typeof rows === 'string' ? rows : rows.map(serializeRow).join('');
    entries[`xl/${path}`] = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
    sheetsXml += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    relationshipsXml += `<Relationship Id="rId${index}" Type="${RELATIONSHIPS}/worksheet" Target="${path}"/>`;
  });
  return zipSync({
    'xl/workbook.xml': strToU8(`<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetsXml}</sheets></workbook>`),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationshipsXml}</Relationships>`),
    ...entries,
  });
}

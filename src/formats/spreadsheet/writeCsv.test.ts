import Papa from 'papaparse';
import { createContactData, type ContactData } from '../../domain/contact';
import { serializeCsv } from './writeCsv';

function writeRow(values: Partial<ContactData>) {
  const text = [...serializeCsv([createContactData(values)])].join('');
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0];
}

test('yields a byte order mark and the header row as the first chunk', () => {
  expect([...serializeCsv([])]).toEqual(['\ufeffFirst Name,Last Name,Organization Name,Notes,Birthday,Labels\r\n']);
});

test.each(['+12025550143', '02079460018', '13800138000'])('marks the phone %s as text', (value) => {
  expect(writeRow({ phones: [{ label: '', value }] })['Phone 1 - Value']).toBe(`'${value}`);
});

test.each(['=1+1', '@SUM(A1)', '-2', '=1+1\nsecond line', '1-2'])('marks the cell %j as text', (notes) => {
  expect(writeRow({ notes }).Notes).toBe(`'${notes}`);
});

test.each(['12 Elm St', "'t Hart", '1990-03-01'])('leaves the cell %j as it is', (notes) => {
  expect(writeRow({ notes }).Notes).toBe(notes);
});

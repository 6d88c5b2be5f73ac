import fc from 'fast-check';
import { buildContact } from '../../test/factories';
import { normalizeContact } from './normalizeContact';

test('keeps a birthday that is not a date as a custom field', () => {
  expect(normalizeContact(buildContact({ birthday: 'early May' }))).toMatchObject({
    birthday: null,
    customFields: [{ label: 'Birthday', value: 'early May' }],
  });
});

test('drops blank entries', () => {
  expect(normalizeContact(buildContact({ phone: '  ' })).phones).toEqual([]);
});

test('keeps one of two group names that differ only in letter case', () => {
  expect(normalizeContact(buildContact({ groups: ['Team', 'TEAM'] })).groups).toEqual(['Team']);
});

test('keeps one of two group names that differ only in character width', () => {
  expect(normalizeContact(buildContact({ groups: ['1班', '１班'] })).groups).toEqual(['1班']);
});

test('removes NUL, at which iOS would truncate the text', () => {
  expect(normalizeContact(buildContact({ notes: 'before\0after' })).notes).toBe('beforeafter');
});

test('is idempotent', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const contact = normalizeContact(buildContact({ firstName: text, phone: text, birthday: text, groups: [text] }));
    expect(normalizeContact(contact)).toEqual(contact);
  });
  fc.assert(property, { seed: 1 });
});

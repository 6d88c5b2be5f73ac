import { buildCompleteContact } from '../../../test/completeContact';
import { createContactData, type ContactRecord } from '../contact';
import { buildMergedContact, listFieldOptions, sortByCompleteness } from './mergeRules';

/** The id of each member is its index. */
function buildMembers(...valuesList: Partial<ContactRecord>[]): ContactRecord[] {
  return valuesList.map((values, index) => ({
    id: String(index),
    isReminderEnabled: false,
    ...createContactData(values),
  }));
}

test('takes every value that only a later member has', () => {
  const completeValues = { ...buildCompleteContact(), photoHash: 'a'.repeat(64), isReminderEnabled: true };

  expect(buildMergedContact(buildMembers({}, completeValues))).toEqual({ ...completeValues, id: '0' });
});

test('takes the chosen value of a field, and the first value of the others', () => {
  const members = buildMembers({ company: 'Oak', jobTitle: 'Joiner' }, { company: 'Iron', jobTitle: 'Smith' });

  expect(buildMergedContact(members, { company: 'Iron' })).toMatchObject({ company: 'Iron', jobTitle: 'Joiner' });
});

test('ignores a choice that no member has', () => {
  const members = buildMembers({ company: 'Oak' }, {});

  expect(buildMergedContact(members, { company: 'Iron' }).company).toBe('Oak');
});

test('never mixes the parts of two names', () => {
  const members = buildMembers({ firstName: 'Sam', lastName: 'Rivera' }, { firstName: 'Samuel Rivera' });

  const mergedContact = buildMergedContact(members, { fullName: 'Samuel Rivera' });

  expect(mergedContact).toMatchObject({ firstName: 'Samuel Rivera', lastName: '' });
});

test('prefers the name that is split into parts', () => {
  const members = buildMembers({ firstName: '张伟' }, { firstName: '伟', lastName: '张' });

  expect(buildMergedContact(members)).toMatchObject({ firstName: '伟', lastName: '张' });
});

test('combines distinct notes by default', () => {
  const members = buildMembers({ notes: 'Tenor' }, { notes: 'Has a van' }, { notes: 'Tenor' });

  expect(buildMergedContact(members).notes).toBe('Tenor\n\nHas a van');
});

test('offers a birthday without a year only when no member has that day with a year', () => {
  const members = buildMembers({ birthday: '--03-01' }, { birthday: '1990-03-01' }, { birthday: '--03-02' });

  expect(listFieldOptions(members, 'birthday')).toEqual(['1990-03-01', '--03-02']);
});

test.each([
  [undefined, ['02079460018', '112', '+442079460018']],
  [true, ['112', '+442079460018']],
])('with isInternationalFormOnly %s, keeps the phones %j', (isInternationalFormOnly, expectedPhones) => {
  const valuesList = ['02079460018', '112', '+442079460018'].map((value) => ({ phones: [{ label: '', value }] }));

  const { phones } = buildMergedContact(buildMembers(...valuesList), { isInternationalFormOnly });

  expect(phones.map((phone) => phone.value)).toEqual(expectedPhones);
});

test('puts the member with the most values first', () => {
  const members = buildMembers({ firstName: 'sam' }, { firstName: 'Sam', company: 'Oak' }, { firstName: 'SAM' });

  expect(sortByCompleteness(members).map((member) => member.id)).toEqual(['1', '0', '2']);
});

test('puts a capitalized name first among members with equally many values', () => {
  const members = buildMembers({ firstName: 'sam' }, { firstName: 'SAM' }, { firstName: 'Sam' });

  expect(sortByCompleteness(members)[0].firstName).toBe('Sam');
});

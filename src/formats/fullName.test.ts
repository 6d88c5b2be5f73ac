import { createContactData } from '../domain/contact';
import { addFullName } from './fullName';

test.each([
  ['Ann Lee', { firstName: 'Ann', lastName: 'Lee' }],
  ['Cher', { firstName: 'Cher' }],
  ['Mary Ann Smith', { firstName: 'Mary Ann', lastName: 'Smith' }],
  ['Lee, Ann', { firstName: 'Ann', lastName: 'Lee' }],
  ['Jan van der Berg', { firstName: 'Jan', lastName: 'van der Berg' }],
  ['Dr. Sam Hill, Jr.', { namePrefix: 'Dr.', firstName: 'Sam', lastName: 'Hill', nameSuffix: 'Jr.' }],
  ['Sam Hill, CPA', { firstName: 'Sam', lastName: 'Hill', nameSuffix: 'CPA' }],
  ['Acme, Inc.', { firstName: 'Acme, Inc.' }],
  ['王小明', { firstName: '小明', lastName: '王' }],
  ['王 小 明', { firstName: '小明', lastName: '王' }],
  ['欧阳娜娜', { firstName: '娜娜', lastName: '欧阳' }],
  ['张　伟', { firstName: '伟', lastName: '张' }],
  ['小区物业中心', { firstName: '小区物业中心' }],
])('splits %s', (fullName, expectedParts) => {
  const contact = createContactData();

  addFullName(contact, fullName);

  expect(contact).toEqual(createContactData(expectedParts));
});

test('adds nothing for a full name that repeats the name parts', () => {
  const contact = createContactData({ firstName: 'Ann', lastName: 'Lee' });

  addFullName(contact, 'LEE, Ann');

  expect(contact).toEqual(createContactData({ firstName: 'Ann', lastName: 'Lee' }));
});

test('keeps a full name that differs from the name parts as the nickname', () => {
  const contact = createContactData({ firstName: 'Ann', lastName: 'Lee' });

  addFullName(contact, 'Mom');

  expect(contact.nickname).toBe('Mom');
});

test('does not turn the company into a person', () => {
  const contact = createContactData({ company: 'City Taxi' });

  addFullName(contact, 'City Taxi');

  expect(contact).toEqual(createContactData({ company: 'City Taxi' }));
});

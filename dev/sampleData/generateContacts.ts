import { faker } from '@faker-js/faker/locale/en';
import anyAscii from 'any-ascii';
import { serializeBirthday } from '../../src/domain/birthday';
import { createContactData, type ContactData, type LabeledValue, type PostalAddress } from '../../src/domain/contact';

const CHINESE_FAMILY_NAMES = Array.from('王李张刘陈杨黄赵吴周徐孙马朱胡郭何林高罗曾单');
const CHINESE_GIVEN_CHARACTERS = Array.from('伟芳娜敏静丽强磊军洋勇艳杰娟涛明超兰霞平刚桂英华文辉玲晨宇欣');
const CHINESE_COMPANIES = ['远山设计', '青禾科技', '北辰物流', '明德书院', '江南食品'];
const ACCENTED_FIRST_NAMES = ['Zoë', 'Inès', 'Jörg', 'Małgorzata', 'Íñigo', 'Çağla', 'Björn', 'Renée', 'João', 'Šárka'];
const ACCENTED_LAST_NAMES = ['Müller', 'Núñez', 'Dvořák', 'Öztürk', 'Lefèvre', 'Sørensen', 'Gonçalves', 'Nguyễn'];
const DEFAULT_GROUPS = ['Clients', 'Friends', 'Neighbors', 'Suppliers', 'Volunteers'];

type Name = Pick<ContactData, 'firstName' | 'lastName'>;

function generateName(isChinese: boolean): Name {
  const { helpers, person, datatype } = faker;
  if (isChinese) {
    const firstName = helpers.arrayElements(CHINESE_GIVEN_CHARACTERS, { min: 1, max: 2 }).join('');
    return { firstName, lastName: helpers.arrayElement(CHINESE_FAMILY_NAMES) };
  }
  return {
    firstName: datatype.boolean(0.06) ? helpers.arrayElement(ACCENTED_FIRST_NAMES) : person.firstName(),
    lastName: datatype.boolean(0.06) ? helpers.arrayElement(ACCENTED_LAST_NAMES) : person.lastName(),
  };
}

function generatePhone(label: string, isChinese: boolean): LabeledValue {
  const pattern = isChinese
    ? '+86138########'
    : faker.helpers.arrayElement(['+12025######', '+14155######', '+4477########']);
  return { label, value: faker.helpers.replaceSymbols(pattern) };
}

function generateEmail({ firstName, lastName }: Name): LabeledValue {
  const userName = anyAscii(`${firstName}.${lastName}`)
    .toLowerCase()
    .replace(/[^a-z.]/g, '');
  return {
    label: faker.helpers.arrayElement(['home', 'work']),
    value: `${userName}${faker.number.int(99)}@example.com`,
  };
}

function generateAddress(): PostalAddress {
  const { location } = faker;
  return {
    label: 'home',
    street: location.streetAddress(),
    city: location.city(),
    region: location.state({ abbreviated: true }),
    postalCode: location.zipCode('#####'),
    country: '',
  };
}

function generateBirthday(): string {
  const year = faker.datatype.boolean(0.8) ? faker.number.int({ min: 1950, max: 2004 }) : null;
  return serializeBirthday({
    year,
    month: faker.number.int({ min: 1, max: 12 }),
    day: faker.number.int({ min: 1, max: 28 }),
  });
}

function generateContact(groupNames: readonly string[]): ContactData {
  const { datatype, helpers } = faker;
  const isChinese = datatype.boolean(0.12);
  const contact = createContactData({ ...generateName(isChinese), phones: [generatePhone('mobile', isChinese)] });
  if (datatype.boolean(0.55))
    contact.company = isChinese ? helpers.arrayElement(CHINESE_COMPANIES) : faker.company.name();
  if (contact.company && !isChinese && datatype.boolean(0.5)) contact.jobTitle = faker.person.jobType();
  if (datatype.boolean(0.3)) contact.phones.push(generatePhone('work', isChinese));
  if (datatype.boolean(0.7)) contact.emails.push(generateEmail(contact));
  if (datatype.boolean(0.15)) contact.addresses.push(generateAddress());
  if (datatype.boolean(0.2)) contact.birthday = generateBirthday();
  if (datatype.boolean(0.1)) contact.notes = `Met in ${faker.location.city()}, through ${faker.person.firstName()}.`;
  if (datatype.boolean(0.4)) contact.groups.push(helpers.arrayElement(groupNames));
  contact.isFavorite = datatype.boolean(0.03);
  return contact;
}

/** Returns the same realistic contacts for the same `seed`. */
export function generateContacts(
  contactCount: number,
  seed: number,
  groupNames: readonly string[] = DEFAULT_GROUPS,
): ContactData[] {
  faker.seed(seed);
  return Array.from({ length: contactCount }, () => generateContact(groupNames));
}

import { addDays } from 'date-fns/addDays';
import { serializeBirthday } from '../../src/domain/birthday';
import { createContactData, type ContactData } from '../../src/domain/contact';

function getUpcomingBirthday(dayCount: number, year: number | null): string {
  const date = addDays(Date.now(), dayCount);
  return serializeBirthday({ year, month: date.getMonth() + 1, day: date.getDate() });
}

function createPerson(firstName: string, lastName: string, mobile: string, values?: Partial<ContactData>): ContactData {
  return createContactData({
    firstName,
    lastName,
    ...values,
    phones: [{ label: 'mobile', value: mobile }, ...(values?.phones ?? [])],
  });
}

/** Returns the contacts that show each feature: upcoming birthdays, duplicates, companies and several scripts. */
export function createFeaturedContacts(): ContactData[] {
  return [
    createPerson('Ann', 'Lee', '+12025550143', {
      company: 'Northlight Studio',
      jobTitle: 'Art director',
      phones: [{ label: 'work', value: '+12025550100,204' }],
      emails: [{ label: 'work', value: 'ann@northlight.example' }],
      birthday: getUpcomingBirthday(1, 1992),
      notes: 'Prefers a text before a call.',
      groups: ['Team', 'Choir'],
      isFavorite: true,
    }),
    createPerson('Adaeze', 'Okafor', '+12025550117', { company: 'Harbor Clinic', groups: ['Choir'] }),
    createPerson('Álvaro', 'Ruiz', '+12025550172', { groups: ['Family'] }),
    createPerson('Bo', 'Chen', '+12025550164', {
      emails: [{ label: 'home', value: 'bo.chen@example.com' }],
      groups: ['Choir'],
    }),
    createPerson('静', '陈', '+8613800138001', {
      company: '远山设计',
      messengers: [{ label: 'wechat', value: 'chenjing_design' }],
    }),
    createPerson('伟', '张', '+8613800138002', {
      birthday: getUpcomingBirthday(5, null),
      groups: ['Family'],
      isFavorite: true,
    }),
    createPerson('明', '曾', '+8613800138003'),
    createPerson('Émile', 'Moreau', '+33639980012', {
      birthday: getUpcomingBirthday(20, 1968),
      addresses: [
        { label: 'home', street: '12 rue des Lilas', city: 'Lyon', region: '', postalCode: '69003', country: 'France' },
      ],
      urls: [{ label: 'homepage', value: 'https://moreau.example' }],
      relations: [{ label: 'spouse', value: 'Inès Moreau' }],
      dates: [{ label: 'anniversary', value: '1996-06-15' }],
    }),
    createPerson('Łukasz', 'Wójcik', '+442079460018', { company: 'North Pier Logistics' }),
    createPerson('Søren', 'Holm', '+12025550126', { company: 'Northlight Studio', groups: ['Team'] }),
    createPerson('Dev', 'Kapoor', '+12025550131', { company: 'Northlight Studio', groups: ['Team'] }),
    createPerson('Dev', 'Kapoor', '+12025550131', { company: 'Northlight Studio', groups: ['Team'] }),
    createPerson('Clara', 'Novak', '+12025550155', { company: 'Riverside School', groups: ['Choir'] }),
    createContactData({
      firstName: 'Clara',
      lastName: 'Novak',
      emails: [{ label: 'work', value: 'clara@riverside.example' }],
    }),
    createPerson('Sam', 'Rivera', '+12025550151', { company: 'Oak & Iron', notes: 'Built the kitchen shelves.' }),
    createPerson('sam', '', '2025550151', {
      company: 'Oak and Iron Ltd',
      emails: [{ label: 'home', value: 'sam.rivera@example.com' }],
    }),
    createContactData({ company: 'Bay Street Pharmacy', phones: [{ label: 'main', value: '+12025550119' }] }),
    createContactData({ company: 'City Taxi', phones: [{ label: 'main', value: '+12025550190' }] }),
  ];
}

import type { BookContent, PortableContact } from '../../src/domain/book';
import type { ContactData } from '../../src/domain/contact';
import { drawPortrait } from './drawPortrait';
import { createFeaturedContacts } from './featuredContacts';
import { generateContacts } from './generateContacts';

const CONTACTS_PER_PORTRAIT = 4;

function addPortraits(contacts: readonly ContactData[]): Promise<PortableContact[]> {
  return Promise.all(
    contacts.map(async (contact, index) =>
      index % CONTACTS_PER_PORTRAIT === 1 ? { ...contact, photoBytes: await drawPortrait(index) } : contact,
    ),
  );
}

/** Returns what the phone's own contacts app holds. Devices share the featured contacts, and differ in the others. */
export async function createSamplePhoneContacts(deviceNumber: number): Promise<PortableContact[]> {
  const otherContacts = await addPortraits(generateContacts(46, 100 + deviceNumber, ['Family', 'Team', 'Choir']));
  return [...createFeaturedContacts(), ...otherContacts];
}

/** Returns the books beside the local one. Only the first device has any, so the others have something to receive. */
export async function createSampleBooks(deviceNumber: number): Promise<BookContent[]> {
  if (deviceNumber > 1) return [];
  return [
    {
      name: 'Work',
      contacts: await addPortraits(generateContacts(112, 2, ['Clients', 'Suppliers', 'Press'])),
      groups: [],
    },
    { name: 'Alumni 2009', contacts: generateContacts(604, 3, ['Class A', 'Class B', 'Committee']), groups: [] },
  ];
}

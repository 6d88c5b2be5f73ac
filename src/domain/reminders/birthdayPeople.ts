import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { groupBy } from '../collections';
import type { ContactSummary } from '../contact';
import { getNameKey } from '../names';
import { getNextBirthdayDate, type MonthDay } from './birthdayDates';

export interface BirthdayContact extends Pick<ContactSummary, 'id' | 'displayName' | 'isCompany' | 'photoHash'> {
  bookId: string;
  /** `MM-DD`. */
  monthDayKey: string;
  birthYear: number | null;
  isReminderEnabled: boolean;
}

/** One person, who may have a contact in several books. The other values are those of the first contact. */
export interface BirthdayPerson extends BirthdayContact {
  contactIds: string[];
}

/** The people who share a birthday. */
export interface BirthdayGroup<TPerson = BirthdayPerson> extends MonthDay {
  people: TPerson[];
}

export interface UpcomingBirthday extends BirthdayPerson {
  /** Epoch milliseconds at the start of the local day of the next birthday. */
  nextBirthdayTime: number;
  remainingDayCount: number;
  /** The age reached on that day, or null when `birthYear` is unknown or not in the past. */
  age: number | null;
}

function getPersonKey({ id, displayName }: BirthdayContact): string {
  return getNameKey({ firstName: displayName, middleName: '', lastName: '' }) || id;
}

/** `contacts` share a name and a birthday. They are one person unless their birth years differ. */
function mergeMatchingContacts(contacts: readonly BirthdayContact[]): BirthdayPerson[] {
  const people: BirthdayPerson[] = [];
  for (const contact of contacts) {
    const person = people.find(
      ({ birthYear }) => birthYear === null || contact.birthYear === null || birthYear === contact.birthYear,
    );
    if (person) {
      person.contactIds.push(contact.id);
      person.birthYear ??= contact.birthYear;
      person.isReminderEnabled ||= contact.isReminderEnabled;
    } else {
      people.push({ ...contact, contactIds: [contact.id] });
    }
  }
  return people;
}

export function groupContactsByBirthday(contacts: readonly BirthdayContact[]): BirthdayGroup[] {
  const contactsByKey = groupBy(contacts, (contact) => contact.monthDayKey);
  return Array.from(contactsByKey, ([monthDayKey, members]) => ({
    month: Number(monthDayKey.slice(0, 2)),
    day: Number(monthDayKey.slice(3)),
    people: [...groupBy(members, getPersonKey).values()].flatMap(mergeMatchingContacts),
  }));
}

export function toUpcomingBirthdays(group: BirthdayGroup, currentTime: number): UpcomingBirthday[] {
  const date = getNextBirthdayDate(group, currentTime);
  const year = date.getFullYear();
  const remainingDayCount = differenceInCalendarDays(date, currentTime);
  return group.people.map((person) => ({
    ...person,
    nextBirthdayTime: date.getTime(),
    remainingDayCount,
    age: person.birthYear !== null && person.birthYear < year ? year - person.birthYear : null,
  }));
}

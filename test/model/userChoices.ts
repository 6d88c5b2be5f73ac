import type { FakeDevice } from '../../dev/fakes/nodeDevice';
import { listBooks } from '../../src/database/books';
import { listGroups } from '../../src/database/groups';
import type { BookContent, PortableContact } from '../../src/domain/book';
import { buildContact, listStoredContacts } from '../factories';

/** The action has nothing to work on, so the app would not offer it. */
export class UnavailableActionError extends Error {}

export interface ActionEffect {
  /** The contacts that the user agreed to lose. */
  purgedContacts?: PortableContact[];
  /** What the Undo button of the action's toast does. */
  undo?: () => Promise<unknown>;
  /** The contacts that `undo` removes for good. */
  contactsPurgedByUndo?: PortableContact[];
}

export type UserAction = (device: FakeDevice, choices: UserChoices) => Promise<ActionEffect | void>;

type UserChoices = ReturnType<typeof createUserChoices>;

/** Makes the decisions of one action from `randomNumbers`. Names repeat often, so that merges and conflicts occur. */
export function createUserChoices(device: FakeDevice, randomNumbers: readonly number[]) {
  let drawCount = 0;
  const drawNumber = () => randomNumbers[drawCount++ % randomNumbers.length];

  function pickItem<TItem>(items: readonly TItem[]): TItem {
    if (items.length === 0) throw new UnavailableActionError('items is empty');
    return items[drawNumber() % items.length];
  }

  const pickBoolean = () => pickItem([false, true]);
  const pickGroupName = () => pickItem(['Team', 'TEAM', 'Board', 'Choir']);
  const pickBook = async () => pickItem(await listBooks(device.database));

  function buildRandomContact() {
    return buildContact({
      firstName: pickItem(['Ann', 'ann', 'Bo', 'Cy', 'Yan', '']),
      phone: `+1303555${1000 + (drawNumber() % 50)}`,
      birthday: pickItem([null, '1990-03-01', '--02-29', '--01-10']),
      isReminderEnabled: pickBoolean(),
      groups: pickItem([[], [pickGroupName()]]),
      photoBytes: pickItem([undefined, Uint8Array.of(drawNumber()), new Uint8Array(600).fill(drawNumber())]),
    });
  }

  return {
    pickItem,
    pickBoolean,
    pickGroupName,
    pickBook,
    buildRandomContact,
    pickGroup: async (bookId: string) => pickItem(await listGroups(device.database, bookId)),
    buildRandomContent: (): BookContent => ({
      name: 'Choir',
      groups: [pickGroupName()],
      contacts: Array.from({ length: pickItem([0, 2, 3]) }, buildRandomContact),
    }),
    /** Selects between one and three contacts of one book. */
    async pickSelection() {
      const { id: bookId } = await pickBook();
      const bookContacts = await listStoredContacts(device, bookId);
      const contacts = [...new Set([pickItem(bookContacts), pickItem(bookContacts), pickItem(bookContacts)])];
      return { kind: 'selection' as const, bookId, contacts, contactIds: contacts.map((contact) => contact.id) };
    },
  };
}

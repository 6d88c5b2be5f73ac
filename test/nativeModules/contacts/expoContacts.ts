/** Stands in for the root import of expo-contacts 57.0.9, with the defects of its Swift and Kotlin source. */
import { assertReadableFields, decodeRows, encodeRecord, encodeRow, readDetails } from './nativeRecords';
import {
  addCard,
  crashApp,
  getCard,
  isAndroid,
  LIST_KEYS,
  listVisibleCards,
  performWrite,
  phone,
  type Card,
  type ListKey,
  type NativeRecord,
  type NativeRow,
} from './simulatedPhone';

export const { ContactField } = jest.requireActual('../../../node_modules/expo-contacts/src/types/Contact.props');

/** Each list has the methods `get<plural>`, `add<singular>`, `update<singular>` and `delete<singular>`. */
const METHOD_NOUNS: Record<ListKey, [singular: string, plural: string]> = {
  phones: ['Phone', 'Phones'],
  emails: ['Email', 'Emails'],
  addresses: ['Address', 'Addresses'],
  dates: ['Date', 'Dates'],
  relations: ['Relation', 'Relations'],
  urlAddresses: ['UrlAddress', 'UrlAddresses'],
  imAddresses: ['ImAddress', 'ImAddresses'],
  extraNames: ['ExtraName', 'ExtraNames'],
};

function createListMethods(id: string, key: ListKey) {
  const [singular, plural] = METHOD_NOUNS[key];
  function editRows(row: NativeRow, edit: (rows: NativeRow[], storedRow: NativeRow) => NativeRow[]) {
    return performWrite(() => {
      getCard(id)[key] = edit(getCard(id)[key] ?? [], encodeRow(key, row));
    });
  }
  return {
    [`get${plural}`]: async () => decodeRows(getCard(id), key),
    [`add${singular}`]: (row: NativeRow) => editRows(row, (rows, added) => [...rows, added]),
    [`update${singular}`]: (row: NativeRow) =>
      editRows(row, (rows, updated) => rows.map((other) => (other.id === row.id ? updated : other))),
    [`delete${singular}`]: (row: NativeRow) => editRows(row, (rows) => rows.filter((other) => other.id !== row.id)),
  };
}

function createBirthdayMethods(id: string) {
  return {
    getBirthday: async () => getCard(id).birthday ?? null,
    setBirthday: (birthday: unknown) => performWrite(() => Object.assign(getCard(id), { birthday })),
  };
}

/** Returns the id of the aggregate contact, which keeps the name that it had. */
function insertCard(card: Card) {
  const hasSameNumber = (other: Card) => other.phones?.some((row) => row.number === card.phones?.[0]?.number);
  const [joinedId, joinedCard] =
    (phone.isJoiningCards && [...phone.cards].find(([, other]) => hasSameNumber(other))) || [];
  if (!joinedId || !joinedCard) return addCard(card);
  for (const key of LIST_KEYS) joinedCard[key] = [...(joinedCard[key] ?? []), ...(card[key] ?? [])];
  return joinedId;
}

export class Contact {
  readonly id: string;

  constructor(id: string) {
    this.id = id;
    const missingKey = isAndroid() ? 'imAddresses' : 'extraNames';
    for (const key of LIST_KEYS) if (key !== missingKey) Object.assign(this, createListMethods(id, key));
    if (!isAndroid()) Object.assign(this, createBirthdayMethods(id));
  }

  static get hasAny() {
    return isAndroid() ? async () => listVisibleCards().length > 0 : undefined;
  }

  static async getAllDetails(fields: string[], { sortOrder }: { sortOrder?: string } = {}) {
    if (!isAndroid() && sortOrder === 'userDefault') throw new Error("'userDefault' is not present in SortOrder enum");
    assertReadableFields(fields);
    return listVisibleCards().map(([id, card]) => readDetails(id, card, fields));
  }

  static async create(record: NativeRecord) {
    return new Contact(await performWrite(() => insertCard(encodeRecord(record))));
  }

  async getDetails(fields: string[]) {
    assertReadableFields(fields);
    if (fields.includes('image') && fields.includes('thumbnail')) await phone.beforePhotoRead();
    return readDetails(this.id, getCard(this.id), fields);
  }

  patch(record: NativeRecord) {
    return performWrite(() => {
      if (!isAndroid() && 'note' in record) throw new Error('ERR_CONTACT_NOTES_NOT_ACCESSIBLE');
      if (!isAndroid() && 'birthday' in record) crashApp('CNContactBirthdayKey was not fetched');
      Object.assign(getCard(this.id), encodeRecord(record, getCard(this.id)));
    });
  }

  /** Erases every omitted field. iOS spares the note and the birthday. */
  update(record: NativeRecord) {
    return performWrite(() => {
      const { note, birthday } = getCard(this.id);
      phone.cards.set(this.id, { ...(!isAndroid() && { note, birthday }), ...encodeRecord(record) });
    });
  }

  delete() {
    return performWrite(() => {
      if (!isAndroid()) getCard(this.id);
      return phone.cards.delete(this.id);
    });
  }
}

export const Group = {
  async getAll() {
    if (isAndroid()) throw new Error('Not implemented');
    return [];
  },
};
export const Container = { ...Group };

export async function getPermissionsAsync() {
  const granted = phone.access === 'all' || phone.access === 'limited';
  const response = { granted, status: granted ? 'granted' : phone.access };
  return isAndroid() ? response : { ...response, accessPrivileges: granted ? phone.access : 'none' };
}

export async function requestPermissionsAsync() {
  if (phone.access === 'undetermined') phone.access = 'all';
  return getPermissionsAsync();
}

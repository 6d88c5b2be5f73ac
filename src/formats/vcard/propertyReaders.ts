import { parseAppleLabel } from '../../domain/appleLabels';
import { OMITTED_YEAR } from '../../domain/birthday';
import type { ListFieldName, TextFieldName } from '../../domain/contact';
import { findStandardLabel } from '../../domain/labels';
import { addDate, addText } from '../contactValues';
import type { CardDraft, PropertyReader } from './cardDraft';
import {
  readAddress,
  readAndroidRow,
  readCategories,
  readEmail,
  readMessenger,
  readName,
  readOrganization,
  readPhone,
  readPhoto,
} from './structuredReaders';
import type { PropertyHeader } from './vcardHeader';
import { unescapeText } from './vcardText';

/** Properties that describe the file or the app that wrote it, and not the person. */
const BOOKKEEPING_NAME_PATTERN =
  /^(?:CLASS|CLIENTPIDMAP|CREATED|MAILER|NAME|PROFILE|SORT-STRING|SOURCE|VND-.*|X-(?:AB.*|ACTIVITY-ALERT|ADDRESSING-GRAMMAR|APPLE-.*|COUCHDB-.*|ETAG|EVOLUTION-.*|FC-.*|GENERATOR|ID|IMAGE.*|IRMC-.*|MOZILLA-HTML|MS-CARDPICTURE|MS-OL-.*|SHARED-PHOTO-.*|WALLPAPER.*))$/;
const RELATION_NAME_PATTERN = /^X-(?:MS-|EVOLUTION-)?(?:SPOUSE|MANAGER|ASSISTANT|CHILD)$/;
const ANNIVERSARY_NAME_PATTERN = /^(?:X-(?:MS-|EVOLUTION-)?)?ANNIVERSARY$/;
const MESSENGER_NAME_PATTERN = /^X-(?:AIM|GTALK|ICQ|JABBER|MSN|QQ|SIGNAL|SKYPE|TELEGRAM|WECHAT|WHATSAPP|YAHOO)$/;

/** Returns `spouse` for X-MS-SPOUSE, and `Blood type` for X-BLOOD-TYPE. */
function getLabelForName(name: string): string {
  const words = name.replace(/^X-(?:MS-|EVOLUTION-)?/, '').replace(/[-_]/g, ' ');
  return findStandardLabel(words) ?? words.charAt(0) + words.slice(1).toLowerCase();
}

function createTextReader(fieldName: TextFieldName, label: string): PropertyReader {
  return ({ contact }, value) => addText(contact, fieldName, { label, value: unescapeText(value) });
}

function createEntryReader(fieldName: ListFieldName): PropertyReader {
  return ({ contact }, value, { label }) => contact[fieldName].push({ label, value: unescapeText(value) });
}

function getDateText(value: string, { omittedYear }: PropertyHeader): string {
  return unescapeText(omittedYear ? value.replace(omittedYear, String(OMITTED_YEAR)) : value);
}

function parseUid(value: string): string {
  return value.replace(/^urn:uuid:/i, '');
}

const ignoreProperty: PropertyReader = () => undefined;

const readKind: PropertyReader = (card, value) => {
  card.kind = value.toLowerCase();
};

/** Keeps a property that has no field of its own as a custom field. */
const readOtherProperty: PropertyReader = ({ contact, reportWarning }, value, { name, isBase64 }) => {
  const entry = { label: getLabelForName(name), value: unescapeText(value) };
  if (RELATION_NAME_PATTERN.test(name)) contact.relations.push(entry);
  else if (MESSENGER_NAME_PATTERN.test(name)) contact.messengers.push(entry);
  else if (ANNIVERSARY_NAME_PATTERN.test(name)) addDate(contact, 'dates', entry, reportWarning);
  else if (BOOKKEEPING_NAME_PATTERN.test(name)) return;
  else if (isBase64 || value.startsWith('data:')) reportWarning('unreadableValue', entry.label);
  else contact.customFields.push(entry);
};

const READER_BY_NAME: Record<string, PropertyReader> = {
  VERSION: ignoreProperty,
  PRODID: ignoreProperty,
  REV: ignoreProperty,
  N: readName,
  FN(card, value) {
    card.fullName ||= unescapeText(value);
  },
  NICKNAME: createTextReader('nickname', 'Nickname'),
  'X-PHONETIC-FIRST-NAME': createTextReader('phoneticFirstName', 'Phonetic name'),
  'X-PHONETIC-MIDDLE-NAME': createTextReader('phoneticMiddleName', 'Phonetic name'),
  'X-PHONETIC-LAST-NAME': createTextReader('phoneticLastName', 'Phonetic name'),
  ORG: readOrganization,
  TITLE: createTextReader('jobTitle', 'Job title'),
  NOTE: createTextReader('notes', 'Notes'),
  TEL: readPhone,
  'X-MS-TEL': readPhone,
  EMAIL: readEmail,
  URL: createEntryReader('urls'),
  'X-SOCIALPROFILE': createEntryReader('urls'),
  ADR: readAddress,
  LABEL: (card, value, { label }) => card.printedAddresses.push({ label, value: unescapeText(value) }),
  BDAY: ({ contact, reportWarning }, value, header) =>
    addDate(contact, 'birthday', { label: 'Birthday', value: getDateText(value, header) }, reportWarning),
  'X-ABDATE': ({ contact, reportWarning }, value, header) =>
    addDate(contact, 'dates', { label: header.label, value: getDateText(value, header) }, reportWarning),
  RELATED: createEntryReader('relations'),
  'X-ABRELATEDNAMES': createEntryReader('relations'),
  IMPP: readMessenger,
  'X-MS-IMADDRESS': createEntryReader('messengers'),
  CATEGORIES: readCategories,
  PHOTO: readPhoto,
  'X-ANDROID-CUSTOM': readAndroidRow,
  'X-CARDSHELF-FIELD': createEntryReader('customFields'),
  'X-CARDSHELF-FAVORITE'({ contact }, value) {
    contact.isFavorite = value === '1';
  },
  UID(card, value) {
    card.uid = parseUid(value);
  },
  KIND: readKind,
  'X-ADDRESSBOOKSERVER-KIND': readKind,
  MEMBER: (card, value) => card.memberUids.push(parseUid(value)),
  'X-ADDRESSBOOKSERVER-MEMBER': (card, value) => card.memberUids.push(parseUid(value)),
};

export function getPropertyReader({ name }: PropertyHeader): PropertyReader {
  return READER_BY_NAME[name] ?? readOtherProperty;
}

/** Reads `card.deferredProperties`, each with the X-ABLabel of its group as its label. */
export function readDeferredProperties(card: CardDraft): void {
  if (card.deferredProperties.length === 0) return;
  const labelByGroup = new Map<string, string>();
  for (const { header, value } of card.deferredProperties) {
    if (header.name === 'X-ABLABEL' && header.group) {
      labelByGroup.set(header.group, parseAppleLabel(unescapeText(value)));
    }
  }
  for (const { header, value } of card.deferredProperties) {
    if (header.name === 'X-ABLABEL') continue;
    const readValue = getPropertyReader(header);
    readValue(card, value, { ...header, label: labelByGroup.get(header.group) ?? header.label });
  }
}

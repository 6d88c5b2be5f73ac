import type { PortableContact } from '../../domain/book';
import { createContactData, type LabeledValue, type PostalAddress } from '../../domain/contact';
import { addFullName } from '../fullName';
import type { ReportWarning } from '../importResult';
import type { PropertyHeader } from './vcardHeader';

/** A card between BEGIN and END. It holds the properties whose meaning depends on others, which can come in any order. */
export interface CardDraft {
  contact: PortableContact;
  reportWarning: ReportWarning;
  fullName: string;
  /** The KIND in lower case, such as `org` or `group`. */
  kind: string;
  uid: string;
  memberUids: string[];
  /** LABEL properties: addresses as printed on an envelope. */
  printedAddresses: LabeledValue[];
  /** A property such as `item1.TEL` waits for its X-ABLabel. All later ones wait too, which keeps their order. */
  deferredProperties: { header: PropertyHeader; value: string }[];
}

/** `value` still has its backslash escapes. */
export type PropertyReader = (card: CardDraft, value: string, header: PropertyHeader) => void;

export function createCardDraft(reportWarning: ReportWarning): CardDraft {
  return {
    contact: createContactData(),
    reportWarning,
    fullName: '',
    kind: '',
    uid: '',
    memberUids: [],
    printedAddresses: [],
    deferredProperties: [],
  };
}

export function createUnstructuredAddress(label: string, text: string): PostalAddress {
  return { label, street: text, city: '', region: '', postalCode: '', country: '' };
}

export function completeContact({ contact, fullName, kind, printedAddresses }: CardDraft): PortableContact {
  if (contact.addresses.length === 0) {
    contact.addresses = printedAddresses.map(({ label, value }) => createUnstructuredAddress(label, value));
  }
  if (kind === 'org' && contact.company === '') contact.company = fullName;
  addFullName(contact, fullName);
  return contact;
}

import { describeEntries, type DisplayedEntry } from '../../../components/contactFields';
import type { ContactData } from '../../../domain/contact';
import { getSortPosition, SECTION_TITLES } from '../../../domain/listKeys';
import { getDisplayName, getInitials } from '../../../domain/names';
import { joinNonEmpty } from '../../../domain/text';
import { i18n } from '../../../i18n';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { formatDisplayName } from '../../../i18n/formatValues';
import type { PrintField } from './printOptions';
import type { ThumbnailCache } from './thumbnails';

export interface DirectoryLine {
  field: PrintField;
  label: string;
  text: string;
}

/** The printed values of one contact, as plain text. */
export interface DirectoryEntry {
  sectionTitle: string;
  name: string;
  organization: string;
  /** Null when photos are not printed. */
  portrait: { initials: string; photoUri: string | null } | null;
  lines: DirectoryLine[];
}

function toDirectoryLine({ fieldName, label, text }: DisplayedEntry): DirectoryLine {
  const hasOwnOption = fieldName === 'phones' || fieldName === 'emails' || fieldName === 'addresses';
  return { field: hasOwnOption ? fieldName : 'otherFields', label, text };
}

function createLines(field: 'birthday' | 'groups' | 'notes', text: string): DirectoryLine[] {
  return text ? [{ field, label: i18n.t(`fields.names.${field}`), text }] : [];
}

export function createDirectoryEntry(
  contact: ContactData,
  fields: readonly PrintField[],
  thumbnails: ThumbnailCache,
): DirectoryEntry {
  const displayName = getDisplayName(contact);
  const organizationParts = [contact.jobTitle, contact.department, contact.company].filter(
    (part) => part !== displayName,
  );
  const photoUri = contact.photoHash ? (thumbnails.get(contact.photoHash) ?? null) : null;
  const lines = [
    ...describeEntries(contact).map(toDirectoryLine),
    ...createLines('birthday', formatCalendarDate(contact.birthday ?? '')),
    ...createLines('groups', contact.groups.join(' · ')),
    ...createLines('notes', contact.notes),
  ];
  return {
    sectionTitle: SECTION_TITLES[getSortPosition(contact).sectionIndex] ?? '',
    name: formatDisplayName(displayName),
    organization: fields.includes('company') ? joinNonEmpty(organizationParts, ' · ') : '',
    portrait: fields.includes('photoHash') ? { initials: getInitials(displayName), photoUri } : null,
    lines: lines.filter((line) => fields.includes(line.field)),
  };
}

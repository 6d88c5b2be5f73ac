import type { ReactNode } from 'react';
import { describeEntries, describeField, type DisplayedField } from '../../../../components/contactFields';
import { FieldRow } from '../../../../components/FieldRow';
import type { ContactRecord } from '../../../../domain/contact';
import type { ChoiceFieldName } from '../../../../domain/duplicates/mergeRules';
import { getFullName } from '../../../../domain/names';
import { i18n } from '../../../../i18n';
import { formatCalendarDate } from '../../../../i18n/formatDates';
import { Card } from '../../../../ui/Card';
import { Section } from '../../../../ui/Section';

/** These follow the list entries, as on the contact's own screen. */
const TRAILING_FIELD_NAMES: ChoiceFieldName[] = ['birthday', 'notes'];

function formatField(contact: ContactRecord, fieldName: ChoiceFieldName): string {
  if (fieldName === 'fullName') return getFullName(contact);
  if (fieldName === 'photoHash') return i18n.t('duplicates.merge.yes');
  if (fieldName === 'birthday') return formatCalendarDate(contact.birthday ?? '');
  return contact[fieldName];
}

function listKeptValues(contact: ContactRecord, fieldNames: readonly ChoiceFieldName[]): DisplayedField[] {
  const describeKeptField = (name: ChoiceFieldName): DisplayedField => describeField(name, formatField(contact, name));
  const values: DisplayedField[] = [
    ...fieldNames.filter((fieldName) => !TRAILING_FIELD_NAMES.includes(fieldName)).map(describeKeptField),
    ...describeEntries(contact),
    ...fieldNames.filter((fieldName) => TRAILING_FIELD_NAMES.includes(fieldName)).map(describeKeptField),
  ];
  if (contact.groups.length > 0) values.push(describeField('groups', contact.groups.join(' · ')));
  if (contact.isFavorite) values.push(describeField('isFavorite', i18n.t('duplicates.merge.yes')));
  if (contact.isReminderEnabled && contact.birthday) {
    const label = i18n.t('duplicates.merge.reminder');
    values.push({ icon: 'notifications', label, text: i18n.t('duplicates.merge.on') });
  }
  return values;
}

interface KeptValuesSectionProps {
  title: string;
  mergedContact: ContactRecord;
  /** The fields that have exactly one option. */
  fieldNames: readonly ChoiceFieldName[];
}

/** Lists everything that the merged contact gets without a choice. */
export function KeptValuesSection({ title, mergedContact, fieldNames }: KeptValuesSectionProps): ReactNode {
  const values = listKeptValues(mergedContact, fieldNames);
  if (values.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {values.map((value, index) => (
          <FieldRow key={index} {...value} />
        ))}
      </Card>
    </Section>
  );
}

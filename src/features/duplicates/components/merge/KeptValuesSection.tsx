import type { ReactNode } from 'react';
import { describeEntries, type DisplayedEntry } from '../../../../components/contactFields';
import type { ContactRecord } from '../../../../domain/contact';
import type { ChoiceFieldName } from '../../../../domain/duplicates/mergeRules';
import { getFullName } from '../../../../domain/names';
import { i18n } from '../../../../i18n';
import { formatCalendarDate } from '../../../../i18n/formatDates';
import { Card } from '../../../../ui/Card';
import { Icon, type IconName } from '../../../../ui/Icon';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';

type KeptValue = Pick<DisplayedEntry, 'icon' | 'label' | 'text'>;

const ICON_BY_CHOICE_FIELD: Partial<Record<ChoiceFieldName, IconName>> = {
  photoHash: 'photo-camera',
  company: 'business',
  department: 'business',
  jobTitle: 'work',
  birthday: 'cake',
  notes: 'notes',
};

/** These follow the list entries, as on the contact's own screen. */
const TRAILING_FIELD_NAMES: ChoiceFieldName[] = ['birthday', 'notes'];

function formatField(contact: ContactRecord, fieldName: ChoiceFieldName): string {
  if (fieldName === 'fullName') return getFullName(contact);
  if (fieldName === 'photoHash') return i18n.t('duplicates.merge.yes');
  if (fieldName === 'birthday') return formatCalendarDate(contact.birthday ?? '');
  return contact[fieldName];
}

function listKeptValues(contact: ContactRecord, fieldNames: readonly ChoiceFieldName[]): KeptValue[] {
  const describeField = (fieldName: ChoiceFieldName): KeptValue => ({
    icon: ICON_BY_CHOICE_FIELD[fieldName] ?? 'person',
    label: i18n.t(`fields.names.${fieldName}`),
    text: formatField(contact, fieldName),
  });
  const values: KeptValue[] = [
    ...fieldNames.filter((fieldName) => !TRAILING_FIELD_NAMES.includes(fieldName)).map(describeField),
    ...describeEntries(contact),
    ...fieldNames.filter((fieldName) => TRAILING_FIELD_NAMES.includes(fieldName)).map(describeField),
  ];
  if (contact.groups.length > 0) {
    values.push({ icon: 'group', label: i18n.t('fields.names.groups'), text: contact.groups.join(' · ') });
  }
  if (contact.isFavorite) {
    values.push({ icon: 'star', label: i18n.t('fields.names.isFavorite'), text: i18n.t('duplicates.merge.yes') });
  }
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
        {values.map(({ icon, label, text }, index) => (
          <Row key={index} leading={<Icon name={icon} size={20} />} overline={label} title={text} />
        ))}
      </Card>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_FIELD_NAMES, type ContactData, type ContactSummary, type TextFieldName } from '../../domain/contact';
import { formatCalendarDate } from '../../i18n/formatDates';
import { formatDisplayName } from '../../i18n/formatValues';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { ContactAvatar } from '../ContactAvatar';
import { describeEntries } from '../contactFields';

/** Null marks the fields that the heading shows. */
const ICON_BY_TEXT_FIELD: Record<TextFieldName, IconName | null> = {
  firstName: null,
  middleName: null,
  lastName: null,
  namePrefix: 'person',
  nameSuffix: 'person',
  nickname: 'person',
  phoneticFirstName: 'record-voice-over',
  phoneticMiddleName: 'record-voice-over',
  phoneticLastName: 'record-voice-over',
  company: 'business',
  department: 'business',
  jobTitle: 'work',
  notes: 'notes',
};

function FieldRow({ icon, label, text }: { icon: IconName; label: string; text: string }): ReactNode {
  return <Row leading={<Icon name={icon} size={20} />} overline={label} title={text} isTitleSelectable />;
}

/** Shows every field of `contact`, and offers no actions. */
export function ContactPreviewSheet({
  contact,
  summary,
}: {
  contact: ContactData;
  summary: ContactSummary;
}): ReactNode {
  const { t } = useTranslation();
  const rows = describeEntries(contact).map((entry, index) => <FieldRow key={index} {...entry} />);
  if (contact.birthday) {
    const text = formatCalendarDate(contact.birthday);
    rows.push(<FieldRow key="birthday" icon="cake" label={t('fields.names.birthday')} text={text} />);
  }
  for (const fieldName of TEXT_FIELD_NAMES) {
    const icon = ICON_BY_TEXT_FIELD[fieldName];
    if (!icon || contact[fieldName] === '') continue;
    rows.push(
      <FieldRow key={fieldName} icon={icon} label={t(`fields.names.${fieldName}`)} text={contact[fieldName]} />,
    );
  }

  return (
    <>
      <View style={styles.identity}>
        <ContactAvatar contact={summary} size={56} />
        <View style={styles.texts}>
          <Text role="heading" variant="sheetTitle">
            {formatDisplayName(summary.displayName)}
          </Text>
          {contact.groups.length > 0 && (
            <View style={styles.groups}>
              {contact.groups.map((name) => (
                <Badge key={name} label={name} />
              ))}
            </View>
          )}
        </View>
        {contact.isFavorite && <Badge tone="warning" label={t('fields.names.isFavorite')} />}
      </View>
      {rows.length > 0 && <Card>{rows}</Card>}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

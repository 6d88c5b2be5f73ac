import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_FIELD_NAMES, type ContactData, type ContactSummary, type TextFieldName } from '../../domain/contact';
import { formatCalendarDate } from '../../i18n/formatDates';
import { formatDisplayName } from '../../i18n/formatValues';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { ContactAvatar } from '../ContactAvatar';
import { describeEntries, describeField, type DisplayedField } from '../contactFields';
import { FieldRow } from '../FieldRow';
import { GroupBadges } from '../groups/GroupBadges';

const HEADING_FIELD_NAMES: readonly TextFieldName[] = ['firstName', 'middleName', 'lastName'];

function listFields(contact: ContactData): DisplayedField[] {
  const textFieldNames = TEXT_FIELD_NAMES.filter((name) => contact[name] !== '' && !HEADING_FIELD_NAMES.includes(name));
  return [
    ...describeEntries(contact),
    ...(contact.birthday ? [describeField('birthday', formatCalendarDate(contact.birthday))] : []),
    ...textFieldNames.map((name) => describeField(name, contact[name])),
  ];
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
  const rows = listFields(contact).map((field, index) => <FieldRow key={index} {...field} />);

  return (
    <>
      <View style={styles.identity}>
        <ContactAvatar contact={summary} size={56} />
        <View style={styles.texts}>
          <Text role="heading" variant="sheetTitle">
            {formatDisplayName(summary.displayName)}
          </Text>
          <GroupBadges names={contact.groups} />
        </View>
        {contact.isFavorite && <Badge tone="warning" label={t('fields.names.isFavorite')} />}
      </View>
      {rows.length > 0 && <Card>{rows}</Card>}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});

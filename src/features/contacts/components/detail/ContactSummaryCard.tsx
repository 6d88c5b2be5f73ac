import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import { GroupBadges } from '../../../../components/groups/GroupBadges';
import type { Contact } from '../../../../domain/contact';
import { summarizeContact } from '../../../../domain/names';
import { joinNonEmpty } from '../../../../domain/text';
import { formatDisplayName } from '../../../../i18n/formatValues';
import { Card } from '../../../../ui/Card';
import { Text } from '../../../../ui/Text';
import { SPACING } from '../../../../ui/theme/metrics';
import { ContactActions } from './ContactActions';

/** A longer name is set in a smaller style. */
const MAX_LARGE_NAME_LENGTH = 28;

export function ContactSummaryCard({ contact }: { contact: Contact }): ReactNode {
  const summary = summarizeContact(contact);
  const name = joinNonEmpty([contact.namePrefix, formatDisplayName(summary.displayName), contact.nameSuffix], ' ');
  const captions = [
    joinNonEmpty([contact.phoneticLastName, contact.phoneticMiddleName, contact.phoneticFirstName], ' '),
    contact.nickname && `“${contact.nickname}”`,
    joinNonEmpty([contact.jobTitle, contact.department, summary.isCompany ? '' : contact.company], ' • '),
  ];
  return (
    <Card variant="padded">
      <View style={styles.identity}>
        <ContactAvatar contact={summary} size={72} />
        <View style={styles.texts}>
          <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'screenTitle'} selectable>
            {name}
          </Text>
          {captions.filter(Boolean).map((caption, index) => (
            <Text key={index} variant="secondary" color="textSecondary">
              {caption}
            </Text>
          ))}
          <GroupBadges names={contact.groups} />
        </View>
      </View>
      <ContactActions contact={contact} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});

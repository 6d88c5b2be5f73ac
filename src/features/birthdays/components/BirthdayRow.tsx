import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDateAndAge } from '../../../components/birthdays/formatBirthdays';
import { ContactAvatar } from '../../../components/ContactAvatar';
import type { UpcomingBirthday } from '../../../domain/reminders/birthdayPeople';
import { formatDisplayName } from '../../../i18n/formatValues';
import { useAppNavigation } from '../../../navigation/navigation';
import { setRemindersEnabled } from '../../../services/contacts';
import { useServices } from '../../../store/services';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Toggle } from '../../../ui/SwitchRow';
import { SPACING } from '../../../ui/theme/metrics';
import { useAction } from '../../../ui/useAction';

export function BirthdayRow({ birthday }: { birthday: UpcomingBirthday }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const setReminder = useAction((isEnabled: boolean) => setRemindersEnabled(services, birthday.contactIds, isEnabled));
  const name = formatDisplayName(birthday.displayName);

  function sendGreeting(): void {
    navigation.navigate('BulkSend', {
      scope: { kind: 'selection', bookId: birthday.bookId, contactIds: [birthday.id] },
      initialText: { subject: t('birthdays.greeting.subject'), body: t('birthdays.greeting.body') },
    });
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        icon="chat-bubble-outline"
        color="accent"
        label={t('birthdays.greeting.action', { name })}
        onPress={sendGreeting}
      />
      <View>
        <Toggle
          label={t('birthdays.reminderFor', { name })}
          isOn={birthday.isReminderEnabled}
          onChange={setReminder.run}
        />
      </View>
    </View>
  );
  return (
    <Row
      leading={<ContactAvatar contact={birthday} />}
      title={name}
      subtitle={formatDateAndAge(birthday)}
      maxLineCount={3}
      action={controls}
      onPress={() => navigation.navigate('ContactDetail', { contactId: birthday.id })}
    />
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs } });

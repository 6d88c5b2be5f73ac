import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntries, describeField, type DisplayedEntry } from '../../../../components/contactFields';
import { FieldRow } from '../../../../components/FieldRow';
import type { Contact } from '../../../../domain/contact';
import { formatCalendarDate } from '../../../../i18n/formatDates';
import { setRemindersEnabled } from '../../../../services/contacts';
import { useServices } from '../../../../store/services';
import { Card } from '../../../../ui/Card';
import { Icon } from '../../../../ui/Icon';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/Row';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { useAction } from '../../../../ui/useAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildEntryUrl, buildSmsUrl } from '../../services/contactUrls';

/** A tap opens the entry in the app that handles it. A long press opens the share sheet, which offers Copy. */
function EntryRow({ entry }: { entry: DisplayedEntry }): ReactNode {
  const { t } = useTranslation();
  const { system, composers } = useServices();
  const openUrl = useOpenUrl();
  const shareText = useAction(() => composers.shareText(entry.text));
  const url = buildEntryUrl(entry.fieldName, entry.value, system.operatingSystem);
  const smsButton = entry.canReceiveSms && url !== null && (
    <IconButton
      icon="chat-bubble-outline"
      color="accent"
      label={t('contacts.detail.smsTo', { number: entry.text })}
      onPress={() => openUrl(buildSmsUrl(entry.value))}
    />
  );
  return (
    <Row
      leading={<Icon name={entry.icon} size={20} />}
      overline={entry.label}
      title={entry.text}
      isTitleSelectable={url === null}
      action={smsButton}
      onPress={url ? () => openUrl(url) : undefined}
      onLongPress={() => shareText.run()}
    />
  );
}

function isPhoneOrEmail({ fieldName }: DisplayedEntry): boolean {
  return fieldName === 'phones' || fieldName === 'emails';
}

function EntryCard({ entries }: { entries: DisplayedEntry[] }): ReactNode {
  return (
    entries.length > 0 && (
      <Card>
        {entries.map((entry, index) => (
          <EntryRow key={index} entry={entry} />
        ))}
      </Card>
    )
  );
}

export function ContactFieldCards({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const setReminder = useAction((isEnabled: boolean) => setRemindersEnabled(services, [contact.id], isEnabled));
  const { birthday, notes, isReminderEnabled } = contact;
  const entries = describeEntries(contact);
  return (
    <>
      <EntryCard entries={entries.filter(isPhoneOrEmail)} />
      <EntryCard entries={entries.filter((entry) => !isPhoneOrEmail(entry))} />
      {(birthday !== null || notes !== '') && (
        <Card>
          {birthday !== null && (
            <SwitchRow
              leading={<Icon name="cake" size={20} />}
              overline={t(isReminderEnabled ? 'contacts.detail.reminderOn' : 'contacts.detail.reminderOff')}
              title={formatCalendarDate(birthday)}
              isOn={isReminderEnabled}
              onChange={setReminder.run}
            />
          )}
          {notes !== '' && <FieldRow {...describeField('notes', notes)} />}
        </Card>
      )}
    </>
  );
}

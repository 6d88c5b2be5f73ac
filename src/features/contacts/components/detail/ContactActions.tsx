import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntry } from '../../../../components/contactFields';
import { ContactQrSheet } from '../../../../components/fileExport/ContactQrSheet';
import type { Contact } from '../../../../domain/contact';
import { useAppNavigation } from '../../../../navigation/navigation';
import { RoundAction, RoundActionRow } from '../../../../ui/RoundAction';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { useAction } from '../../../../ui/useAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildCallUrl, buildMailUrl, buildSmsUrl } from '../../services/contactUrls';

const CHANNELS = [
  { name: 'call', icon: 'call', tone: 'success', fieldName: 'phones', buildUrl: buildCallUrl },
  { name: 'sms', icon: 'chat-bubble', tone: 'primary', fieldName: 'phones', buildUrl: buildSmsUrl },
  { name: 'email', icon: 'email', tone: 'indigo', fieldName: 'emails', buildUrl: buildMailUrl },
] as const;

export function ContactActions({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { chooseOption, openSheet } = useSheets();
  const openUrl = useOpenUrl();

  const openChannel = useAction(async ({ name, fieldName, tone, buildUrl }: (typeof CHANNELS)[number]) => {
    const options = contact[fieldName].map((entry) => {
      const { icon, label, text, value } = describeEntry(fieldName, entry.label, entry.value);
      return { value, icon, tone, label: text, description: label };
    });
    const value =
      options.length > 1 ? await chooseOption({ title: t(`contacts.detail.${name}`), options }) : options[0]?.value;
    if (value) openUrl(buildUrl(value));
  });

  const showQrCode = useAction(() => openSheet(() => <ContactQrSheet contact={contact} />));

  function transferContact(): void {
    navigation.navigate('SendContacts', {
      scope: { kind: 'selection', bookId: contact.bookId, contactIds: [contact.id] },
    });
  }

  return (
    <RoundActionRow>
      {CHANNELS.map((channel) => (
        <RoundAction
          key={channel.name}
          icon={channel.icon}
          tone={channel.tone}
          label={t(`contacts.detail.${channel.name}`)}
          isDisabled={contact[channel.fieldName].length === 0}
          onPress={() => openChannel.run(channel)}
        />
      ))}
      <RoundAction icon="swap-horiz" tone="warning" label={t('contacts.detail.transfer')} onPress={transferContact} />
      <RoundAction icon="qr-code" tone="purple" label={t('contacts.detail.qrCode')} onPress={showQrCode.run} />
    </RoundActionRow>
  );
}

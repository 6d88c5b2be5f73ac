import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntries, type DisplayedEntry } from '../../../../components/contactFields';
import { ContactQrSheet } from '../../../../components/fileExport/ContactQrSheet';
import type { Contact } from '../../../../domain/contact';
import { isDialable } from '../../../../domain/phone';
import { useAppNavigation } from '../../../../navigation/navigation';
import type { IconName } from '../../../../ui/Icon';
import { RoundAction, RoundActionRow } from '../../../../ui/RoundAction';
import { useSheets } from '../../../../ui/sheets/useSheets';
import type { Tone } from '../../../../ui/theme/colors';
import { useAction } from '../../../../ui/useAction';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { buildCallUrl, buildMailUrl, buildSmsUrl } from '../../services/contactUrls';

interface Channel {
  name: 'call' | 'sms' | 'email';
  icon: IconName;
  tone: Tone;
  canUseEntry: (entry: DisplayedEntry) => boolean;
  buildUrl: (value: string) => string;
}

function isDialablePhone({ fieldName, value }: DisplayedEntry): boolean {
  return fieldName === 'phones' && isDialable(value);
}

const CHANNELS: readonly Channel[] = [
  { name: 'call', icon: 'call', tone: 'success', canUseEntry: isDialablePhone, buildUrl: buildCallUrl },
  {
    name: 'sms',
    icon: 'chat-bubble',
    tone: 'primary',
    canUseEntry: (entry) => isDialablePhone(entry) && entry.canReceiveSms,
    buildUrl: buildSmsUrl,
  },
  {
    name: 'email',
    icon: 'email',
    tone: 'indigo',
    canUseEntry: (entry) => entry.fieldName === 'emails',
    buildUrl: buildMailUrl,
  },
];

export function ContactActions({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { chooseOption, openSheet } = useSheets();
  const openUrl = useOpenUrl();
  const entries = describeEntries(contact);

  const openChannel = useAction(async ({ name, tone, canUseEntry, buildUrl }: Channel) => {
    const options = entries
      .filter(canUseEntry)
      .map(({ icon, label, text, value }) => ({ value, icon, tone, label: text, description: label }));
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
          isDisabled={!entries.some(channel.canUseEntry)}
          onPress={() => openChannel.run(channel)}
        />
      ))}
      <RoundAction icon="swap-horiz" tone="warning" label={t('transfer.action')} onPress={transferContact} />
      <RoundAction icon="qr-code" tone="purple" label={t('contacts.detail.qrCode')} onPress={showQrCode.run} />
    </RoundActionRow>
  );
}

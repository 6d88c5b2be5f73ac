import { canOpenURL, openURL } from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import * as Sms from 'expo-sms';
import { Share } from 'react-native';
import type { ComposerAdapter, MailDraft } from '../composers';
import type { FileStore } from '../storage';
import type { OperatingSystem } from '../system';

function encodeAddresses(addresses: readonly string[]): string {
  return addresses.map((address) => address.replace(/[^@]+/g, encodeURIComponent)).join(',');
}

/** Follows RFC 6068, which requires CRLF line breaks in the body. */
function buildMailtoUrl({ recipients = [], bccRecipients = [], subject, body }: MailDraft): string {
  const fields = [
    `subject=${encodeURIComponent(subject)}`,
    `body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`,
  ];
  if (bccRecipients.length > 0) fields.unshift(`bcc=${encodeAddresses(bccRecipients)}`);
  return `mailto:${encodeAddresses(recipients)}?${fields.join('&')}`;
}

export function createNativeComposers(operatingSystem: OperatingSystem, files: FileStore): ComposerAdapter {
  /** On iOS the module works only with an Apple Mail account. On Android some mail apps ignore its intent. */
  async function shouldUseMailtoUrl({ attachments = [] }: MailDraft): Promise<boolean> {
    if (attachments.length > 0) return false;
    return operatingSystem === 'android' || !(await MailComposer.isAvailableAsync());
  }

  return {
    canSendSms: () => Sms.isAvailableAsync(),
    async composeSms(phones, body) {
      const { result } = await Sms.sendSMSAsync(phones, body);
      return result === 'unknown' ? 'opened' : result;
    },
    // On iOS `canOpenURL` rejects, instead of resolving false, for a scheme that Info.plist does not declare.
    canSendMail: async () => (await MailComposer.isAvailableAsync()) || canOpenURL('mailto:').catch(() => false),
    async composeMail(draft) {
      if (await shouldUseMailtoUrl(draft)) {
        await openURL(buildMailtoUrl(draft));
        return 'opened';
      }
      const attachments = draft.attachments?.map((file) => files.getUri(file.path));
      const { status } = await MailComposer.composeAsync({ ...draft, attachments });
      // Android reports `sent` after a cancellation too. A draft that iOS reports as `saved` has not been sent.
      if (operatingSystem === 'android') return 'opened';
      return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
    },
    async shareText(text) {
      // `sharedAction` also results from Copy on iOS, and from merely opening the chooser on Android.
      const { action } = await Share.share({ message: text });
      return action === Share.dismissedAction ? 'cancelled' : 'opened';
    },
  };
}

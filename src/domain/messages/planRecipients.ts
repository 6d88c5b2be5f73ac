import type { ContactData, ContactRecord } from '../contact';
import { isValidEmail } from '../email';
import { forEachWithYield, type JobOptions } from '../jobs';
import { NON_SMS_LABELS } from '../labels';
import { getDisplayName } from '../names';
import { createPhoneKeyResolver } from '../phoneMatching';
import { foldCase } from '../text';
import { getPlaceholderValues, type PlaceholderValues } from './placeholders';
import type { Channel } from './template';

/** Excludes service codes, and numbers with an extension, whose main number belongs to a switchboard. */
const SMS_PHONE_PATTERN = /^\+?\d{3,20}$/;

export interface Recipient {
  contactId: string;
  displayName: string;
  /** A phone number, an e-mail address or a WeChat ID. It is empty when the contact has none. */
  address: string;
  placeholderValues: PlaceholderValues;
}

export type SkippedRecipient =
  | { recipient: Recipient; reason: 'noAddress' }
  | { recipient: Recipient; reason: 'repeatedAddress'; firstRecipient: Recipient };

export interface RecipientPlan {
  recipients: Recipient[];
  skippedRecipients: SkippedRecipient[];
}

function findAddress({ phones, emails, messengers }: ContactData, channel: Channel): string | undefined {
  switch (channel) {
    case 'sms': {
      const smsPhones = phones.filter(
        ({ label, value }) => SMS_PHONE_PATTERN.test(value) && !NON_SMS_LABELS.includes(label),
      );
      return (smsPhones.find(({ label }) => label === 'mobile') ?? smsPhones[0])?.value;
    }
    case 'email':
      return emails.find(({ value }) => isValidEmail(value))?.value;
    case 'wechat':
      return messengers.find(({ label }) => label === 'wechat')?.value;
  }
}

/** Chooses one address for each contact, and uses each address once. WeChat needs none, because the user picks the chat. */
export async function planRecipients(
  contacts: readonly ContactRecord[],
  channel: Channel,
  options?: JobOptions,
): Promise<RecipientPlan> {
  const recipients: Recipient[] = [];
  const skippedRecipients: SkippedRecipient[] = [];
  const recipientByKey = new Map<string, Recipient>();
  const getAddressKey = channel === 'sms' ? createPhoneKeyResolver() : foldCase;

  function addContact(contact: ContactRecord): void {
    const address = findAddress(contact, channel) ?? '';
    const placeholderValues = getPlaceholderValues(contact);
    const recipient = { contactId: contact.id, displayName: getDisplayName(contact), address, placeholderValues };
    const addressKey = getAddressKey(address);
    const firstRecipient = address === '' ? undefined : recipientByKey.get(addressKey);
    if (address === '' && channel !== 'wechat') {
      skippedRecipients.push({ recipient, reason: 'noAddress' });
    } else if (firstRecipient) {
      skippedRecipients.push({ recipient, reason: 'repeatedAddress', firstRecipient });
    } else {
      recipients.push(recipient);
      recipientByKey.set(addressKey, recipient);
    }
  }

  await forEachWithYield(contacts, addContact, options);
  return { recipients, skippedRecipients };
}

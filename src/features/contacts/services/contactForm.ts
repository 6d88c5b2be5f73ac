import * as z from 'zod/mini';
import type { ContactRecord, LabeledValue } from '../../../domain/contact';
import { isValidEmail } from '../../../domain/email';
import { isValidPhone } from '../../../domain/phone';
import { i18n } from '../../../i18n';
import { completeDateDraft } from './dateDraft';

/** `birthday` and the values of `dates` are date drafts. */
export type ContactFormValues = Omit<ContactRecord, 'birthday'> & { birthday: string };

export function toFormValues(contact: ContactRecord): ContactFormValues {
  return { ...contact, birthday: contact.birthday ?? '' };
}

/** Entering a birthday for a contact that had none turns its reminder on. */
export function toContactRecord(values: ContactFormValues, original: ContactRecord): ContactRecord {
  const birthday = completeDateDraft(values.birthday);
  return {
    ...values,
    birthday,
    dates: values.dates.map(({ label, value }) => ({ label, value: completeDateDraft(value) ?? value })),
    isReminderEnabled: birthday !== null && (original.birthday === null || original.isReminderEnabled),
  };
}

function isCompleteDate(draft: string): boolean {
  return completeDateDraft(draft) !== null;
}

/** Accepts a blank value, which is dropped on save, and an imported value that the user has not changed. */
function createValueSchema(
  isValid: (value: string) => boolean,
  error: string,
  storedEntries: readonly LabeledValue[] = [],
): z.ZodMiniType<string, string> {
  const isStored = (value: string): boolean => storedEntries.some((entry) => entry.value === value);
  return z.string().check(z.refine((value) => value.trim() === '' || isValid(value) || isStored(value), { error }));
}

function createListSchema(valueSchema: z.ZodMiniType<string, string>): z.ZodMiniType {
  return z.array(z.object({ label: z.string(), value: valueSchema }));
}

export function createContactSchema(original: ContactRecord): z.ZodMiniObject {
  return z
    .looseObject({
      firstName: z.string(),
      lastName: z.string(),
      company: z.string(),
      birthday: createValueSchema(isCompleteDate, i18n.t('editor.errors.date')),
      phones: createListSchema(createValueSchema(isValidPhone, i18n.t('editor.errors.phone'), original.phones)),
      emails: createListSchema(createValueSchema(isValidEmail, i18n.t('editor.errors.email'), original.emails)),
      dates: createListSchema(createValueSchema(isCompleteDate, i18n.t('editor.errors.date'), original.dates)),
    })
    .check(
      z.refine(({ firstName, lastName, company }) => (firstName + lastName + company).trim() !== '', {
        path: ['firstName'],
        error: i18n.t('editor.errors.name'),
      }),
    );
}

import type { RepeatableFieldName } from '../../../domain/contact';
import { isDialable, splitPhone } from '../../../domain/phone';
import type { OperatingSystem } from '../../../platform/system';

/** Percent-encodes everything except the dial characters that a `tel:` URL carries literally. */
function encodePhone(phone: string): string {
  return phone.replace(/[^\d+*,;]+/g, encodeURIComponent);
}

export function buildCallUrl(phone: string): string {
  return `tel:${encodePhone(phone)}`;
}

export function buildSmsUrl(phone: string): string {
  return `sms:${encodePhone(splitPhone(phone).mainNumber)}`;
}

export function buildMailUrl(email: string): string {
  return `mailto:${email.replace(/[^@]+/g, encodeURIComponent)}`;
}

/** A website always opens as HTTP or HTTPS, so that a received contact cannot launch another app. */
function buildWebUrl(website: string): string {
  return /^https?:\/\//i.test(website) ? website : `https://${website}`;
}

/** Returns what a tap on an entry opens, or null when there is nothing to open. */
export function buildEntryUrl(
  fieldName: RepeatableFieldName,
  value: string,
  operatingSystem: OperatingSystem,
): string | null {
  switch (fieldName) {
    case 'phones':
      return isDialable(value) ? buildCallUrl(value) : null;
    case 'emails':
      return buildMailUrl(value);
    case 'urls':
      return buildWebUrl(value);
    case 'addresses':
      return `${operatingSystem === 'ios' ? 'maps' : 'geo'}:0,0?q=${encodeURIComponent(value)}`;
    default:
      return null;
  }
}

import { formatIncompletePhoneNumber, isSupportedCountry } from 'libphonenumber-js/min';
import { findStandardLabel } from '../domain/labels';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import { splitPhone } from '../domain/phone';
import { i18n } from '.';

const FORMATTABLE_PHONE_PATTERN = /^\+?\d{7,}$/;
const EXTENSION_PATTERN = /^,\d+$/;

export function formatNumber(value: number): string {
  return i18n.t('common.number', { value });
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < BYTES_PER_MEGABYTE) return i18n.t('common.kilobytes', { value: Math.ceil(byteCount / 1000) });
  return i18n.t('common.megabytes', { value: Math.round((byteCount / BYTES_PER_MEGABYTE) * 10) / 10 });
}

/** Groups the digits of a stored phone number without adding or removing any. Other text is returned as it is. */
export function formatPhone(phone: string): string {
  const { mainNumber, suffix } = splitPhone(phone);
  if (!FORMATTABLE_PHONE_PATTERN.test(mainNumber)) return phone;
  const regionCode = i18n.language.slice(-2);
  const number = formatIncompletePhoneNumber(mainNumber, isSupportedCountry(regionCode) ? regionCode : undefined);
  return EXTENSION_PATTERN.test(suffix)
    ? i18n.t('fields.phoneWithExtension', { number, extension: suffix.slice(1) })
    : number + suffix;
}

/** Translates a standard label. A custom label is returned as it is. */
export function formatLabel(label: string): string {
  const standardLabel = findStandardLabel(label);
  return standardLabel ? i18n.t(`fields.labels.${standardLabel}`) : label;
}

/** Returns the text for the result of `getDisplayName`, which may be a phone number or empty. */
export function formatDisplayName(displayName: string): string {
  return formatPhone(displayName) || i18n.t('common.noName');
}

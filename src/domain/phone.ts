import { normalizeWidth } from './text';

/** E.164 calling codes are prefix-free: these are the one- and two-digit codes, and every other has three digits. */
export const CALLING_CODE_PATTERN = /^\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

const NORMALIZED_PHONE_PATTERN = /^\+?\d+$/;
const FORMATTING_PATTERN = /[\s().\-/[\]\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2060-\u2069\u2212\u30fc]/g;
const EXTENSION_PATTERN = /(\d)[,;]?(?:extension|extn|ext|x|转|轉|分机|分機|内線)[:=]?(?=\d)/i;
/** In China, a hyphen after a whole landline number starts its extension: `010-12345678-801`. */
const HYPHEN_EXTENSION_PATTERN = /^(0\d{2}-\d{8}|0\d{3}-\d{7,8})-(?=\d{3,5}$)/;
const TRUNK_PREFIX_PATTERN = /^(\s*\+\d{1,3}[\s.-]*)\(0\)/;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const DIALABLE_PATTERN = /^\+?[\d*#,;]+$/;

const MIN_PHONE_DIGIT_COUNT = 3;
const MAX_PHONE_DIGIT_COUNT = 20;

/**
 * Removes formatting and keeps what changes the call: digits, a leading `+`, `*`, `#`, `,` and `;`. An extension
 * becomes `,204`. A value with any other character, such as `1-800-FLOWERS`, is only trimmed, because stripping it
 * would produce a different number.
 */
export function normalizePhone(value: string): string {
  if (NORMALIZED_PHONE_PATTERN.test(value)) return value;
  const compactValue = normalizeWidth(value)
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .replace(HYPHEN_EXTENSION_PATTERN, '$1,')
    .replace(FORMATTING_PATTERN, '')
    .replace(EXTENSION_PATTERN, '$1,');
  return isDialable(compactValue) ? compactValue : value.trim();
}

export function isDialable(phone: string): boolean {
  return DIALABLE_PATTERN.test(phone);
}

/** Splits a normalized `phone` at its first pause. `suffix` starts with that `,` or `;`, or is empty. */
export function splitPhone(phone: string): { mainNumber: string; suffix: string } {
  const pauseIndex = phone.search(/[,;]/);
  if (pauseIndex === -1) return { mainNumber: phone, suffix: '' };
  return { mainNumber: phone.slice(0, pauseIndex), suffix: phone.slice(pauseIndex) };
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** The editor's rule: `value` is dialable, with 3 to 20 digits before any extension. */
export function isValidPhone(value: string): boolean {
  const phone = normalizePhone(value);
  const digitCount = extractDigits(splitPhone(phone).mainNumber).length;
  return isDialable(phone) && digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

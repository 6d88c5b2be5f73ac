import { parseBirthday } from '../../domain/birthday';
import { isValidEmail } from '../../domain/email';
import { extractDigits, normalizePhone, splitPhone } from '../../domain/phone';
import { parseDateText } from '../dateText';
import { GOOGLE_LIST_SEPARATOR, removeTextPrefix } from './csvConventions';

const MAX_E164_DIGIT_COUNT = 15;
const MIN_PHONE_LIST_DIGIT_COUNT = 14;
/** More than any calling code and area code together. */
const MIN_WHOLE_NUMBER_DIGIT_COUNT = 10;
const FULL_PHONE_PATTERN = /^\+?\d{7,15}(?:,\d{1,6})?$/;
const PHONE_SEPARATOR_PATTERNS = [/[\n;；、|]| or |[或&]/, /[\n;；、|,，]/, /[\n;；、|,，/／]/];
/** Excludes the comma and the semicolon, which also start an extension. */
const SHORT_NUMBER_SEPARATOR_PATTERN = /[\n、|/／]/;
const SCIENTIFIC_NUMBER_PATTERN = /^(\d)(?:[.,](\d+))?E\+?(\d{1,3})$/i;
const FORMULA_RESULT_PATTERN = /^(?:-\d+|#{3,}|#(?:NAME\?|VALUE!|REF!|NUM!|DIV\/0!|ERROR!|N\/A))$/;

/** Removes what marks a cell as text for a spreadsheet: a leading apostrophe, or the formula `="0123"`. */
export function unwrapCell(cell: string): string {
  return cell.startsWith('="') && cell.endsWith('"') ? cell.slice(2, -1) : removeTextPrefix(cell);
}

/** Returns whether `text` is a number such as `1.38E+10`, whose last digits are gone. */
export function isRoundedNumber(text: string): boolean {
  const match = SCIENTIFIC_NUMBER_PATTERN.exec(text);
  return match !== null && /[.,+]/.test(text) && (match[2] ?? '').length < Number(match[3]);
}

/** Returns whether a spreadsheet has rounded the phone in `text`, evaluated it as a formula, or made it a date. */
export function isDamagedPhone(text: string): boolean {
  return isRoundedNumber(text) || FORMULA_RESULT_PATTERN.test(text) || parseBirthday(text) !== null;
}

/** Undoes the number formats that keep every digit: `13800138000.0`, `13,800,138,000` and `1.3800138001E+10`. */
export function removeNumberFormat(text: string): string {
  const [, firstDigit, fraction = '', exponent] = SCIENTIFIC_NUMBER_PATTERN.exec(text) ?? [];
  if (fraction.length === Number(exponent)) return `${firstDigit}${fraction}`;
  const wholeNumber = /^(\d{5,}|\d{1,3}(?:,\d{3}){2,})(?:\.00?)?$/.exec(text)?.[1];
  return wholeNumber ? extractDigits(wholeNumber) : text;
}

function isFullPhone(text: string): boolean {
  return FULL_PHONE_PATTERN.test(normalizePhone(text));
}

export function splitList(text: string, separator: string | RegExp = GOOGLE_LIST_SEPARATOR): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Returns whether `phone` has more digits than one number can, as two numbers without a known separator do. */
export function exceedsPhoneLength(phone: string): boolean {
  return extractDigits(splitPhone(normalizePhone(phone)).mainNumber).replace(/^00/, '').length > MAX_E164_DIGIT_COUNT;
}

/**
 * Splits where every part is a whole number, or where a short number follows a whole one: `13800138000/661234`.
 * `030/1234567` and `5550143,204` are one number each.
 */
export function splitPhones(text: string): string[] {
  const digitCount = extractDigits(text).length;
  if (digitCount < MIN_PHONE_LIST_DIGIT_COUNT && !SHORT_NUMBER_SEPARATOR_PATTERN.test(text)) return [text];
  const spacePatterns = digitCount > MAX_E164_DIGIT_COUNT ? [/\s(?=\+)/, /\s(?=\()/, /\s/] : [];
  for (const pattern of [...PHONE_SEPARATOR_PATTERNS, ...spacePatterns]) {
    const parts = splitList(text, pattern);
    if (parts.length > 1 && parts.every(isFullPhone)) return parts;
  }
  const parts = splitList(text, SHORT_NUMBER_SEPARATOR_PATTERN);
  if (extractDigits(parts[0] ?? '').length >= MIN_WHOLE_NUMBER_DIGIT_COUNT) return parts;
  return digitCount < MIN_PHONE_LIST_DIGIT_COUNT ? [text] : splitList(text, '\n');
}

export function splitEmails(text: string): string[] {
  const addresses = text.replace(/mailto:/gi, '');
  if (isValidEmail(addresses)) return [addresses];
  const parts = splitList(addresses, /[\s;；、|,，]/).filter((part) => part !== '/');
  return parts.length > 0 && parts.every(isValidEmail) ? parts : [text];
}

export function looksLikePhone(cell: string): boolean {
  const { dayFirst, monthFirst } = parseDateText(cell);
  return !dayFirst && !monthFirst && isFullPhone(splitPhones(unwrapCell(cell))[0] ?? '');
}

export function looksLikeEmail(cell: string): boolean {
  return splitEmails(cell).every(isValidEmail);
}

export function looksLikePhoneOrEmail(cell: string): boolean {
  return cell !== '' && (looksLikeEmail(cell) || looksLikePhone(cell));
}

import { appendToGroup } from './collections';
import { CALLING_CODE_PATTERN, extractDigits, splitPhone } from './phone';

/** Shorter numbers must be equal, because a local number without its area code is not unique. */
const MIN_SHARED_DIGIT_COUNT = 8;
/** Keeps the work linear when many different numbers share their last digits. */
const MAX_PHONE_COUNT_PER_SUFFIX = 20;

interface ParsedPhone {
  /** Such as `+44`. Empty for a number in national form. */
  callingCode: string;
  /** Without leading zeros. */
  nationalNumber: string;
  extension: string;
}

function parsePhone(phone: string): ParsedPhone {
  const { mainNumber, suffix } = splitPhone(phone.replace(/^00/, '+'));
  const callingCode = CALLING_CODE_PATTERN.exec(mainNumber)?.[0] ?? '';
  const nationalNumber = mainNumber.slice(callingCode.length).replace(/^0+/, '');
  return { callingCode, nationalNumber, extension: extractDigits(suffix) };
}

function getSuffixKey({ nationalNumber, extension }: ParsedPhone): string {
  return `${nationalNumber.slice(-MIN_SHARED_DIGIT_COUNT)},${extension}`;
}

/** Compares two phones with one suffix key. Extra leading digits are a trunk prefix, or a calling code without `+`. */
function haveMatchingPrefixes(first: ParsedPhone, second: ParsedPhone): boolean {
  if (first.callingCode && second.callingCode && first.callingCode !== second.callingCode) return false;
  return first.nationalNumber.endsWith(second.nationalNumber) || second.nationalNumber.endsWith(first.nationalNumber);
}

/**
 * Returns a function that maps each form of a normalized phone, such as `02079460018` and `+442079460018`, to one key.
 * The key derives from the first form that the function receives, so the keys of two resolvers are not comparable.
 */
export function createPhoneKeyResolver(): (phone: string) => string {
  const phonesBySuffix = new Map<string, ParsedPhone[]>();
  return (phone) => {
    const parsedPhone = parsePhone(phone);
    const suffixKey = getSuffixKey(parsedPhone);
    const knownPhones = phonesBySuffix.get(suffixKey) ?? [];
    const match = knownPhones.find((knownPhone) => haveMatchingPrefixes(knownPhone, parsedPhone));
    if (!match && knownPhones.length < MAX_PHONE_COUNT_PER_SUFFIX) {
      appendToGroup(phonesBySuffix, suffixKey, parsedPhone);
    }
    const { callingCode, nationalNumber, extension } = match ?? parsedPhone;
    return `${callingCode}${nationalNumber},${extension}`;
  };
}

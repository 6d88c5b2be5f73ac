import { normalizeEncoding } from '@exodus/bytes/encoding.js';
import { findStandardLabel } from '../../domain/labels';
import { getLabelForTypes } from './vcardLabels';
import { decodeBase64Text, decodeQuotedPrintable } from './vcardText';

/** The part of a line before its value, such as `item1.TEL;TYPE=CELL`. */
export interface PropertyHeader {
  /** In upper case, without the group. */
  name: string;
  /** Links the property to its X-ABLabel. Empty without one. */
  group: string;
  label: string;
  /** The LABEL parameter of a vCard 4.0 address, with its backslash escapes. Empty without one. */
  printedAddress: string;
  /** Undefined when no known charset is declared. */
  charset: string | undefined;
  /** The year that Apple writes in a date that has none. */
  omittedYear: string | undefined;
  /** Set for a text value in quoted-printable or base64. */
  decodeTransferEncoding: ((value: string) => string) | undefined;
  isBase64: boolean;
}

const NAME_PATTERN = /^(?:\xef\xbb\xbf)?\s*(?:([\w-]+)\.)?([\w-]+)\s*(?=;|$)/;
const PARAMETER_PATTERN = /;(?:([\w-]+)=)?((?:"[^"]*"|[^;])*)/g;
const BARE_ENCODING_PATTERN = /^(?:quoted-printable|base64|[78]bit)$/i;
/** Samsung writes a custom label as `X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=47=79=6D)`. */
const SAMSUNG_LABEL_PATTERN = /^X-CUSTOM\(.*,([^,]*)\)$/i;
const TEXT_PROPERTY_PATTERN = /^(?:N|FN|NICKNAME|ORG|TITLE|NOTE|ADR|LABEL)$/i;
const MAX_HEADER_LENGTH = 4096;

/** Returns the values of each parameter. vCard 2.1 omits the names TYPE and ENCODING. */
function parseParameters(text: string): Map<string, string[]> {
  const valuesByName = new Map<string, string[]>();
  for (const [, explicitName, value = ''] of text.matchAll(PARAMETER_PATTERN)) {
    const name = explicitName?.toUpperCase() ?? (BARE_ENCODING_PATTERN.test(value) ? 'ENCODING' : 'TYPE');
    const samsungLabel = SAMSUNG_LABEL_PATTERN.exec(value)?.[1];
    const values = samsungLabel ? [decodeQuotedPrintable(samsungLabel)] : value.replace(/"/g, '').split(',');
    valuesByName.set(name, [...(valuesByName.get(name) ?? []), ...values]);
  }
  return valuesByName;
}

/** Returns null when `text` is not a property header. `text` has one character per byte, which `decodeLabel` decodes. */
export function parseHeader(
  text: string,
  decodeLabel: (byteText: string, charset: string | undefined) => string,
): PropertyHeader | null {
  const [, group = '', name] = NAME_PATTERN.exec(text) ?? [];
  if (!name || text.length > MAX_HEADER_LENGTH) return null;
  const parameters = parseParameters(text);
  const charset = normalizeEncoding(parameters.get('CHARSET')?.[0] ?? '') ?? undefined;
  const transferEncoding = parameters.get('ENCODING')?.[0]?.toUpperCase();
  const isBase64 = transferEncoding === 'B' || transferEncoding === 'BASE64';
  const decodeBase64 = isBase64 && TEXT_PROPERTY_PATTERN.test(name) ? decodeBase64Text : undefined;
  const label = parameters.get('X-SERVICE-TYPE')?.[0] ?? getLabelForTypes(parameters.get('TYPE') ?? []);
  return {
    name: name.toUpperCase(),
    group: group.toLowerCase(),
    label: findStandardLabel(label) ?? decodeLabel(label, charset),
    printedAddress: decodeLabel(parameters.get('LABEL')?.join(',') ?? '', charset),
    charset,
    omittedYear: parameters.get('X-APPLE-OMIT-YEAR')?.[0],
    decodeTransferEncoding: transferEncoding === 'QUOTED-PRINTABLE' ? decodeQuotedPrintable : decodeBase64,
    isBase64,
  };
}

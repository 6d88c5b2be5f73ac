import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding.js';
import { isAscii } from '../../../domain/text';
import { decodeText } from '../../../formats/decodeText';
import { decodeQuotedPrintable } from '../../../formats/vcard/vcardText';

/** Each encoding on offer, with the language tags for which it is the usual one. */
const ENCODINGS = [
  { label: 'windows-1252' },
  { label: 'gbk', languagePattern: /^zh(?!-(?:Hant|TW|HK|MO))/ },
  { label: 'big5', languagePattern: /^zh/ },
  { label: 'shift_jis', languagePattern: /^ja\b/ },
  { label: 'euc-kr', languagePattern: /^ko\b/ },
  { label: 'windows-1250', languagePattern: /^(?:bs|cs|hr|hu|pl|ro|sk|sl|sq)\b/ },
  { label: 'windows-1251', languagePattern: /^(?:be|bg|kk|mk|ru|sr|uk)\b/ },
  { label: 'windows-1253', languagePattern: /^el\b/ },
  { label: 'windows-1254', languagePattern: /^(?:az|tr)\b/ },
  { label: 'windows-1255', languagePattern: /^he\b/ },
  { label: 'windows-1256', languagePattern: /^(?:ar|fa|ur)\b/ },
  { label: 'windows-1257', languagePattern: /^(?:et|lt|lv)\b/ },
  { label: 'windows-1258', languagePattern: /^vi\b/ },
  { label: 'windows-874', languagePattern: /^th\b/ },
  { label: 'macintosh' },
  { label: 'utf-8' },
  { label: 'utf-16le' },
] as const;

type EncodingLabel = (typeof ENCODINGS)[number]['label'];

interface EncodingChoice {
  label: EncodingLabel;
  /** Lines of the file that differ between encodings, as this one reads them. */
  previewLines: string[];
}

const PREVIEW_LINE_COUNT = 3;
const PREVIEW_LINE_BYTE_COUNT = 400;
const SEARCH_BYTE_COUNT = 200_000;
const VCARD_HEADER_PATTERN = /^(?:item\d+\.)?[A-Z-]+(?:;[^:]*)?:/;

function findPreviewLines(bytes: Uint8Array): Uint8Array[] {
  const startIndex = Math.max(0, bytes.findIndex((byte) => byte > 0x7f) - PREVIEW_LINE_BYTE_COUNT / 2);
  return isomorphicDecode(bytes.subarray(startIndex, startIndex + SEARCH_BYTE_COUNT))
    .split(/[\r\n]\0?/)
    .map((line) => (line.includes('QUOTED-PRINTABLE') ? decodeQuotedPrintable(line) : line))
    .filter((line) => !isAscii(line))
    .slice(0, PREVIEW_LINE_COUNT)
    .map((line) => isomorphicEncode(line.replace(VCARD_HEADER_PATTERN, '').slice(0, PREVIEW_LINE_BYTE_COUNT)));
}

/** Keeps the values of `line` that have a non-ASCII character. */
function formatPreviewLine(line: string): string {
  return line
    .split(/[,;\t"]/)
    .filter((value) => !isAscii(value))
    .join(', ');
}

/** Lists the encodings with a preview of `bytes` in each, the usual one for `languageTag` first. */
export function listEncodingChoices(bytes: Uint8Array, languageTag: string): [EncodingChoice, ...EncodingChoice[]] {
  const lines = findPreviewLines(bytes);
  const toChoice = ({ label }: { label: EncodingLabel }): EncodingChoice => ({
    label,
    previewLines: lines.map((line) => formatPreviewLine(decodeText(line, label))),
  });
  const usualEncoding =
    ENCODINGS.find((encoding) => 'languagePattern' in encoding && encoding.languagePattern.test(languageTag)) ??
    ENCODINGS[0];
  return [toChoice(usualEncoding), ...ENCODINGS.filter((encoding) => encoding !== usualEncoding).map(toChoice)];
}

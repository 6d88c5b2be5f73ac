const NON_ASCII_PATTERN = /[^\0-~]/;
const UNSTORABLE_CANDIDATE_PATTERN = /[\0\r\ud800-\udfff]/;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** Trims `text`, converts line breaks to LF, and replaces what SQLite cannot store: NUL and unpaired surrogates. */
export function sanitizeText(text: string): string {
  if (text === '' || !UNSTORABLE_CANDIDATE_PATTERN.test(text)) return text.trim();
  return text
    .replace(/\0/g, '')
    .replace(/\r\n?/g, '\n')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'))
    .trim();
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Applies Unicode case folding: `É` equals `é`, `ß` equals `SS`, and a final sigma equals a medial one. */
export function foldCase(text: string): string {
  if (isAscii(text)) return text.toLowerCase();
  return text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ').normalize('NFC');
}

/** Converts full-width letters and digits, and other compatibility forms, to their ordinary form. */
export function normalizeWidth(text: string): string {
  return isAscii(text) ? text : text.normalize('NFKC');
}

/** Counts code points, as SQLite's `length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxCharacterCount: number): string {
  if (text.length <= maxCharacterCount) return text;
  return Array.from(text).slice(0, maxCharacterCount).join('').trimEnd();
}

export function joinNonEmpty(parts: readonly (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

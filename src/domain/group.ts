import { uniqueBy } from './collections';
import { MAX_GROUP_NAME_LENGTH } from './limits';
import { collapseWhitespace, foldCase, normalizeWidth, sanitizeText, truncateText } from './text';

export interface Group {
  id: string;
  bookId: string;
  name: string;
  /** Excludes members in Trash. */
  memberCount: number;
}

export function normalizeGroupName(name: string): string {
  return truncateText(collapseWhitespace(sanitizeText(name)), MAX_GROUP_NAME_LENGTH);
}

/** Returns the key under which a group name is unique in its book. It ignores letter case and character width. */
export function getGroupNameKey(name: string): string {
  return foldCase(normalizeWidth(normalizeGroupName(name)));
}

/** Normalizes `names`, and drops the empty and the repeated ones. */
export function normalizeGroupNames(names: readonly string[]): string[] {
  return uniqueBy(names.map(normalizeGroupName).filter(Boolean), getGroupNameKey);
}

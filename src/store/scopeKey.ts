import type { ContactScope } from '../domain/book';

const keyByContactIds = new WeakMap<string[], string>();
let selectionCount = 0;

/**
 * Returns a short query key for `scope`. A key is hashed on every render, which is too slow for 100,000 ids, so a
 * selection is keyed by the identity of its `contactIds`.
 */
export function getScopeKey(scope: ContactScope): string {
  if (scope.kind === 'book') return `book ${scope.bookId}`;
  if (scope.kind === 'group') return `group ${scope.groupId}`;
  const key = keyByContactIds.get(scope.contactIds) ?? `selection ${selectionCount++}`;
  keyByContactIds.set(scope.contactIds, key);
  return key;
}

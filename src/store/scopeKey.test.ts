import { getScopeKey } from './scopeKey';

function getSelectionKey(contactIds: string[]) {
  return getScopeKey({ kind: 'selection', bookId: 'work', contactIds });
}

test('returns the same key for the same selection', () => {
  const contactIds = ['ann'];

  expect(getSelectionKey(contactIds)).toBe(getSelectionKey(contactIds));
});

test('returns different keys for two selections of equal size', () => {
  expect(getSelectionKey(['ann'])).not.toBe(getSelectionKey(['bo']));
});

test('returns a short key for a selection of 100,000 contacts', () => {
  const contactIds = Array.from({ length: 100_000 }, (_, index) => String(index));

  expect(getSelectionKey(contactIds).length).toBeLessThan(50);
});

import { createFakeDevice } from '../../../../dev/fakes/nodeDevice';
import { generateContacts } from '../../../../dev/sampleData/generateContacts';
import { seedBook } from '../../../../test/factories';
import { estimateByteCount, estimateScope, listSendWarnings } from './estimates';
import { preparePackage } from './preparePackage';
import { formatDuration } from './transferText';

test('estimates the size of a typical book within 20%', async () => {
  const device = await createFakeDevice();
  const book = await seedBook(device, { contacts: generateContacts(300, 1) });
  const request = { scope: { kind: 'book', bookId: book.id }, includePhotos: true, includeNotes: true } as const;
  const { offer } = await preparePackage(device, request, 'Ann’s phone');

  const byteCount = estimateByteCount(await estimateScope(device, request.scope), request);

  expect(Math.abs(byteCount / offer.byteCount - 1)).toBeLessThan(0.2);
});

test.each([
  { byteCount: 300_000, hasWifi: false, expected: [] },
  { byteCount: 300_001, hasWifi: false, expected: ['wifiOff'] },
  { byteCount: 50_000_000, hasWifi: true, expected: [] },
  { byteCount: 50_000_001, hasWifi: true, expected: ['largePackage'] },
  { byteCount: 50_000_001, hasWifi: false, expected: ['largePackage', 'wifiOff'] },
])('warns of $expected for $byteCount bytes when hasWifi is $hasWifi', ({ byteCount, hasWifi, expected }) => {
  expect(listSendWarnings(byteCount, hasWifi)).toEqual(expected);
});

test.each([
  [0, '1 s'],
  [59.5, '1 min'],
  [5000, '1 h 24 min'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

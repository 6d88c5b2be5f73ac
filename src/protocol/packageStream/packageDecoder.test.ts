import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { buildContact } from '../../../test/factories';
import type { BookContent } from '../../domain/book';
import { MAX_FILE_BYTE_COUNT } from '../../domain/limits';
import { serializeAbook } from '../../formats/abook/writeAbook';
import { toTransferError } from '../errors';
import { concatBytes, encodeUint32, splitBytes } from '../support/bytes';
import { createPackageDecoder } from './packageDecoder';

const PHOTO = Uint8Array.of(1, 2, 3, 4, 5);
const CONTACT = buildContact({ firstName: '伟', photoHash: 'a'.repeat(64) });
const CONTENT: BookContent = { name: 'Work', groups: ['Team'], contacts: [CONTACT] };

function deflateContent(content: BookContent) {
  return deflateRawSync([...serializeAbook(content)].join(''));
}

function joinEntries(...entries: Uint8Array[]) {
  return concatBytes(entries.flatMap((entry) => [encodeUint32(entry.length), entry]));
}

/** Returns what the decoder stored, or its failure reason. */
async function decodePackage(bytes: Uint8Array, { itemCount = 1, photoCount = 1, chunkLength = 4096 } = {}) {
  const stored: { photos: Uint8Array[]; content?: BookContent } = { photos: [] };
  const decoder = createPackageDecoder(
    { itemCount, photoCount },
    {
      stagePhoto: async (_, photo) => void stored.photos.push(photo),
      storeContent: async (content) => void (stored.content = content),
    },
  );
  try {
    for (const chunk of splitBytes(bytes, chunkLength)) await decoder.writeChunk(chunk);
    await decoder.commit();
    return stored;
  } catch (error) {
    return toTransferError(error).reason;
  }
}

test.each([1, 3, 4096])('decodes a package that arrives in chunks of %i bytes', async (chunkLength) => {
  const result = await decodePackage(joinEntries(deflateContent(CONTENT), PHOTO), { chunkLength });

  expect(result).toEqual({ content: CONTENT, photos: [PHOTO] });
});

test('refuses more photos than were offered', async () => {
  expect(await decodePackage(joinEntries(deflateContent(CONTENT), PHOTO, PHOTO))).toBe('tooLarge');
});

test('refuses more contacts than were offered', async () => {
  const document = deflateContent({ ...CONTENT, contacts: [CONTACT, CONTACT] });

  expect(await decodePackage(joinEntries(document, PHOTO))).toBe('corrupted');
});

test('refuses a document that names a photo that the package lacks', async () => {
  expect(await decodePackage(joinEntries(deflateContent(CONTENT)), { photoCount: 0 })).toBe('corrupted');
});

test('refuses a package that ends inside an entry', async () => {
  expect(await decodePackage(joinEntries(deflateContent(CONTENT), PHOTO).subarray(0, -1))).toBe('corrupted');
});

test('refuses a document that inflates past the limit', async () => {
  const document = deflateRawSync(Buffer.alloc(MAX_FILE_BYTE_COUNT + 1));

  expect(await decodePackage(joinEntries(document), { photoCount: 0 })).toBe('tooLarge');
});

test('refuses a photo whose length exceeds the limit together with the inflated document', async () => {
  const document = deflateContent({ ...CONTENT, contacts: [{ ...CONTACT, notes: 'a'.repeat(100_000) }] });
  const photoLength = encodeUint32(MAX_FILE_BYTE_COUNT - 50_000);

  expect(await decodePackage(concatBytes([joinEntries(document), photoLength]))).toBe('tooLarge');
});

test('refuses random bytes with a known reason', async () => {
  const randomBytes = fc.uint8Array({ minLength: 1, maxLength: 200 });
  const packages = fc.oneof(
    randomBytes,
    randomBytes.map((bytes) => joinEntries(bytes)),
    randomBytes.map((bytes) => joinEntries(deflateRawSync(bytes))),
    fc.json().map((text) => joinEntries(deflateRawSync(text))),
  );
  await fc.assert(
    fc.asyncProperty(packages, async (bytes) => {
      expect(['corrupted', 'tooLarge']).toContain(await decodePackage(bytes, { photoCount: 0 }));
    }),
    { numRuns: 500 },
  );
});

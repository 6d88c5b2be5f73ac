import { AppError } from './errors';

export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_BOOK_CONTACT_COUNT = 100_000;
/** Applies to a file or a package, before and after decompression. */
export const MAX_FILE_BYTE_COUNT = 200 * BYTES_PER_MEGABYTE;

export const MAX_BOOK_NAME_LENGTH = 60;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_DEVICE_NAME_LENGTH = 40;

/** Long side, in pixels, of a photo from the library or the camera. */
export const PICKED_PHOTO_MAX_DIMENSION = 1024;
/** Long side, in pixels, of a photo that is transferred or exported. */
export const OUTGOING_PHOTO_MAX_DIMENSION = 512;

export function assertContactCount(contactCount: number): void {
  if (contactCount > MAX_BOOK_CONTACT_COUNT) {
    throw new AppError('tooManyContacts', `contactCount ${contactCount} exceeds ${MAX_BOOK_CONTACT_COUNT}`);
  }
}

export function assertFileByteCount(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new AppError('fileTooLarge', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`);
  }
}

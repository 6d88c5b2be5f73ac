import { listScopeContactIds } from '../../../database/contactLists';
import { measureOptionalContent } from '../../../database/packageEstimates';
import type { ContactScope } from '../../../domain/book';
import { BYTES_PER_MEGABYTE } from '../../../domain/limits';
import type { PackageRequest } from '../../../domain/transferPackage';
import type { ServiceContext } from '../../../services/context';
import { readOutgoingPhoto } from '../../../services/photos';

export const TYPICAL_BYTES_PER_SECOND = { bluetooth: 10_000, wifi: 2 * BYTES_PER_MEGABYTE };
export const LARGE_PACKAGE_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE;

const SLOW_TRANSFER_SECONDS = 30;
const DEFLATED_CONTACT_BYTE_COUNT = 47;
const DEFLATED_TEXT_RATIO = 0.4;
const PHOTO_SAMPLE_COUNT = 12;

export interface ScopeEstimate {
  contactCount: number;
  photoCount: number;
  photoByteCount: number;
  notesByteCount: number;
}

export type SendWarning = 'largePackage' | 'wifiOff';

/** Estimates without building the package. The photos' size is extrapolated from a sample. */
export async function estimateScope(context: ServiceContext, scope: ContactScope): Promise<ScopeEstimate> {
  const contactIds = await listScopeContactIds(context.database, scope);
  const { photoHashes, notesByteCount } = await measureOptionalContent(context.database, contactIds);
  const sampleHashes = photoHashes.slice(0, PHOTO_SAMPLE_COUNT);
  let photoByteCount = 0;
  for (const photoHash of sampleHashes) {
    // A photo whose file is missing is not sent.
    const bytes = await readOutgoingPhoto(context, photoHash).catch(() => new Uint8Array());
    photoByteCount += (bytes.length * photoHashes.length) / sampleHashes.length;
  }
  return { contactCount: contactIds.length, photoCount: photoHashes.length, photoByteCount, notesByteCount };
}

export function estimateByteCount(estimate: ScopeEstimate, { includePhotos, includeNotes }: PackageRequest): number {
  return Math.round(
    estimate.contactCount * DEFLATED_CONTACT_BYTE_COUNT +
      (includePhotos ? estimate.photoByteCount : 0) +
      (includeNotes ? estimate.notesByteCount * DEFLATED_TEXT_RATIO : 0),
  );
}

export function estimateBluetoothSeconds(byteCount: number): number {
  return byteCount / TYPICAL_BYTES_PER_SECOND.bluetooth;
}

export function isSlowOverBluetooth(byteCount: number): boolean {
  return estimateBluetoothSeconds(byteCount) > SLOW_TRANSFER_SECONDS;
}

/** Returns what the sender must acknowledge before a package of `byteCount` is offered. */
export function listSendWarnings(byteCount: number, hasWifi: boolean): SendWarning[] {
  const warnings: SendWarning[] = [];
  if (byteCount > LARGE_PACKAGE_BYTE_COUNT) warnings.push('largePackage');
  if (!hasWifi && isSlowOverBluetooth(byteCount)) warnings.push('wifiOff');
  return warnings;
}

import { createContactData, type ContactData } from '../../../domain/contact';
import { applyChanges, listChangedFields, listUnstoredFields } from '../../../domain/deviceSync/contactChanges';
import type { DeviceLink, SyncFieldName } from '../../../domain/deviceSync/deviceContact';
import { shareNamePhoneOrEmail } from '../../../domain/deviceSync/matchDeviceContacts';
import type { AddStep, CapturedContact, RemoveStep, UpdateStep } from '../../../domain/deviceSync/planDeviceWrite';
import type { ServiceContext } from '../../../services/context';
import { getPhotoPath } from '../../../services/filePaths';
import { hasChangedSinceCapture } from './captureDeviceContacts';

/** The largest photo that Android's contacts provider keeps. It is also well within the Binder transaction limit. */
const DEVICE_PHOTO_MAX_DIMENSION = 720;

/** `conflict`: the contact changed on the device after the snapshot. `skipped`: a removal that follows a failure. */
type StepStatus = 'written' | 'failed' | 'conflict' | 'skipped';

export interface StepResult {
  status: StepStatus;
  /** The new link of a contact that was added or updated. The sync after the write finds out whether it is clean. */
  link?: DeviceLink;
  /** The fields that the device accepted without storing them. */
  unstoredFieldNames?: SyncFieldName[];
}

type PhotoState = Pick<CapturedContact, 'deviceContactId' | 'photoHash' | 'photoFingerprint'>;

/** Returns the state after the write. A photo that this phone cannot decode is not written. */
async function writePhoto(
  { deviceContacts, files, images }: ServiceContext,
  current: PhotoState,
  { photoHash }: ContactData,
): Promise<PhotoState> {
  const { deviceContactId } = current;
  if (photoHash === current.photoHash) return current;
  let bytes: Uint8Array | null = null;
  if (photoHash) {
    const uri = files.getUri(getPhotoPath(photoHash));
    const image = await images.resizeImage(uri, DEVICE_PHOTO_MAX_DIMENSION).catch(() => null);
    if (!image) return current;
    bytes = image.bytes;
  }
  return { deviceContactId, photoHash, photoFingerprint: await deviceContacts.writePhoto(deviceContactId, bytes) };
}

export async function runAddStep(context: ServiceContext, { contactId, values }: AddStep): Promise<StepResult> {
  const deviceContactId = await context.deviceContacts.createContact(values);
  const emptyPhoto = { deviceContactId, photoHash: null, photoFingerprint: null };
  const { photoHash, photoFingerprint } = await writePhoto(context, emptyPhoto, values);
  const stored = await context.deviceContacts.getContact(deviceContactId);
  return {
    status: 'written',
    link: { contactId, deviceContactId, appBaseline: values, deviceBaseline: stored, photoFingerprint, isDirty: true },
    unstoredFieldNames: listUnstoredFields({ before: createContactData(), after: values }, { ...stored, photoHash }),
  };
}

export async function runUpdateStep(
  context: ServiceContext,
  { contactId, values, deviceContact: captured, target }: UpdateStep,
): Promise<StepResult> {
  const { deviceContactId } = captured;
  const plannedChange = { before: captured, after: target };
  const plannedFields = listChangedFields(captured, target);
  const current = await context.deviceContacts.getContact(deviceContactId);
  const concurrentFields = listChangedFields({ ...captured, photoHash: null }, current);
  if (!shareNamePhoneOrEmail(captured, current) || concurrentFields.some((name) => plannedFields.includes(name))) {
    return { status: 'conflict' };
  }

  await context.deviceContacts.patchContact(current, applyChanges(current, plannedChange));
  const { photoHash, photoFingerprint } = await writePhoto(context, captured, target);
  const stored = await context.deviceContacts.getContact(deviceContactId);
  // The baseline takes only this step's effect, so the next sync still sees `concurrentFields` as changed.
  const deviceBaseline = applyChanges(captured, { before: current, after: stored });
  return {
    status: 'written',
    link: { contactId, deviceContactId, appBaseline: values, deviceBaseline, photoFingerprint, isDirty: true },
    unstoredFieldNames: listUnstoredFields(plannedChange, { ...stored, photoHash }),
  };
}

/** Removes a contact only while it equals its snapshot, because Android may have joined a new card to it. */
export async function runRemoveStep(
  { deviceContacts }: ServiceContext,
  { deviceContact }: RemoveStep,
): Promise<StepResult> {
  const { deviceContactId } = deviceContact;
  if (hasChangedSinceCapture(deviceContact, await deviceContacts.getContact(deviceContactId)))
    return { status: 'conflict' };
  await deviceContacts.deleteContact(deviceContactId);
  return { status: 'written' };
}

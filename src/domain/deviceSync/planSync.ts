import { createContactData, type ContactData, type ContactRecord } from '../contact';
import { forEachWithYield, mapWithYield } from '../jobs';
import { applyChanges, hasChangedFields } from './contactChanges';
import { pickDeviceValues, type DeviceContact, type DeviceFieldName, type DeviceLink } from './deviceContact';
import { matchJournaledAdditions, matchUnlinkedContacts } from './matchDeviceContacts';
import { resolveLinks, type ResolvedLink } from './resolveLinks';

/** The values that a write was about to add to the device for the contact `id`. */
export interface JournaledAddition extends ContactData {
  id: string;
}

/** A clean link whose device contact is unchanged may be left out, together with both of its contacts. */
export interface SyncInput {
  fieldNames: readonly DeviceFieldName[];
  /** Without full access, an absent device contact is not a deleted one. */
  hasFullAccess: boolean;
  deviceContacts: DeviceContact[];
  links: readonly DeviceLink[];
  /** The live contacts of the local book. */
  contacts: readonly ContactRecord[];
  /** The contacts that an earlier sync moved to Trash. */
  trashedContacts: readonly ContactRecord[];
  journaledAdditions: JournaledAddition[];
  createId: () => string;
}

export interface SyncPlan {
  /** New, edited and revived contacts. */
  changedContacts: ContactRecord[];
  deletedContactIds: string[];
  /** Replaces the links of the input. */
  links: DeviceLink[];
}

/** With empty baselines, every value counts as new on its side, so a merge keeps the values of both. */
function createEmptyLink(contactId: string, { deviceContactId }: DeviceContact): DeviceLink {
  const baseline = createContactData();
  return {
    contactId,
    deviceContactId,
    appBaseline: baseline,
    deviceBaseline: baseline,
    photoFingerprint: null,
    isDirty: true,
  };
}

/** The three-way merge. Where both sides changed one value, the app's wins and stays pending. */
function mergeLinkedContact(
  { link, deviceContact }: ResolvedLink,
  contact: ContactRecord,
  fieldNames: readonly DeviceFieldName[],
): { mergedContact: ContactRecord; mergedLink: DeviceLink } {
  const deviceChange = { before: link.deviceBaseline, after: deviceContact };
  const appChange = { before: link.appBaseline, after: pickDeviceValues(contact, fieldNames) };
  const mergedContact = applyChanges(contact, deviceChange, appChange);

  const pendingChange = {
    before: applyChanges(link.appBaseline, deviceChange),
    after: pickDeviceValues(mergedContact, fieldNames),
  };
  const deviceValues = { ...deviceContact, photoHash: link.appBaseline.photoHash };
  const isDirty = hasChangedFields(deviceValues, applyChanges(deviceValues, pendingChange));
  const mergedLink = {
    ...link,
    deviceContactId: deviceContact.deviceContactId,
    appBaseline: isDirty ? pendingChange.before : pendingChange.after,
    deviceBaseline: deviceContact,
    isDirty,
  };
  return { mergedContact, mergedLink };
}

/** Links each device contact to the contact that it came from, and returns those that are new to the app. */
async function linkKnownContacts(
  input: SyncInput,
  deviceContacts: DeviceContact[],
): Promise<{ newLinks: ResolvedLink[]; unknownDeviceContacts: DeviceContact[] }> {
  const recovery = await matchJournaledAdditions(input.journaledAdditions, deviceContacts);
  const linkedIds = new Set(input.links.map((link) => link.contactId));
  for (const { existing } of recovery.pairs) linkedIds.add(existing.id);
  const candidates = await mapWithYield(
    [...input.contacts, ...input.trashedContacts].filter((contact) => !linkedIds.has(contact.id)),
    (contact) => ({ ...pickDeviceValues(contact, input.fieldNames), photoHash: null, id: contact.id }),
  );
  const { pairs, unpairedIncoming } = await matchUnlinkedContacts(candidates, recovery.unpairedIncoming);
  const newLinks = await mapWithYield([...recovery.pairs, ...pairs], ({ existing, incoming }) => ({
    link: createEmptyLink(existing.id, incoming),
    deviceContact: incoming,
  }));
  return { newLinks, unknownDeviceContacts: unpairedIncoming };
}

/** Computes what the changes made on the device mean for the local book. */
export async function planSync(input: SyncInput): Promise<SyncPlan> {
  const { fieldNames, hasFullAccess } = input;
  const liveContactById = new Map(input.contacts.map((contact) => [contact.id, contact]));
  const trashedContactById = new Map(input.trashedContacts.map((contact) => [contact.id, contact]));
  const hasLiveContact = (link: DeviceLink): boolean => liveContactById.has(link.contactId);
  const plan: SyncPlan = { changedContacts: [], deletedContactIds: [], links: [] };

  function planLinkedContact(resolvedLink: ResolvedLink, contact: ContactRecord): void {
    const { mergedContact, mergedLink } = mergeLinkedContact(resolvedLink, contact, fieldNames);
    plan.links.push(mergedLink);
    if (!hasLiveContact(mergedLink) || hasChangedFields(contact, mergedContact))
      plan.changedContacts.push(mergedContact);
  }

  const resolution = await resolveLinks(input.links, input.deviceContacts, { hasFullAccess, hasLiveContact });
  await forEachWithYield(resolution.resolvedLinks, ({ link, deviceContact }) => {
    const contact = liveContactById.get(link.contactId);
    if (contact) planLinkedContact({ link, deviceContact }, contact);
    // A pending removal keeps its baselines, so that the device's edits arrive if the contact is restored.
    else plan.links.push({ ...link, deviceContactId: deviceContact.deviceContactId });
  });
  for (const link of resolution.unresolvedLinks) {
    if (!hasFullAccess) plan.links.push(link);
    else if (hasLiveContact(link)) plan.deletedContactIds.push(link.contactId);
  }

  const { newLinks, unknownDeviceContacts } = await linkKnownContacts(input, resolution.unlinkedDeviceContacts);
  await forEachWithYield(newLinks, ({ link, deviceContact }) => {
    const contact = liveContactById.get(link.contactId) ?? trashedContactById.get(link.contactId);
    if (contact) planLinkedContact({ link, deviceContact }, contact);
    // The user deleted the contact after an interrupted write had added it.
    else plan.links.push({ ...link, appBaseline: deviceContact, deviceBaseline: deviceContact });
  });
  await forEachWithYield(unknownDeviceContacts, (deviceContact) => {
    const id = input.createId();
    const link = createEmptyLink(id, deviceContact);
    plan.changedContacts.push({ ...deviceContact, id, isReminderEnabled: false });
    plan.links.push({ ...link, appBaseline: deviceContact, deviceBaseline: deviceContact, isDirty: false });
  });
  return plan;
}

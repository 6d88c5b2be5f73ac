import { createContactData, type ContactData, type ContactRecord } from '../contact';
import { forEachWithYield, type JobOptions } from '../jobs';
import { pairContacts } from '../merge/pairContacts';
import { applyChanges, hasChangedFields } from './contactChanges';
import { pickDeviceValues, type DeviceContact, type DeviceFieldName, type DeviceLink } from './deviceContact';

/** What happens to the contacts and values that only the device has: they are removed, or added to the book. */
export type DeviceOnlyPolicy = 'replace' | 'keep';

/** A device contact with the `photoHash` of its stored photo. */
export interface CapturedContact extends DeviceContact {
  photoFingerprint: string | null;
  /** Its snapshot entry: the device's values, with the id and the app-only fields of its linked contact. */
  record: ContactRecord;
}

export interface AddStep {
  kind: 'add';
  contactId: string;
  /** The contact's values, which become its baseline. */
  values: ContactData;
}

export interface UpdateStep extends Omit<AddStep, 'kind'> {
  kind: 'update';
  deviceContact: CapturedContact;
  /** What the device contact must hold afterwards. */
  target: ContactData;
}

export interface RemoveStep {
  kind: 'remove';
  contactId: string;
  deviceContact: CapturedContact;
}

export type DeviceWriteStep = AddStep | UpdateStep | RemoveStep;

interface DeviceWriteInput {
  fieldNames: readonly DeviceFieldName[];
  /** The live contacts of the book to write. */
  contacts: readonly ContactRecord[];
  deviceContacts: readonly CapturedContact[];
  /** The links straight after a sync, or null when the book is not the local one. */
  links: readonly DeviceLink[] | null;
  createId: () => string;
}

export interface DeviceWritePlan {
  additions: AddStep[];
  updates: UpdateStep[];
  removals: RemoveStep[];
  /** The contacts that the book gains or extends under the `keep` policy. */
  keptRecords: ContactRecord[];
  /** Stored before the first step. From then on, every step that has not run is an ordinary pending change. */
  newLinks: DeviceLink[];
}

function createLink(contactId: string, deviceContact: CapturedContact): DeviceLink {
  const { deviceContactId, photoFingerprint } = deviceContact;
  return {
    contactId,
    deviceContactId,
    appBaseline: deviceContact,
    deviceBaseline: deviceContact,
    photoFingerprint,
    isDirty: true,
  };
}

/** Computes the steps after which the device holds the contacts of a book. */
export async function planDeviceWrite(
  { fieldNames, contacts, deviceContacts, links, createId }: DeviceWriteInput,
  policy: DeviceOnlyPolicy,
  options?: JobOptions,
): Promise<DeviceWritePlan> {
  const plan: DeviceWritePlan = { additions: [], updates: [], removals: [], keptRecords: [], newLinks: [] };
  const linkByContactId = new Map(links?.map((link) => [link.contactId, link]));
  const deviceContactById = new Map(deviceContacts.map((contact) => [contact.deviceContactId, contact]));
  const linkedDeviceContacts = new Set<CapturedContact>();
  const unlinkedContacts: (ContactData & { record: ContactRecord })[] = [];

  function planUpdate(record: ContactRecord, deviceContact: CapturedContact, appBaseline: ContactData): void {
    const values = pickDeviceValues(record, fieldNames);
    const target = applyChanges(deviceContact, { before: appBaseline, after: values });
    if (!hasChangedFields(deviceContact, target)) return;
    plan.updates.push({ kind: 'update', contactId: record.id, values, deviceContact, target });
  }

  function keepDeviceValues(record: ContactRecord, deviceContact: CapturedContact): ContactRecord {
    const before = createContactData();
    const appChange = { before, after: pickDeviceValues(record, fieldNames) };
    const keptRecord = applyChanges(record, { before, after: deviceContact }, appChange);
    if (hasChangedFields(record, keptRecord)) plan.keptRecords.push(keptRecord);
    return keptRecord;
  }

  function planLinkedContact(record: ContactRecord): void {
    const link = linkByContactId.get(record.id);
    const deviceContact = link && deviceContactById.get(link.deviceContactId);
    if (link && deviceContact) {
      linkedDeviceContacts.add(deviceContact);
      planUpdate(record, deviceContact, link.appBaseline);
    } else {
      unlinkedContacts.push({ ...pickDeviceValues(record, fieldNames), record });
    }
  }

  await forEachWithYield(contacts, planLinkedContact, options);
  const unlinkedDeviceContacts = deviceContacts.filter((contact) => !linkedDeviceContacts.has(contact));
  const pairing = await pairContacts(unlinkedDeviceContacts, unlinkedContacts, options);

  await forEachWithYield(pairing.pairs, ({ existing: deviceContact, incoming }) => {
    const { record } = incoming;
    plan.newLinks.push(createLink(record.id, deviceContact));
    if (!hasChangedFields(deviceContact, incoming)) return;
    planUpdate(policy === 'keep' ? keepDeviceValues(record, deviceContact) : record, deviceContact, deviceContact);
  });
  await forEachWithYield(pairing.unpairedIncoming, ({ record, ...values }) => {
    plan.additions.push({ kind: 'add', contactId: record.id, values });
  });
  await forEachWithYield(pairing.unpairedExisting, (deviceContact) => {
    // The id of `record` belongs to the current local book.
    const contactId = links ? deviceContact.record.id : createId();
    plan.newLinks.push(createLink(contactId, deviceContact));
    if (policy === 'keep') plan.keptRecords.push({ ...deviceContact.record, id: contactId });
    else plan.removals.push({ kind: 'remove', contactId, deviceContact });
  });
  return plan;
}

/** Returns the steps in the order in which they run. Removals come last, so that a failure can cancel them. */
export function listPlanSteps({ additions, updates, removals }: DeviceWritePlan): DeviceWriteStep[] {
  return [...additions, ...updates, ...removals];
}

export function countPlanSteps({ additions, updates, removals }: DeviceWritePlan): number {
  return additions.length + updates.length + removals.length;
}

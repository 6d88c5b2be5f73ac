import type { ServiceContext } from '../src/services/context';
import { createSnapshot } from '../src/services/createSnapshot';
import { readBookContent } from '../src/services/scopeContent';
import { storeReceivedPackage } from '../src/services/storeReceivedPackage';
import { buildContact, type ContactValues } from './factories';

/** Stores the unread package "Choir" from "Bo’s phone". */
export function seedPackage(context: ServiceContext, contacts: ContactValues[]) {
  const details = { id: context.crypto.createUuid(), peerName: 'Bo’s phone', bytes: 1000, includePhotos: false };
  return storeReceivedPackage(context, details, { name: 'Choir', contacts: contacts.map(buildContact), groups: [] });
}

export async function seedSnapshot(context: ServiceContext, bookId: string, label: string) {
  return createSnapshot(context, { content: await readBookContent(context, bookId), reason: 'manual', label });
}

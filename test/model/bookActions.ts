import { listSnapshots } from '../../src/database/snapshots';
import { listPackages } from '../../src/database/transferPackages';
import { createManualSnapshot, deleteSnapshot } from '../../src/features/backups/services/snapshotActions';
import { deleteBook, duplicateBook } from '../../src/features/books/services/bookActions';
import { syncLocalBook } from '../../src/features/deviceContacts/services/syncLocalBook';
import { deletePackage, readPackageContent } from '../../src/features/received/services/packageActions';
import { readBookDocument } from '../../src/services/bookDocuments';
import { createBook } from '../../src/services/createBook';
import { applyMergePlan, mergeIntoBook, planBookMerge } from '../../src/services/mergeContent';
import { restoreSnapshot } from '../../src/services/restoreSnapshot';
import { seedPackage } from '../archiveFactories';
import { writeBookToPhone } from '../writeBookToPhone';
import type { UserAction } from './userChoices';

export const BOOK_ACTIONS: Record<string, UserAction> = {
  async importFile(device, { buildRandomContent }) {
    await createBook(device, buildRandomContent(), 'imported');
  },
  async mergeFile(device, { pickBook, pickBoolean, buildRandomContent }) {
    const plan = await planBookMerge(device, (await pickBook()).id, buildRandomContent());
    const keepBothIds = new Set(plan.updates.filter(pickBoolean).map((update) => update.existing.id));
    const snapshot = await applyMergePlan(device, plan, { keepBothIds });
    return snapshot ? { undo: () => restoreSnapshot(device, snapshot) } : {};
  },
  async duplicateBook(device, { pickBook }) {
    await duplicateBook(device, (await pickBook()).id, 'Copy');
  },
  async deleteBook(device, { pickBook }) {
    const snapshot = await deleteBook(device, (await pickBook()).id);
    return { undo: () => restoreSnapshot(device, snapshot) };
  },

  async createSnapshot(device, { pickBook }) {
    await createManualSnapshot(device, (await pickBook()).id, '');
  },
  async restoreSnapshot(device, { pickItem }) {
    const undoSnapshot = await restoreSnapshot(device, pickItem(await listSnapshots(device.database)));
    return undoSnapshot ? { undo: () => restoreSnapshot(device, undoSnapshot) } : {};
  },
  async deleteSnapshot(device, { pickItem }) {
    const snapshot = pickItem(await listSnapshots(device.database));
    const { contacts } = await readBookDocument(device, snapshot.filePath);
    await deleteSnapshot(device, snapshot);
    return { purgedContacts: contacts };
  },

  async receivePackage(device, { buildRandomContent }) {
    await seedPackage(device, buildRandomContent().contacts);
  },
  async mergePackage(device, { pickItem, pickBook }) {
    const content = await readPackageContent(device, pickItem(await listPackages(device.database, 'received')));
    await mergeIntoBook(device, (await pickBook()).id, content);
  },
  async deletePackage(device, { pickItem }) {
    await deletePackage(device, pickItem(await listPackages(device.database, 'received')));
  },

  async addPhoneContact({ deviceContacts }, { buildRandomContact }) {
    deviceContacts.addCard(buildRandomContact());
  },
  async editPhoneContact({ deviceContacts: { cards } }, { pickItem, buildRandomContact }) {
    const [cardId, { values, photo }] = pickItem([...cards]);
    const { firstName, birthday, phones } = buildRandomContact();
    cards.set(cardId, { photo, values: { ...values, firstName, birthday, phones: [...values.phones, ...phones] } });
  },
  async deletePhoneContact({ deviceContacts: { cards } }, { pickItem }) {
    const [cardId, card] = pickItem([...cards]);
    cards.delete(cardId);
    return { purgedContacts: [card.values] };
  },
  syncLocalBook: (device) => syncLocalBook(device),
  async writeBookToPhone(device, { pickItem, pickBook }) {
    await writeBookToPhone(device, (await pickBook()).id, pickItem(['replace', 'keep'] as const));
  },
};

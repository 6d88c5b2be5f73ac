import { listGroups } from '../../src/database/groups';
import { listTrashPage, summarizeTrash } from '../../src/database/trash';
import { getGroupNameKey } from '../../src/domain/group';
import { saveEditedContact } from '../../src/features/contacts/services/saveEditedContact';
import { dismissCluster, removeDismissal } from '../../src/features/duplicates/services/dismissals';
import { mergeContacts, mergeIdenticalContacts, undoMerge } from '../../src/features/duplicates/services/mergeContacts';
import {
  emptyTrash,
  purgeTrashItem,
  restoreAllTrash,
  restoreTrashItem,
} from '../../src/features/trash/services/trashActions';
import { restoreContacts, setFavorite, setRemindersEnabled, trashContacts } from '../../src/services/contacts';
import { createContactRecord } from '../../src/services/createBook';
import {
  addGroupMembers,
  createGroup,
  discardGroup,
  removeGroupMembers,
  restoreGroup,
  trashGroup,
} from '../../src/services/groups';
import { storeIncomingPhotos } from '../../src/services/photos';
import { relocateContacts } from '../../src/services/relocateContacts';
import { buildContact, listStoredContacts } from '../factories';
import { queryContacts } from './model';
import type { UserAction } from './userChoices';

export const CONTACT_ACTIONS: Record<string, UserAction> = {
  async addContact(device, { pickBook, buildRandomContact }) {
    const original = createContactRecord(device, buildContact());
    const [values] = await storeIncomingPhotos(device, [buildRandomContact()]);
    await saveEditedContact(device, (await pickBook()).id, original, { ...original, ...values });
  },
  async editContact(device, { pickSelection, buildRandomContact }) {
    const [original] = (await pickSelection()).contacts;
    const [values] = await storeIncomingPhotos(device, [buildRandomContact()]);
    const phones = [...original.phones, ...values.phones];
    await saveEditedContact(device, original.bookId, original, { ...original, ...values, phones });
  },
  async setFavorite(device, { pickSelection, pickBoolean }) {
    await setFavorite(device, (await pickSelection()).contactIds[0], pickBoolean());
  },
  async setReminders(device, { pickSelection, pickBoolean }) {
    await setRemindersEnabled(device, (await pickSelection()).contactIds, pickBoolean());
  },
  async deleteContacts(device, { pickSelection }) {
    const { contactIds } = await pickSelection();
    await trashContacts(device, contactIds);
    return { undo: () => restoreContacts(device, contactIds) };
  },
  async moveContacts(device, { pickSelection, pickBook }) {
    return relocateContacts(device, 'move', await pickSelection(), (await pickBook()).id);
  },
  async copyContacts(device, { pickSelection, pickBook }) {
    const existingIds = (await queryContacts(device)).map((contact) => contact.id);
    const { undo } = await relocateContacts(device, 'copy', await pickSelection(), (await pickBook()).id);
    return { undo, contactsPurgedByUndo: (await queryContacts(device)).filter(({ id }) => !existingIds.includes(id)) };
  },

  async mergeDuplicates(device, { pickSelection }) {
    const { bookId, contacts } = await pickSelection();
    const result = await mergeContacts(device, { bookId, members: contacts, choices: {} });
    return { undo: () => undoMerge(device, result) };
  },
  async mergeIdenticalContacts(device, { pickBook }) {
    const book = await pickBook();
    const contactIds = (await listStoredContacts(device, book.id)).map((contact) => contact.id);
    const result = await mergeIdenticalContacts(device, book.id, contactIds);
    return { undo: () => undoMerge(device, result) };
  },
  async dismissDuplicates(device, { pickSelection }) {
    const dismissalId = await dismissCluster(device, (await pickSelection()).contactIds);
    return { undo: () => removeDismissal(device, dismissalId) };
  },

  async addToGroup(device, { pickSelection, pickGroupName }) {
    const { bookId, contactIds } = await pickSelection();
    const name = pickGroupName();
    const groups = await listGroups(device.database, bookId);
    const namesake = groups.find((group) => getGroupNameKey(group.name) === getGroupNameKey(name));
    if (namesake) {
      const addedIds = await addGroupMembers(device, namesake.id, contactIds);
      return { undo: () => removeGroupMembers(device, namesake.id, addedIds) };
    }
    const groupId = await createGroup(device, bookId, name, contactIds);
    return { undo: () => discardGroup(device, groupId) };
  },
  async removeFromGroup(device, { pickSelection, pickGroup }) {
    const { bookId, contactIds } = await pickSelection();
    const group = await pickGroup(bookId);
    await removeGroupMembers(device, group.id, contactIds);
    return { undo: () => addGroupMembers(device, group.id, contactIds) };
  },
  async deleteGroup(device, { pickBook, pickGroup }) {
    const group = await pickGroup((await pickBook()).id);
    await trashGroup(device, group.id);
    return { undo: () => restoreGroup(device, group.id) };
  },

  async restoreTrashItem(device, { pickItem }) {
    await restoreTrashItem(device, pickItem(await listTrashPage(device.database, '', 0, 100)));
  },
  restoreAllTrash: (device) => restoreAllTrash(device),
  async purgeTrashItem(device, { pickItem }) {
    const item = pickItem(await listTrashPage(device.database, '', 0, 100));
    const purgedContacts = (await queryContacts(device)).filter((contact) => contact.id === item.id);
    await purgeTrashItem(device, item);
    return { purgedContacts };
  },
  async emptyTrash(device) {
    const purgedContacts = await queryContacts(device, 'deleted_at IS NOT NULL');
    await emptyTrash(device, await summarizeTrash(device.database));
    return { purgedContacts };
  },
};

import { summarizeTrash } from '../../src/database/trash';
import { saveEditedContact } from '../../src/features/contacts/services/saveEditedContact';
import {
  clearDismissals,
  dismissCluster,
  removeDismissal,
  saveDismissals,
} from '../../src/features/duplicates/services/dismissals';
import { mergeContacts, mergeIdenticalContacts, undoMerge } from '../../src/features/duplicates/services/mergeContacts';
import {
  emptyTrash,
  purgeExpiredTrash,
  purgeTrashItem,
  restoreAllTrash,
} from '../../src/features/trash/services/trashActions';
import { restoreContacts, setFavorite, setRemindersEnabled, trashContacts } from '../../src/services/contacts';
import { createContactRecord } from '../../src/services/createBook';
import {
  addGroupMembers,
  createGroup,
  discardGroup,
  removeGroupMembers,
  renameGroup,
  restoreGroup,
  trashGroup,
} from '../../src/services/groups';
import { storePhoto } from '../../src/services/photos';
import { relocateContacts, type RelocationMode } from '../../src/services/relocateContacts';
import type { ServiceContext } from '../../src/services/context';
import { buildCompleteContact } from '../completeContact';
import type { SeededData } from '../seedEveryTable';
import { describeAtomicity, describePreparedAtomicity } from './describeAtomicity';

function relocateWorkContacts(context: ServiceContext, { workBook, localBook }: SeededData, mode: RelocationMode) {
  return relocateContacts(context, mode, { kind: 'book', bookId: workBook.id }, localBook.id);
}

describe('contacts', () => {
  describeAtomicity({
    'adding a contact': (device, { localBook }) => {
      const record = createContactRecord(device, buildCompleteContact());
      return saveEditedContact(device, localBook.id, record, record);
    },
    'editing a contact and its photo': async (device, { workBook, emile }) => {
      const photoHash = await storePhoto(device, Uint8Array.of(9));
      await saveEditedContact(device, workBook.id, emile, { ...emile, photoHash, phones: [], groups: ['Jury'] });
    },
    'marking a favorite': (device, { ann }) => setFavorite(device, ann.id, true),
    'turning reminders on': (device, { ann, bo }) => setRemindersEnabled(device, [ann.id, bo.id], true),
    'deleting contacts': (device, { ann, emile }) => trashContacts(device, [ann.id, emile.id]),
    'moving contacts': (device, data) => relocateWorkContacts(device, data, 'move'),
    'copying contacts': (device, data) => relocateWorkContacts(device, data, 'copy'),
  });
  describePreparedAtomicity({
    'undoing a move': async (device, data) => (await relocateWorkContacts(device, data, 'move')).undo,
    'undoing a copy': async (device, data) => (await relocateWorkContacts(device, data, 'copy')).undo,
  });
});

describe('groups', () => {
  describeAtomicity({
    'creating a group': (device, { workBook, bo }) => createGroup(device, workBook.id, 'Jury', [bo.id]),
    'undoing the creation of a group': (device, { groupId }) => discardGroup(device, groupId),
    'renaming a group': (device, { groupId }) => renameGroup(device, groupId, 'Jury'),
    'deleting a group': (device, { groupId }) => trashGroup(device, groupId),
    'adding members': (device, { groupId, bo }) => addGroupMembers(device, groupId, [bo.id]),
    'removing members': (device, { groupId, ann }) => removeGroupMembers(device, groupId, [ann.id]),
  });
});

describe('Trash', () => {
  describeAtomicity({
    'restoring a contact': (device, { trashedContact }) => restoreContacts(device, [trashedContact.id]),
    'restoring a group': (device, { trashedGroupId }) => restoreGroup(device, trashedGroupId),
    'restoring everything': (device) => restoreAllTrash(device),
    'purging a contact': (device, { trashedContact: { id } }) => purgeTrashItem(device, { kind: 'contact', id }),
    'purging expired items': (device) => purgeExpiredTrash(device, 7),
    'emptying Trash': async (device) => emptyTrash(device, await summarizeTrash(device.database)),
  });
});

describe('duplicates', () => {
  describeAtomicity({
    'merging a cluster': (device, { workBook, emile, bo }) =>
      mergeContacts(device, { bookId: workBook.id, members: [emile, bo], choices: {} }),
    'merging identical contacts': (device, { workBook, ann, secondAnn }) =>
      mergeIdenticalContacts(device, workBook.id, [ann.id, secondAnn.id]),
    'dismissing a cluster': (device, { ann, secondAnn }) => dismissCluster(device, [ann.id, secondAnn.id]),
    'clearing dismissals': (device, { workBook }) => clearDismissals(device, workBook.id),
  });
  describePreparedAtomicity({
    'undoing a merge': async (device, { workBook, emile, bo }) => {
      const result = await mergeContacts(device, { bookId: workBook.id, members: [emile, bo], choices: {} });
      return () => undoMerge(device, result);
    },
    'undoing a dismissal': async (device, { ann, secondAnn }) => {
      const dismissalId = await dismissCluster(device, [ann.id, secondAnn.id]);
      return () => removeDismissal(device, dismissalId);
    },
    'undoing the clearing of dismissals': async (device, { workBook }) => {
      const rows = await clearDismissals(device, workBook.id);
      return () => saveDismissals(device, rows);
    },
  });
});

import type { Transaction } from './database';

export interface GroupMembership {
  groupId: string;
  contactId: string;
}

/** Adds each `targetId` to the groups in Trash that hold its `sourceId`, and returns the memberships that are new. */
export function copyTrashedGroupMemberships(
  transaction: Transaction,
  idPairs: readonly { sourceId: string; targetId: string }[],
): Promise<GroupMembership[]> {
  return transaction.queryRows(
    `INSERT INTO group_members (group_id, contact_id)
     SELECT group_id, pair.value ->> 'targetId' FROM json_each(?) AS pair
       CROSS JOIN group_members ON contact_id = pair.value ->> 'sourceId'
       CROSS JOIN contact_groups ON contact_groups.id = group_id
     WHERE deleted_at IS NOT NULL
     ON CONFLICT DO NOTHING RETURNING group_id AS groupId, contact_id AS contactId`,
    [JSON.stringify(idPairs)],
  );
}

export async function deleteGroupMemberships(
  transaction: Transaction,
  memberships: readonly GroupMembership[],
): Promise<void> {
  await transaction.executeStatement(
    `DELETE FROM group_members
     WHERE (group_id, contact_id) IN (SELECT value ->> 'groupId', value ->> 'contactId' FROM json_each(?))`,
    [JSON.stringify(memberships)],
  );
}

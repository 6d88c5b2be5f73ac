import type { backups as english } from '../en/backups';
import type { Translation } from '../translation';

export const backups: Translation<typeof english> = {
  title: '备份',
  snapshots: '快照',
  deletedBook: '{{name}}（已删除）',
  missingBook: { title: '此通讯录已不存在', message: '该通讯录已被删除，可以在“备份”中恢复。', action: '打开备份' },
  status: {
    upToDate: '快照已是最新',
    changed_other: '{{count, number}} 本通讯录有新的更改',
    latest: '上次快照：{{time}}',
  },
  retention: '有更改的通讯录每天自动保存一份快照，保留最新的 {{limit, number}} 份。其他快照会一直保留，直到你删除。',
  storageNotice: '快照只保存在这部手机上。请导出一份，以防手机丢失或被重置。',
  exportBook: '导出通讯录',
  reasons: {
    manual: '手动保存',
    daily: '每日快照',
    beforeDelete: '删除前',
    beforeRestore: '恢复前',
    beforeMerge: '合并前',
    beforeDeviceWrite: '写入前的手机联系人',
  },
  create: {
    title: '新建快照',
    pickBook: '选择要保存快照的通讯录',
    message: '保存“{{name}}”现在的内容，以后可以随时恢复。',
    label: '标签（选填）',
    progress: '正在保存快照',
    done: '已保存“{{name}}”的快照',
  },
  restore: {
    hint: '让通讯录回到当时的样子',
    deletedBookHint: '恢复为一本新通讯录',
    title: '恢复“{{name}}”？',
    message:
      '通讯录将恢复为快照中的 {{restoredCount}}，此后添加的联系人会移到回收站。恢复前会先为现有的 {{currentCount}}保存快照。',
    deletedBookMessage: '这本通讯录已被删除，将恢复为一本新通讯录，包含 {{restoredCount}}。',
    progress: '正在恢复“{{name}}”',
    done: '已恢复“{{name}}”',
  },
  merge: { hint: '找回联系人，不移除任何人', source: '“{{name}}”的快照' },
  exportHint: '通过邮件、消息或其他应用',
  delete: {
    title: '删除这份快照？',
    message: '删除后将无法恢复到这份快照。通讯录本身不受影响。',
    lastCopyMessage: '这是已删除的“{{name}}”的最后一份快照，其中的联系人将永久消失。',
    done: '快照已删除',
  },
  empty: {
    title: '还没有快照',
    message: '快照会把通讯录保存在这部手机上，方便以后恢复。有更改的通讯录每天会自动保存一份。',
  },
};

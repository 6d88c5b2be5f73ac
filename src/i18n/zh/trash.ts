import type { trash as english } from '../en/trash';
import type { Translation } from '../translation';

export const trash: Translation<typeof english> = {
  title: '回收站',
  searchPlaceholder: '搜索回收站',
  retentionNote: '删除的联系人和分组会在这里保留 {{dayCount, number}} 天，之后将被永久删除。',
  itemCount_other: '{{count, number}} 项',
  origin: { contact: '{{day}} • {{name}}', group: '{{day}} • {{name}} 的分组' },
  daysLeft_other: '剩 {{count, number}} 天',
  deletedFrom: '从“{{name}}”删除 • {{time}}',
  revivesBook: '同时恢复已删除的通讯录“{{name}}”。',
  restored: '已将“{{name}}”恢复到“{{bookName}}”',
  purge: '永久删除',
  purgeTitle: '永久删除“{{name}}”？',
  purgeMessage: '此操作无法撤销。',
  purged: '已永久删除“{{name}}”',
  restoreAll: '全部恢复',
  restoreAllTitle_other: '恢复 {{count, number}} 项？',
  restoreAllMessage: '每一项都会回到原来的通讯录。',
  restoredAll_other: '已恢复 {{count, number}} 项',
  emptyTrash: '清空回收站',
  emptyTrashTitle: '清空回收站？',
  emptyTrashMessage: '{{items}}将被永久删除，此操作无法撤销。',
  contactsAndGroups: '{{contacts}}和 {{groups}}',
  emptied: '已清空回收站',
  empty: { title: '回收站是空的', message: '删除的联系人和分组会在这里保留 {{dayCount, number}} 天，可随时恢复。' },
  noMatches: { title: '没有匹配结果', message: '回收站中没有与“{{text}}”匹配的内容。', action: '显示全部' },
};

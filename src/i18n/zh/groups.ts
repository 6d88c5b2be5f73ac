import type { groups as english } from '../en/groups';
import type { Translation } from '../translation';

export const groups: Translation<typeof english> = {
  title: '分组',
  groupCount_other: '{{count, number}} 个分组',
  summary_other: '“{{name}}”中有 {{count, number}} 个分组',
  memberCount_other: '{{count, number}} 位成员',
  newGroup: '新建分组',
  groupName: '分组名称',
  renameTitle: '重命名分组',
  deleteGroup: '删除分组',
  deleteMessage: '成员仍保留在通讯录中，分组会在回收站中保留 {{dayCount, number}} 天。',
  deleted: '已将“{{name}}”移到回收站',
  addMembers: '添加成员',
  added_other: '已将 {{count, number}} 位联系人加入“{{name}}”',
  alreadyMembers: '已经在“{{name}}”中',
  removeFromGroup: '移出分组',
  removeMember: '将{{name}}移出分组',
  removeTitle: '移出“{{name}}”？',
  removeMessage: '该联系人会离开“{{name}}”，但仍保留在通讯录中。',
  removed_other: '已将 {{count, number}} 位联系人移出“{{name}}”',
  empty: { title: '还没有分组', message: '把联系人放进分组，就能一起发消息、传输或打印。', action: '创建分组' },
  noMembers: { title: '还没有成员', message: '选择要加入这个分组的联系人。' },
  missing: { title: '此分组已不存在', message: '该分组已被删除，可以到回收站中查找。' },
};

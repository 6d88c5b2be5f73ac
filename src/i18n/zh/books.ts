import type { books as english } from '../en/books';
import type { Translation } from '../translation';

export const books: Translation<typeof english> = {
  bookCount_other: '{{count, number}} 本',
  noBooks: '还没有通讯录',
  localBadge: '本机',
  newBook: '新建通讯录',
  bookName: '通讯录名称',
  importFile: '导入文件',
  export: '导出',
  print: '打印',
  backups: '备份',
  settings: '设置',
  actionsFor: '{{name}}的操作',
  renameTitle: '重命名通讯录',
  duplicateTitle: '创建通讯录副本',
  copyName: '{{name}} 副本',
  duplicating: '正在复制“{{name}}”',
  deleting: '正在保存快照',
  created: '已创建“{{name}}”',
  renamed: '已重命名为“{{name}}”',
  deleted: '已删除“{{name}}”',
  deleteTitle: '删除“{{name}}”？',
  deleteMessage_other: '其中有 {{count, number}} 位联系人。删除前会先保存快照，之后可在“备份”中恢复。',
  localNotDeletable: '本机通讯录无法删除。',
  empty: { title: '创建第一本通讯录', message: '把工作、家人和社团的联系人分开，各放一本。', create: '创建空白通讯录' },
};

import type { books as english } from '../en/books';
import type { Translation } from '../translation';

export const books: Translation<typeof english> = {
  bookCount_other: '{{count, number}} 本',
  noBooks: '还没有通讯录',
  localBadge: '本机',
  newBook: '新建通讯录',
  bookName: '通讯录名称',
  importFile: '导入文件',
  renameTitle: '重命名通讯录',
  duplicateTitle: '创建通讯录副本',
  duplicating: '正在复制“{{name}}”',
  deleteMessage_other: '其中有 {{count, number}} 位联系人。删除前会先保存快照，之后可在“备份”中恢复。',
  localNotDeletable: '本机通讯录无法删除。',
  setAsLocal: '设为本机通讯录',
  setAsLocalHint: '把这本通讯录用作手机的联系人。',
  setAsLocalDisabled: '需要访问手机的全部联系人。',
  welcome: {
    title: '欢迎使用 Cardshelf',
    message: '所有通讯录，都在一个书架上。',
    books: { title: '每个圈子一本通讯录', message: '工作、家人、社团互不混淆。' },
    transfer: { title: '直接传到另一部手机', message: '无需账号、云端或网络。' },
    safety: { title: '随时可以反悔', message: '回收站和快照帮你撤销误操作。' },
    permission:
      '接下来手机会询问联系人权限。允许后，手机联系人将成为你的第一本通讯录。未经你确认，Cardshelf 不会改动它们。',
  },
  importing: { title: '正在导入联系人', message: '先导入姓名和号码，照片随后在后台导入。' },
  newPhone: { title: '刚换了新手机？', message: '直接接收旧手机的联系人，无需联网。' },
  importFailedTitle: '无法读取手机联系人',
  denied: {
    message: 'Cardshelf 无法访问手机联系人。允许访问即可导入，也可以从空白通讯录开始。',
    allow: '在系统设置中允许访问',
  },
  banner: {
    undetermined: '允许访问手机联系人后，即可导入它们，并设置本机通讯录。',
    denied: 'Cardshelf 无法访问手机联系人，因此不能同步，也不能设置本机通讯录。',
    limited: '目前只有部分手机联系人与 Cardshelf 共享。写入手机需要完全访问权限。',
    syncFailed: '未能获取手机联系人的最新内容。你的通讯录不受影响。',
  },
  empty: { title: '创建第一本通讯录', message: '把工作、家人和社团的联系人分开，各放一本。', create: '创建空白通讯录' },
};

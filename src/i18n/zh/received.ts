import type { received as english } from '../en/received';
import type { Translation } from '../translation';

export const received: Translation<typeof english> = {
  title: '已接收',
  untitled: '联系人',
  unread: '未读',
  sender: '来自 {{peerName}}',
  source: '来自 {{peerName}} 的“{{name}}”',
  contacts: '联系人',
  noContacts: '这次接收的内容中没有联系人。',
  keep: '存为新通讯录',
  keepHint: '与其他通讯录分开存放',
  keptName: '{{name}}（来自 {{peerName}}）',
  keeping: '正在创建“{{name}}”',
  makeLocal: '设为本机通讯录',
  makeLocalHint: '写入手机自带的联系人应用',
  makeLocalMessage: '会先存为一本通讯录。在改动手机联系人之前，你可以查看每一项更改。',
  delete: '删除接收的内容',
  deleteMessage: '已合并或已存为通讯录的联系人会保留。其余联系人需要 {{peerName}} 重新发送才能找回。',
  empty: {
    title: '还没有收到内容',
    message: '附近手机发来的通讯录和联系人会先放在这里，由你决定如何处理。',
    action: '打开传输',
  },
  missing: { title: '内容已不存在', message: '它已从“已接收”中删除。' },
};

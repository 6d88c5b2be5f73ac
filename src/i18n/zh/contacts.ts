import type { contacts as english } from '../en/contacts';
import type { Translation } from '../translation';

export const contacts: Translation<typeof english> = {
  switchBook: '切换通讯录',
  switchBookFrom: '切换通讯录，当前为{{name}}',
  addContact: '添加联系人',
  newContact: '新建联系人',
  openGroup: '打开分组',
  favorites: '收藏',
  empty: { title: '还没有联系人', message: '添加一位联系人，或从 vCard、CSV、Excel 文件导入。' },
  noFavorites: { title: '还没有收藏', message: '打开联系人并点按星标即可收藏。' },
  emptyGroup: { title: '这个分组还没有成员', message: '添加成员后，他们会显示在这里。' },
  noSelection: { title: '未选择联系人', message: '从列表中选择一位联系人以查看详情。' },
  detail: {
    call: '电话',
    sms: '短信',
    email: '邮件',
    qrCode: '二维码',
    share: '分享联系人',
    smsTo: '给 {{number}} 发短信',
    addFavorite: '加入收藏',
    removeFavorite: '取消收藏',
    reminderOn: '生日 • 已开启提醒',
    reminderOff: '生日 • 未开启提醒',
    moveToTrash: '移到回收站',
    cannotOpen: '此设备上没有可打开它的应用。',
    missingTitle: '此联系人已不存在',
    missingMessage: '该联系人已被删除或合并，可以到回收站中查找。',
    openTrash: '打开回收站',
  },
};

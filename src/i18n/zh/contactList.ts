import type { contactList as english } from '../en/contactList';
import type { Translation } from '../translation';

export const contactList: Translation<typeof english> = {
  searchPlaceholder: '姓名、拼音、号码或公司',
  sectionIndex: '按字母跳转',
  choose: '选择联系人',
  select: '选择',
  showAll: '显示全部联系人',
  noMatches: { title: '没有匹配结果', message: '没有与“{{text}}”匹配的联系人。试试更短的关键词或部分号码。' },
  noCandidates: { title: '没有可选的联系人', message: '这本通讯录中没有其他联系人可供选择。' },
};

import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  subtitle: '“{{name}}”的工具',
  subtitleWithoutBook: '备份与设置',
  groups: '分组',
  groupCount_other: '{{count, number}} 个分组',
  birthdays: '生日',
  birthdayCount: '30 天内有 {{count, number}} 位',
  noBirthdays: '近期没有生日',
  duplicates: '重复联系人',
  duplicateCount: '{{count, number}} 组待处理',
  noDuplicates: '未发现重复',
  findDuplicates: '查找并合并',
  print: '打印',
  printLayouts: '列表或卡片',
  received: '已接收',
  receivedCaption: '来自其他设备',
  unreadCount: '{{count, number}} 项未读',
  backups: '备份',
  lastSnapshot: '上次快照：{{time}}',
  noSnapshots: '还没有快照',
  trash: '回收站',
  trashCount_other: '{{count, number}} 项',
  emptyTrash: '空',
  settingsCaption: '删除保护、提醒、外观',
};

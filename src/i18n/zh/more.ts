import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  subtitle: '“{{name}}”的工具',
  subtitleWithoutBook: '备份与设置',
  birthdayCount: '30 天内有 {{count, number}} 位',
  noBirthdays: '近期没有生日',
  duplicateCount: '{{count, number}} 组待处理',
  noDuplicates: '未发现重复',
  findDuplicates: '查找并合并',
  printLayouts: '列表或卡片',
  receivedCaption: '来自其他设备',
  unreadCount: '{{count, number}} 项未读',
  noTrashItems: '空',
  settingsCaption: '删除保护、提醒、外观',
};

import type { selection as english } from '../en/selection';
import type { Translation } from '../translation';

export const selection: Translation<typeof english> = {
  addToGroup: '加入分组',
  message: '发消息',
  moreActions: '更多操作',
  merge: '合并为一位联系人',
  needsOne: '请至少选择一位联系人。',
  needsMergeableCount: '请选择 2 至 {{limit, number}} 位联系人。',
  move: {
    action: '移到其他通讯录',
    pickerTitle: '移到',
    progress: '正在移动联系人',
    done_other: '已将 {{count, number}} 位联系人移到“{{name}}”',
  },
  copy: {
    action: '复制到其他通讯录',
    pickerTitle: '复制到',
    progress: '正在复制联系人',
    done_other: '已将 {{count, number}} 位联系人复制到“{{name}}”',
  },
};

import type { merge as english } from '../en/merge';
import type { Translation } from '../translation';

export const merge: Translation<typeof english> = {
  title: '合并预览',
  action: '合并到通讯录',
  target: '合并到“{{name}}”',
  changeTarget: '更改要合并到的通讯录',
  pickTarget: '合并到',
  new: '新增',
  updated: '更新',
  unchanged: '无变化',
  keepBoth: '都保留',
  keepBothFor: '两位{{name}}都保留',
  combine: '合为一位',
  combineFor: '将{{name}}合为一位',
  keptBoth: '你的联系人保持不变，这一位将单独添加。',
  addedValue: '新增{{field}}：{{newValue}}',
  replacedValue: '{{field}}：{{oldValue}} 改为 {{newValue}}',
  fieldPrefix: '{{field}}：',
  photoReplaced: '新照片将替换原照片',
  newGroups_other: '将新建 {{count, number}} 个分组。',
  snapshotNotice: '不会移除任何联系人。合并前会先保存“{{name}}”的快照，可随时恢复。',
  confirm: '合并',
  merging: '正在合并到“{{name}}”',
  merged: '已合并到“{{name}}”',
  noChanges: { title: '无需合并', message: '“{{name}}”中已有这些联系人及其全部信息。' },
  noBooks: { title: '还没有可合并的通讯录', message: '先创建一本通讯录，这些联系人就会加入其中。' },
};

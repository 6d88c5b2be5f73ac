import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  title: '高级搜索',
  clear: '清除',
  combinators: { and: '满足全部条件', or: '满足任一条件' },
  field: '字段 {{position}}',
  operator: '条件 {{position}}',
  value: '内容 {{position}}',
  fieldTitle: '搜索字段',
  valuePlaceholder: '要查找的内容',
  phonePlaceholder: '完整或部分号码',
  datePlaceholder: '如 1990-03-01 或 03-01',
  addCondition: '添加条件',
  removeCondition: '移除条件 {{position}}',
  operators: {
    contains: '包含',
    equals: '等于',
    startsWith: '开头是',
    endsWith: '结尾是',
    empty: '为空',
    notEmpty: '不为空',
  },
  presenceOperators: { empty: '未设置', notEmpty: '已设置' },
  searching: '正在搜索',
  resultCount_other: '{{count, number}} 个结果',
  start: { title: '搜索任意字段', message: '输入时即可看到结果。选择“为空”可找出缺少信息的联系人。' },
  noResults: { title: '没有结果', message: '“{{name}}”中没有符合条件的联系人，试试修改条件。' },
};

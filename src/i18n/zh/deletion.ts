import type { deletion as english } from '../en/deletion';
import type { Translation } from '../translation';

export const deletion: Translation<typeof english> = {
  title_other: '删除 {{count, number}} 位联系人？',
  namedTitle: '删除“{{name}}”？',
  message_other: '联系人会在回收站中保留 {{dayCount, number}} 天。',
  typeCount: '输入 {{text}} 以确认。',
  countLabel: '联系人数量',
  done_other: '已将 {{count, number}} 位联系人移到回收站',
};

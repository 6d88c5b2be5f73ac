import type { duplicates as english } from '../en/duplicates';
import type { Translation } from '../translation';

export const duplicates: Translation<typeof english> = {
  title: '重复联系人',
  searching: '正在查找重复联系人…',
  clusterCount_other: '“{{name}}”中有 {{count, number}} 组疑似重复',
  matchingSettings: '匹配设置',
  changeMatching: '选择比较方式',
  reasons: { name: '姓名相同', phone: '电话相同', email: '邮箱相同', identical: '完全相同' },
  empty: { title: '没有重复联系人', message: '“{{name}}”中没有需要合并的联系人。' },
  identical: {
    title_other: '{{count, number}} 个完全相同的副本',
    message: '信息完全一致，无需选择。',
    mergeAll: '合并所有相同项',
    confirmTitle_other: '合并 {{count, number}} 个完全相同的副本？',
    confirmMessage: '每位联系人保留一份，分组、提醒和收藏都不会丢失。副本会移到回收站。',
    progress: '正在合并相同的联系人',
    done_other: '已合并 {{count, number}} 个副本',
  },
  dismissal: {
    action: '不是重复项',
    done: '已标记为不是重复项',
    count_other: '有 {{count, number}} 组已标记为“不是重复项”。',
    clear: '重新显示',
    cleared: '已重新显示所有疑似重复',
  },
  merge: {
    clusterTitle: '合并重复项',
    selectionTitle: '合并联系人',
    action: '合并',
    skip: '暂时跳过',
    members: '要合并的联系人',
    tooFewIncluded: '请至少选择两位联系人。',
    photoOption: '照片 {{position, number}}',
    combineNotes: '合并所有备注',
    singleNote: '只保留这条',
    internationalOnly: '相同号码只保留一个',
    droppedNumbers: '移除 {{numbers}}，保留带国家/地区代码的号码。',
    keptFromBoth: '一并保留',
    keptFromAll: '全部保留',
    reminder: '生日提醒',
    on: '已开启',
    yes: '是',
    trashNote_other: '其余 {{count, number}} 位联系人会移到回收站。',
    done_other: '已合并 {{count, number}} 位联系人',
  },
  largeCluster: {
    message: '请选出属于同一个人的 2 至 {{limit, number}} 位联系人。',
    review: '预览合并',
  },
  tooMany: {
    title: '所选联系人太多',
    action: '重新选择',
    message:
      '一次最多可将 {{limit, number}} 位联系人合并为一人，你选择了 {{selectedCount, number}} 位。如需整理整本通讯录，请在“更多”中打开“重复联系人”。',
  },
  tooFew: { title: '没有可合并的联系人', message: '合并至少需要两位仍在这本通讯录中的联系人。' },
};

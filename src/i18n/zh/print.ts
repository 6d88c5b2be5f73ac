import type { print as english } from '../en/print';
import type { Translation } from '../translation';

export const print: Translation<typeof english> = {
  title: '打印',
  action: '打印',
  sharePdf: '分享 PDF',
  layouts: { list: '列表', cards: '卡片' },
  otherFields: '其他信息',
  paper: {
    title: '纸张大小',
    button: '纸张大小：{{name}}',
    a4: { name: 'A4', dimensions: '210 × 297 毫米' },
    letter: { name: 'Letter', dimensions: '8.5 × 11 英寸' },
  },
  source: {
    change: '更改打印范围',
    chooseBook: '打印哪本通讯录？',
    chooseContacts: '打印哪些联系人？',
    wholeBook: '整本通讯录',
    selection: '所选联系人',
  },
  part: {
    name: '第 {{position, number}} 册，共 {{total, number}} 册',
    range: '第 {{first, number}} 至 {{last, number}} 位联系人',
    choose: '选择分册',
    explanation: '联系人较多，每册打印 {{limit, number}} 位。',
  },
  preview: '打印预览',
  preparing: '正在生成页面…',
  preparingPhotos: '正在处理照片 {{position, number}} / {{total, number}}…',
  empty: { title: '没有可打印的内容', message: '“{{name}}”中没有联系人。', action: '选择通讯录或分组' },
  document: { kind: '通讯录', details: '详细信息', fileName: '{{name}} 通讯录 {{date}}' },
};

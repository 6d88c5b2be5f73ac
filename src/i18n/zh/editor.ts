import type { editor as english } from '../en/editor';
import type { Translation } from '../translation';

export const editor: Translation<typeof english> = {
  editTitle: '编辑联系人',
  saved: '联系人已保存',
  label: '标签',
  customLabel: '自定义标签',
  removeEntry: '移除{{name}}',
  addField: '添加字段',
  addEntry: {
    phones: '添加电话',
    emails: '添加邮箱',
    addresses: '添加地址',
    urls: '添加网站',
    dates: '添加日期',
    relations: '添加关系人',
    messengers: '添加即时通讯',
    customFields: '添加自定义字段',
  },
  month: '月',
  day: '日',
  year: '年（选填）',
  noDate: '不设日期',
  photo: {
    add: '添加照片',
    change: '更换照片',
    library: '从相册选择',
    camera: '拍照',
    remove: '移除照片',
    deniedTitle: '相机权限未开启',
    deniedMessage: '请在系统设置中允许 Cardshelf 使用相机，或从相册选择照片。',
  },
  errors: {
    name: '请填写姓、名或公司。',
    phone: '电话号码需为 3 到 20 位数字。',
    email: '请输入类似 name@example.com 的地址。',
    date: '请选择有效的月和日，年份需为四位数。',
  },
};

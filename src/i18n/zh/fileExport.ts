import type { fileExport as english } from '../en/fileExport';
import type { Translation } from '../translation';

export const fileExport: Translation<typeof english> = {
  title: '导出为文件',
  formats: {
    abook: { name: 'Cardshelf 备份', hint: '包含全部内容，用 Cardshelf 打开' },
    vcf: { name: 'vCard', hint: '适用于各种手机、Google 和 Outlook' },
    csv: { name: 'CSV', hint: '适用于 Excel，不含照片' },
  },
  mail: '邮件',
  mailHint: '作为附件添加到新邮件',
  mailUnavailable: '这部手机上还没有可用的邮件应用。',
  share: '消息或分享',
  shareHint: '发给任意应用或附近的设备',
  mailSubject: '来自 Cardshelf 的联系人',
  mailBody: '打开附件即可导入这些联系人。',
  mailSent: '邮件已发送',
  preparing: '正在准备文件',
  part: {
    title: '第 {{position, number}} 部分，共 {{total, number}} 部分',
    message: '这些联系人无法放进一个文件。请发送每个部分，以免遗漏。',
  },
  qrCode: {
    label: '{{name}}的二维码',
    hint: '用任意手机的相机扫描即可。二维码不含备注和照片。',
    shortened: '为了便于扫描，二维码只包含姓名、公司、电话和邮箱。',
    tooLong: '这位联系人的信息太多，无法生成二维码。可以改用文件分享。',
    fileHint: '发送含照片、不含备注的 vCard。',
  },
};

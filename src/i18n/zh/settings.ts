import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: '设置',
  protection: '保护',
  deleteProtection: '删除保护',
  deleteProtectionCaption: '删除超过 10 人前需输入数量',
  retention: '回收站保留时间',
  dayCount_other: '{{count, number}} 天',
  shortenRetentionTitle: '只保留 {{count, number}} 天？',
  shortenRetentionMessage: '在回收站中超过这个时间的项目将立即被永久删除。',
  reminders: '生日提醒',
  duplicates: '查重依据',
  lastDuplicateKey: '至少保留一项',
  general: '通用',
  appearance: '外观',
  appearances: { system: '跟随系统', light: '浅色', dark: '深色' },
  language: '语言',
  languages: { system: '跟随系统', en: 'English', zh: '简体中文' },
  feedback: '发送反馈',
  feedbackSubject: 'Cardshelf {{version}} 反馈',
  noMailApp: '尚未设置邮件应用。你可以写信至 {{address}}。',
  about: '关于 Cardshelf',
  version: '版本 {{version}}',
  privacy: '你的隐私',
  privacyTopics: {
    storage: { title: '保存在这部手机上', text: '没有账号、服务器、广告或跟踪。Cardshelf 从不连接互联网。' },
    transfer: { title: '经你同意才会发送', text: '双方核对验证码后，数据加密直传到对方手机。' },
    system: {
      title: '手机可能同步的内容',
      text: '写入手机的联系人会随手机的账户（如 iCloud 或 Google）同步。在 iPhone 上，设备备份会包含你的通讯录。',
    },
    backups: { title: '随时可以带走', text: '删除应用会同时删除其中的通讯录和快照。请不时导出备份并妥善保存。' },
  },
};

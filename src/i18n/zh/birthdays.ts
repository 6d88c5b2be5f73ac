import type { birthdays as english } from '../en/birthdays';
import type { Translation } from '../translation';

export const birthdays: Translation<typeof english> = {
  title: '生日',
  upcoming: '近期生日',
  tomorrow: '明天',
  inDays: '{{dayCount, number}} 天后',
  dateAndAge: '{{date}} • 满\u00a0{{age, number}}\u00a0岁',
  ranges: { upcoming: '未来 30 天', year: '全年' },
  reminderFor: '{{name}}的生日提醒',
  greeting: {
    action: '给{{name}}发送祝福',
    subject: '生日快乐！',
    body: '生日快乐！愿你今天开心，新的一岁万事顺意。',
  },
  settings: {
    title: '提醒',
    time: '提醒时间',
    timeLabel: '生日提醒时间',
    daysBefore: '提醒日期',
    sameDay: '生日当天',
    dayCountBefore_other: '提前 {{count, number}} 天',
  },
  enableAll: { action: '全部开启', done: '已为所有生日开启提醒' },
  permissionDenied: 'Cardshelf 的通知已关闭，你将收不到提醒。生日仍会显示在这里。',
  schedulingFailed: '未能更新生日提醒。下次打开 Cardshelf 时会再试一次。',
  empty: {
    upcoming: { title: '近期没有生日', message: '未来 30 天内，你的通讯录中没有人过生日。' },
    year: { title: '还没有生日', message: '为联系人添加生日，Cardshelf 每年都会提醒你。' },
    showYear: '查看全年',
    openContacts: '前往联系人',
  },
  notification: {
    channelName: '生日提醒',
    today_other: '今天有 {{count, number}} 人过生日',
    tomorrow_other: '明天有 {{count, number}} 人过生日',
    later_other: '{{dayCount, number}} 天后有 {{count, number}} 人过生日',
    nameSeparator: '、',
    overflowTitle: '还有更多生日即将到来',
    overflowBody: '打开 Cardshelf 查看接下来是谁，并继续接收提醒。',
  },
};

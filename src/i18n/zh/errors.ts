import type { errors as english } from '../en/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof english> = {
  loadTitle: '加载失败',
  startupTitle: 'Cardshelf 无法启动',
  startupMessage: '你的通讯录未受影响。请重试或重启手机。',
  crashTitle: '出了点问题',
  crashMessage: '已保存的内容都还在。点按“重试”即可回到通讯录。',
  unexpected: '操作未成功。联系人没有丢失，请重试。',
  diskFull: '手机存储空间不足。请清理后重试。',
  bookChanged: '通讯录刚刚有变动，因此未执行操作。请重试。',
  databaseTooNew: '你的通讯录由较新版本的 Cardshelf 保存，未做任何改动。请更新应用后再打开。',
  fileTooLarge: '大小超过了 200 MB，这是 Cardshelf 单次可处理的上限。',
  invalidBackup: '此文件不是有效的通讯录备份',
  localBookProtected: '无法删除本机通讯录。请先将另一本设为本机通讯录。',
  notFound: '此项目已不存在。',
  snapshotFailed: '无法保存快照，因此未做任何更改。请检查存储空间后重试。',
  tooManyContacts: '每本通讯录最多容纳 100,000 位联系人，因此未做任何更改。',
};

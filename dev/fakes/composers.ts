import type { ComposerAdapter, ComposerResult } from '../../src/platform/composers';
import type { SystemDialog } from './dialogs';
import { getFileName } from './documents';
import type { FakeEnvironment } from './environment';

export interface FakeComposers extends ComposerAdapter {
  isSmsAvailable: boolean;
  isMailAvailable: boolean;
}

export function createFakeComposers({ dialogs, system }: FakeEnvironment): FakeComposers {
  let isComposerOpen = false;

  async function showComposer(
    title: string,
    details: SystemDialog['details'],
    isAvailable: boolean,
  ): Promise<ComposerResult> {
    if (!isAvailable) throw new Error(`${title} is unavailable`);
    if (isComposerOpen) throw new Error(`${title} was opened while another composer is open`);
    isComposerOpen = true;
    const choice = await dialogs.showDialog({ title, details, choices: ['Send', 'Cancel'] });
    isComposerOpen = false;
    if (system.operatingSystem === 'android') return 'opened';
    return choice === 'Send' ? 'sent' : 'cancelled';
  }

  const composers: FakeComposers = {
    isSmsAvailable: true,
    isMailAvailable: true,
    canSendSms: async () => composers.isSmsAvailable,
    canSendMail: async () => composers.isMailAvailable,
    composeSms: (phones, body) => showComposer('SMS composer', { phones, body }, composers.isSmsAvailable),
    composeMail: ({ attachments = [], ...draft }) =>
      showComposer(
        'Mail composer',
        { ...draft, attachments: attachments.map((file) => getFileName(file.path)) },
        composers.isMailAvailable,
      ),
    async shareText(text) {
      const result = await showComposer('Share sheet', { text }, true);
      return result === 'sent' ? 'opened' : result;
    },
  };
  return composers;
}

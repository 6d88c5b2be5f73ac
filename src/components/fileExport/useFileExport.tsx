import { useTranslation } from 'react-i18next';
import type { JobOptions } from '../../domain/jobs';
import type { OutgoingFile } from '../../platform/documents';
import type { ExportFormat } from '../../services/exportContacts';
import { useServices } from '../../store/services';
import { useSheets } from '../../ui/sheets/useSheets';
import { useToasts } from '../../ui/toasts/ToastProvider';
import { ExportSheet, type ExportChoice } from './ExportSheet';

type WriteFiles = (format: ExportFormat, options: JobOptions) => Promise<OutgoingFile[]>;

/** Returns a function that asks for a format and a destination, and sends each file that `writeFiles` produces. */
export function useFileExport(): (initialFormat: ExportFormat, writeFiles: WriteFiles) => Promise<void> {
  const { t } = useTranslation();
  const { composers, documents } = useServices();
  const { askConfirmation, openSheet, runWithProgress } = useSheets();
  const { showToast } = useToasts();

  async function mailFile(file: OutgoingFile): Promise<void> {
    const draft = { subject: t('fileExport.mailSubject'), body: t('fileExport.mailBody'), attachments: [file] };
    // On iOS only Apple Mail takes an attachment. Other mail apps are reached through the share sheet.
    const result = await composers.composeMail(draft).catch(() => documents.shareFile(file));
    if (result === 'sent') showToast(t('fileExport.mailSent'));
  }

  function confirmPart(position: number, total: number): Promise<boolean> {
    return askConfirmation({
      icon: 'file-copy',
      title: t('fileExport.part.title', { position, total }),
      message: t('fileExport.part.message'),
      confirmLabel: t('common.continue'),
    });
  }

  return async function exportFiles(initialFormat, writeFiles) {
    const canSendMail = await composers.canSendMail();
    const choice = await openSheet<ExportChoice>((close) => (
      <ExportSheet initialFormat={initialFormat} canSendMail={canSendMail} onClose={close} />
    ));
    if (!choice) return;
    const files = await runWithProgress(t('fileExport.preparing'), (options) => writeFiles(choice.format, options));
    for (const [index, file] of files.entries()) {
      if (files.length > 1 && !(await confirmPart(index + 1, files.length))) return;
      await (choice.destination === 'mail' ? mailFile(file) : documents.shareFile(file));
    }
  };
}

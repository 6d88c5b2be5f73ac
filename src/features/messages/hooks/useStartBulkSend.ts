import { useTranslation } from 'react-i18next';
import { findBulkSend } from '../../../database/bulkSends';
import type { BulkMessage } from '../../../domain/messages/bulkSend';
import type { Recipient } from '../../../domain/messages/planRecipients';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useAction, type Action } from '../../../ui/useAction';
import { startBulkSend } from '../services/bulkSendActions';
import { formatUnfinishedSend } from '../services/formatMessages';

/** Starts a send, after a confirmation when it would replace an unfinished one. */
export function useStartBulkSend(onStarted: () => void): Action<[BulkMessage, Recipient[]]> {
  const { t } = useTranslation();
  const services = useServices();
  const { askConfirmation } = useSheets();

  return useAction(async (message, recipients) => {
    const unfinishedSend = await findBulkSend(services.database);
    const canStart =
      unfinishedSend === null ||
      (await askConfirmation({
        icon: 'schedule-send',
        tone: 'warning',
        title: t('messages.unfinished.replaceTitle'),
        message: t('messages.unfinished.replaceMessage', { progress: formatUnfinishedSend(unfinishedSend) }),
        confirmLabel: t('messages.unfinished.replace'),
      }));
    if (!canStart) return;
    await startBulkSend(services, message, recipients);
    onStarted();
  });
}

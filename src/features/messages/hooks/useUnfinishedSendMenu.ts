import { useTranslation } from 'react-i18next';
import type { BulkSend } from '../../../domain/messages/bulkSend';
import { useAppNavigation } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { finishBulkSend } from '../services/bulkSendActions';
import { listExitActions } from '../services/exitActions';
import { formatUnfinishedSend } from '../services/formatMessages';

/** Returns a function that offers to resume, keep or stop `send`. */
export function useUnfinishedSendMenu(): (send: BulkSend) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { showActions } = useSheets();
  const { showToast } = useToasts();

  async function stopSend(): Promise<void> {
    await finishBulkSend(services);
    showToast(t('messages.unfinished.stopped'));
  }

  return function showUnfinishedSendMenu(send) {
    return showActions({
      title: t('messages.unfinished.title'),
      message: formatUnfinishedSend(send),
      actions: [
        {
          label: t('messages.unfinished.resume'),
          icon: 'send',
          run: () => navigation.navigate('BulkSend', { shouldResume: true }),
        },
        ...listExitActions({ onPause: () => undefined, onStop: stopSend }),
      ],
    });
  };
}

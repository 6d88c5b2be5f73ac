import { useTranslation } from 'react-i18next';
import { useStopConfirmation } from '../../../ui/useStopConfirmation';

/** Returns a function that asks whether to stop the transfer, for a Back or Close that may be accidental. */
export function useTransferStopConfirmation(isRunning: boolean): () => Promise<boolean> {
  const { t } = useTranslation();
  return useStopConfirmation(isRunning, {
    icon: 'link-off',
    title: t('transfer.stop.title'),
    message: t('transfer.stop.message'),
    confirmLabel: t('transfer.stop.confirm'),
    cancelLabel: t('transfer.stop.cancel'),
  });
}

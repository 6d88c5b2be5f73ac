import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../ui/sheets/useSheets';

/** Returns a function that asks whether to stop the running transfer, for a Back or Close that may be accidental. */
export function useStopConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { askConfirmation } = useSheets();
  return () =>
    askConfirmation({
      icon: 'link-off',
      tone: 'danger',
      title: t('transfer.stop.title'),
      message: t('transfer.stop.message'),
      confirmLabel: t('transfer.stop.confirm'),
      cancelLabel: t('transfer.stop.cancel'),
    });
}

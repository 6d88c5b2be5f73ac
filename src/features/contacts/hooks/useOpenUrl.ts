import { useTranslation } from 'react-i18next';
import { useServices } from '../../../store/services';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';

/** Returns a function that opens a URL, and tells the user when no app can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showErrorToast } = useToasts();
  const openUrl = useAction(async (url: string) => {
    if (!(await system.openUrl(url))) showErrorToast(t('contacts.detail.cannotOpen'));
  });
  return openUrl.run;
}

import { useTranslation } from 'react-i18next';
import { useServices } from '../../../store/services';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { addStarterTemplates } from '../services/templateActions';

export function useAddStarterTemplates(): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToasts();
  return async function addStarters() {
    await addStarterTemplates(services);
    showToast(t('messages.empty.startersAdded'));
  };
}

import { useTranslation } from 'react-i18next';
import { useServices } from '../../../store/services';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction, type Action } from '../../../ui/useAction';
import { mergeContacts, undoMerge, type MergeRequest } from '../services/mergeContacts';

/** Returns the action that merges the previewed contacts and offers Undo. */
export function useMergeAction(onMerged: () => void, onUndone?: () => void): Action<[MergeRequest]> {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToasts();
  return useAction(async (request: MergeRequest) => {
    const result = await mergeContacts(services, request);
    showToast(t('duplicates.merge.done', { count: request.members.length }), {
      undo: () => undoMerge(services, result).then(onUndone),
    });
    onMerged();
  });
}

import { useTranslation } from 'react-i18next';
import type { Template } from '../../../domain/messages/template';
import { useAppNavigation } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { deleteTemplate, duplicateTemplate, storeTemplates } from '../services/templateActions';

/** Returns a function that shows the actions for `template` and runs the chosen one. */
export function useTemplateMenu(template: Template): () => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { askConfirmation, showActions } = useSheets();
  const { showToast } = useToasts();
  const { id: templateId, title } = template;

  async function handleDuplicate(): Promise<void> {
    await duplicateTemplate(services, template);
    showToast(t('messages.duplicated', { title }));
  }

  async function handleDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: 'delete',
      tone: 'danger',
      title: t('common.deleteTitle', { name: title }),
      message: t('messages.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteTemplate(services, templateId);
    showToast(t('common.deleted', { name: title }), { undo: () => storeTemplates(services, [template]) });
  }

  return function showTemplateMenu() {
    return showActions({
      title,
      actions: [
        { label: t('common.edit'), icon: 'edit', run: () => navigation.navigate('TemplateEditor', { templateId }) },
        { label: t('common.duplicate'), icon: 'content-copy', run: handleDuplicate },
        { label: t('common.delete'), icon: 'delete', tone: 'danger', run: handleDelete },
      ],
    });
  };
}

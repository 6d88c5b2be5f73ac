import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TemplateContent } from '../../../domain/messages/template';
import type { ScreenProps } from '../../../navigation/navigation';
import { useTemplate } from '../../../store/messages';
import { useServices } from '../../../store/services';
import { FormScreen } from '../../../ui/FormScreen';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { TemplateFormFields } from '../components/templates/TemplateFormFields';
import { templateSchema } from '../services/messageSchemas';
import { saveTemplate } from '../services/templateActions';

const EMPTY_CONTENT: TemplateContent = { channel: 'sms', title: '', subject: '', body: '' };

function TemplateEditor({
  templateId,
  initialContent,
}: {
  templateId?: string;
  initialContent: TemplateContent;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useToasts();
  const form = useForm<TemplateContent>({ defaultValues: initialContent, resolver: zodResolver(templateSchema) });

  async function saveContent(content: TemplateContent): Promise<void> {
    await saveTemplate(services, content, templateId);
    showToast(t('messages.editor.saved'));
  }

  return (
    <FormScreen
      title={t(templateId ? 'messages.editor.editTitle' : 'messages.editor.newTitle')}
      form={form}
      onSave={saveContent}
    >
      <TemplateFormFields />
    </FormScreen>
  );
}

function StoredTemplateEditor({ templateId }: { templateId: string }): ReactNode {
  const { t } = useTranslation();
  const templateQuery = useTemplate(templateId);
  // `data` outlives a failed refetch, so the form stays mounted.
  if (templateQuery.data !== undefined) {
    return <TemplateEditor templateId={templateId} initialContent={templateQuery.data ?? EMPTY_CONTENT} />;
  }
  return (
    <Screen header={<StackHeader leading="close" title={t('messages.editor.editTitle')} />}>
      <QueryView query={templateQuery}>{() => null}</QueryView>
    </Screen>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactNode {
  const { templateId, channel = 'sms' } = route.params;
  if (templateId) return <StoredTemplateEditor templateId={templateId} />;
  return <TemplateEditor initialContent={{ ...EMPTY_CONTENT, channel }} />;
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TemplateContent } from '../../../domain/messages/template';
import { useAppNavigation, type ScreenProps } from '../../../navigation/navigation';
import { useTemplate } from '../../../store/messages';
import { useServices } from '../../../store/services';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { QueryView } from '../../../ui/QueryView';
import { Screen, ScrollBody } from '../../../ui/Screen';
import { ConfirmButtons } from '../../../ui/sheets/ConfirmButtons';
import { useToasts } from '../../../ui/toasts/ToastProvider';
import { useAction } from '../../../ui/useAction';
import { useDiscardGuard } from '../../../ui/useDiscardGuard';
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
  const navigation = useAppNavigation();
  const { showToast } = useToasts();
  const form = useForm<TemplateContent>({ defaultValues: initialContent, resolver: zodResolver(templateSchema) });
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);

  async function saveContent(content: TemplateContent): Promise<void> {
    await saveTemplate(services, content, templateId);
    showToast(t('messages.editor.saved'));
    leaveAfterSave();
  }
  const save = useAction(() => form.handleSubmit(saveContent)());

  return (
    <Screen
      header={
        <StackHeader leading="close" title={t(templateId ? 'messages.editor.editTitle' : 'messages.editor.newTitle')} />
      }
      footer={
        <ConfirmButtons
          label={t('common.save')}
          isBusy={save.isRunning}
          onPress={save.run}
          onCancel={navigation.goBack}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollBody>
          <TemplateFormFields />
        </ScrollBody>
      </FormProvider>
    </Screen>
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

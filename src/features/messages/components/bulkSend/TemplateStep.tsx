import type { Dispatch, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ContactScope } from '../../../../domain/book';
import type { Message } from '../../../../domain/messages/template';
import { collapseWhitespace } from '../../../../domain/text';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { ChoiceRow } from '../../../../ui/ChoiceRow';
import { Screen, ScrollBody } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { TextButton } from '../../../../ui/TextButton';
import { useAction } from '../../../../ui/useAction';
import { useAddStarterTemplates } from '../../hooks/useAddStarterTemplates';
import type { FlowEvent } from '../../services/flowState';
import type { SendOptions } from '../../services/sendOptions';
import { MessageFields } from '../MessageFields';
import { ChannelOptions } from './ChannelOptions';
import { FlowHeader } from './FlowHeader';
import { ScopeSummary } from './ScopeSummary';

interface TemplateStepProps {
  scope: ContactScope;
  options: SendOptions;
  /** The one-off message applies when it is null, or names a template of another channel. */
  templateId: string | null;
  onSelectTemplate: (templateId: string | null) => void;
  dispatch: Dispatch<FlowEvent>;
}

/** The enclosing form holds the channel and the one-off message. */
export function TemplateStep({ scope, options, templateId, onSelectTemplate, dispatch }: TemplateStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useFormContext<Message>();
  const channel = useWatch({ control, name: 'channel' });
  const templates = options.templates.filter((template) => template.channel === channel);
  const selectedTemplate = templates.find((template) => template.id === templateId);
  const addStarters = useAction(useAddStarterTemplates());

  function submitOneOffMessage(message: Message): void {
    dispatch({ type: 'messageChosen', message: { ...message, title: t('messages.choice.oneOff') } });
  }
  const submit = useAction(async () => {
    if (selectedTemplate) dispatch({ type: 'messageChosen', message: selectedTemplate });
    else await handleSubmit(submitOneOffMessage)();
  });

  return (
    <Screen
      header={<FlowHeader step="template" />}
      footer={<Button label={t('messages.choice.showPreview')} onPress={submit.run} />}
    >
      <ScrollBody>
        <ScopeSummary scope={scope} />
        <ChannelOptions
          availableChannels={options.availableChannels}
          selectedChannel={channel}
          onSelect={(value) => setValue('channel', value)}
        />
        {templates.length > 0 && (
          <Section title={t('messages.flow.steps.template')}>
            <Card>
              {templates.map((template) => (
                <ChoiceRow
                  key={template.id}
                  role="radio"
                  title={template.title}
                  subtitle={collapseWhitespace(template.body)}
                  maxLineCount={1}
                  isChecked={template === selectedTemplate}
                  onPress={() => onSelectTemplate(template.id)}
                />
              ))}
              <ChoiceRow
                role="radio"
                title={t('messages.choice.oneOff')}
                isChecked={!selectedTemplate}
                onPress={() => onSelectTemplate(null)}
              />
            </Card>
          </Section>
        )}
        {!selectedTemplate && <MessageFields />}
        {options.templates.length === 0 && (
          <TextButton icon="library-add" label={t('messages.empty.addStarters')} onPress={addStarters.run} />
        )}
      </ScrollBody>
    </Screen>
  );
}

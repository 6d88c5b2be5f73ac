import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { renderMessageText } from '../../../../domain/messages/placeholders';
import { CHANNELS, type TemplateContent } from '../../../../domain/messages/template';
import { Avatar } from '../../../../ui/Avatar';
import { Card } from '../../../../ui/Card';
import { FormTextField } from '../../../../ui/fields/FormTextField';
import { Section } from '../../../../ui/Section';
import { SegmentedControl } from '../../../../ui/SegmentedControl';
import { MessagePreview } from '../MessageBubble';
import { MessageFields } from '../MessageFields';

export function TemplateFormFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = useFormContext<TemplateContent>();
  const [channel, subject, body] = useWatch({ control, name: ['channel', 'subject', 'body'] });
  const { name, ...exampleValues } = t('messages.editor.examplePerson', { returnObjects: true });
  const previewText = renderMessageText(
    { subject: channel === 'email' ? subject : '', body: body || t('messages.editor.emptyPreview') },
    exampleValues,
  );
  return (
    <>
      <SegmentedControl
        options={CHANNELS.map((value) => ({ value, label: t(`messages.channels.${value}`) }))}
        value={channel}
        onChange={(value) => setValue('channel', value, { shouldDirty: true })}
      />
      <FormTextField
        name="title"
        label={t('messages.fields.title')}
        placeholder={t('messages.fields.titlePlaceholder')}
        isLabelVisible
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(channel === 'email' ? 'subject' : 'body')}
      />
      <MessageFields />
      <Section title={t('messages.editor.preview')}>
        <Card>
          <MessagePreview avatar={<Avatar name={name} />} name={name} text={previewText} />
        </Card>
      </Section>
    </>
  );
}

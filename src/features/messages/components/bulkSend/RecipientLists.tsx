import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { renderMessageText } from '../../../../domain/messages/placeholders';
import type { Recipient, SkippedRecipient } from '../../../../domain/messages/planRecipients';
import type { Channel, MessageText } from '../../../../domain/messages/template';
import { formatDisplayName } from '../../../../i18n/formatValues';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { TruncatedList } from '../../../../ui/TruncatedList';
import { MessagePreview } from '../MessageBubble';
import { RecipientAvatar } from './RecipientAvatar';

export function PreviewList({ recipients, text }: { recipients: Recipient[]; text: MessageText }): ReactNode {
  const { t } = useTranslation();
  return (
    <TruncatedList
      title={t('messages.flow.steps.preview')}
      items={recipients}
      maxRowCount={2}
      showAllLabel={t('messages.preview.showAll', { total: recipients.length })}
      renderItem={(recipient) => (
        <MessagePreview
          avatar={<RecipientAvatar recipient={recipient} />}
          name={formatDisplayName(recipient.displayName)}
          text={renderMessageText(text, recipient.placeholderValues)}
        />
      )}
    />
  );
}

export function SkippedList({
  skippedRecipients,
  channel,
}: {
  skippedRecipients: SkippedRecipient[];
  channel: Channel;
}): ReactNode {
  const { t } = useTranslation();

  function describeReason(skipped: SkippedRecipient): string {
    if (skipped.reason === 'noAddress')
      return t(channel === 'sms' ? 'messages.preview.noPhone' : 'messages.preview.noEmail');
    return t(`messages.preview.repeatedAddress.${channel}`, {
      name: formatDisplayName(skipped.firstRecipient.displayName),
    });
  }

  return (
    <Section title={t('messages.skipped')}>
      <TruncatedList
        title={t('messages.skipped')}
        items={skippedRecipients}
        maxRowCount={4}
        showAllLabel={t('messages.preview.showAllSkipped', { total: skippedRecipients.length })}
        renderItem={(skipped) => (
          <Row
            leading={<RecipientAvatar recipient={skipped.recipient} />}
            title={formatDisplayName(skipped.recipient.displayName)}
            subtitle={describeReason(skipped)}
          />
        )}
      />
    </Section>
  );
}

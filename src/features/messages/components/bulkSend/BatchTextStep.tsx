import type { Dispatch, ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Recipient } from '../../../../domain/messages/planRecipients';
import type { Message } from '../../../../domain/messages/template';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { Row } from '../../../../ui/Row';
import { Screen, ScrollBody } from '../../../../ui/Screen';
import { useAction } from '../../../../ui/useAction';
import { useStartBulkSend } from '../../hooks/useStartBulkSend';
import type { FlowEvent } from '../../services/flowState';
import { formatBatchSizes } from '../../services/formatMessages';
import { ChannelIcon } from '../ChannelIcon';
import { MessageFields } from '../MessageFields';
import { FlowHeader } from './FlowHeader';

interface BatchTextStepProps {
  /** Holds the text that every batch gets. */
  form: UseFormReturn<Message>;
  recipients: Recipient[];
  dispatch: Dispatch<FlowEvent>;
}

export function BatchTextStep({ form, recipients, dispatch }: BatchTextStepProps): ReactNode {
  const { t } = useTranslation();
  const channel = form.getValues('channel');
  const startSend = useStartBulkSend(() => dispatch({ type: 'sendStarted' }));
  const submit = useAction(() =>
    form.handleSubmit((message) => startSend.run({ ...message, mode: 'batch' }, recipients))(),
  );
  return (
    <Screen
      header={<FlowHeader step="batchText" />}
      footer={<Button label={t('messages.batchText.confirm')} isBusy={startSend.isRunning} onPress={submit.run} />}
    >
      <FormProvider {...form}>
        <ScrollBody>
          <Card>
            <Row
              leading={<ChannelIcon channel={channel} />}
              title={formatBatchSizes(recipients.length)}
              subtitle={t('messages.batchText.explanation')}
            />
          </Card>
          <MessageFields canInsertPlaceholders={false} />
          {channel === 'sms' ? (
            <Banner tone="warning" message={t('messages.batchText.smsWarning')} />
          ) : (
            <Banner tone="success" message={t('messages.batchText.bccNote')} />
          )}
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}

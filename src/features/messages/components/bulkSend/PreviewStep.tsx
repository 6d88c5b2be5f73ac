import { useState, type Dispatch, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContactScope } from '../../../../domain/book';
import { canSendInBatches, getDefaultMode } from '../../../../domain/messages/bulkSend';
import { planRecipients, type RecipientPlan } from '../../../../domain/messages/planRecipients';
import type { TemplateContent } from '../../../../domain/messages/template';
import { formatNumber } from '../../../../i18n/formatValues';
import { readScopeContent } from '../../../../services/scopeContent';
import { useDatabaseQuery } from '../../../../store/queries';
import { getScopeKey } from '../../../../store/scopeKey';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { Card } from '../../../../ui/Card';
import { ChoiceRow } from '../../../../ui/ChoiceRow';
import { QueryView } from '../../../../ui/QueryView';
import { Screen, ScrollBody } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { StatisticsCard, type Statistic } from '../../../../ui/StatisticsCard';
import { useAction } from '../../../../ui/useAction';
import { useStartBulkSend } from '../../hooks/useStartBulkSend';
import type { FlowEvent } from '../../services/flowState';
import { listModeOptions } from '../../services/formatMessages';
import { FlowHeader } from './FlowHeader';
import { PreviewList, SkippedList } from './RecipientLists';

interface PreviewProps {
  message: TemplateContent;
  dispatch: Dispatch<FlowEvent>;
}

function PlanPreview({ plan, message, dispatch }: PreviewProps & { plan: RecipientPlan }): ReactNode {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const { recipients, skippedRecipients } = plan;
  const [mode, setMode] = useState(getDefaultMode(message, recipients.length));
  const modeOptions = listModeOptions(message.channel, recipients.length);
  const startSend = useStartBulkSend(() => dispatch({ type: 'sendStarted' }));

  const submit = useAction(async () => {
    // A long text can push the mode options out of view, so the button asks instead of being disabled.
    const chosenMode = mode ?? (await chooseOption({ title: t('messages.modes.title'), options: modeOptions }));
    if (chosenMode === 'batch') dispatch({ type: 'batchModeChosen', recipients });
    if (chosenMode === 'individual') startSend.run({ ...message, mode: chosenMode }, recipients);
  });

  const statistics: Statistic[] = [
    { value: formatNumber(recipients.length), label: t('messages.preview.recipients', { count: recipients.length }) },
    {
      value: formatNumber(skippedRecipients.length),
      label: t('messages.skipped'),
      color: skippedRecipients.length > 0 ? 'warning' : 'text',
    },
    { value: t(`messages.channels.${message.channel}`), label: message.title },
  ];
  const startButton = (
    <Button
      label={t('messages.flow.start')}
      isDisabled={recipients.length === 0}
      isBusy={startSend.isRunning}
      onPress={submit.run}
    />
  );
  return (
    <Screen header={<FlowHeader step="preview" />} footer={startButton}>
      <ScrollBody>
        <StatisticsCard statistics={statistics} />
        {recipients.length === 0 ? (
          <Banner tone="warning" message={t('messages.preview.noRecipients')} />
        ) : (
          <PreviewList recipients={recipients} text={message} />
        )}
        {canSendInBatches(message, recipients.length) && (
          <Section title={t('messages.modes.title')}>
            <Card>
              {modeOptions.map(({ value, label, description }) => (
                <ChoiceRow
                  key={value}
                  role="radio"
                  title={label}
                  subtitle={description}
                  isChecked={value === mode}
                  onPress={() => setMode(value)}
                />
              ))}
            </Card>
          </Section>
        )}
        {skippedRecipients.length > 0 && (
          <SkippedList skippedRecipients={skippedRecipients} channel={message.channel} />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function PreviewStep({ scope, message, dispatch }: PreviewProps & { scope: ContactScope }): ReactNode {
  const planQuery = useDatabaseQuery(
    ['recipientPlan', getScopeKey(scope), message.channel],
    async (context, options) => {
      const { contacts } = await readScopeContent(context, scope, options);
      return planRecipients(contacts, message.channel, options);
    },
    { gcTime: 0, structuralSharing: false },
  );
  if (planQuery.data) return <PlanPreview plan={planQuery.data} message={message} dispatch={dispatch} />;
  return (
    <Screen header={<FlowHeader step="preview" />}>
      <QueryView query={planQuery}>{() => null}</QueryView>
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useReducer, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { Message } from '../../../domain/messages/template';
import type { ScreenProps } from '../../../navigation/navigation';
import type { FlowRoutes } from '../../../navigation/routes';
import { useBackOverride } from '../../../navigation/useBackOverride';
import { useDatabaseQuery } from '../../../store/queries';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { useDiscardGuard } from '../../../ui/useDiscardGuard';
import { BatchTextStep } from '../components/bulkSend/BatchTextStep';
import { FlowHeader } from '../components/bulkSend/FlowHeader';
import { PreviewStep } from '../components/bulkSend/PreviewStep';
import { RecipientsStep } from '../components/bulkSend/RecipientsStep';
import { SendingStep } from '../components/bulkSend/SendingStep';
import { SummaryStep } from '../components/bulkSend/SummaryStep';
import { TemplateStep } from '../components/bulkSend/TemplateStep';
import { createFlowState, getBatchMessage, reduceFlowState } from '../services/flowState';
import { batchMessageSchema, messageSchema } from '../services/messageSchemas';
import { getInitialChoice, readSendOptions, type SendOptions } from '../services/sendOptions';

function BulkSendFlow({ params, options }: { params: FlowRoutes['BulkSend']; options: SendOptions }): ReactNode {
  const [state, dispatch] = useReducer(reduceFlowState, params, createFlowState);
  // The steps' input is held here, so that it survives a visit to another step.
  const initialChoice = getInitialChoice(options, params);
  const [templateId, setTemplateId] = useState(initialChoice.templateId);
  const form = useForm<Message>({ defaultValues: initialChoice.oneOffMessage, resolver: zodResolver(messageSchema) });
  const { dirtyFields } = form.formState;
  const batchForm = useForm<Message>({ values: getBatchMessage(state), resolver: zodResolver(batchMessageSchema) });

  const isFirstStep = state.step === createFlowState(params).step;
  useDiscardGuard(isFirstStep && Boolean(dirtyFields.subject || dirtyFields.body));
  useBackOverride(state.previousState !== undefined, () => dispatch({ type: 'backRequested' }));

  switch (state.step) {
    case 'recipients':
      return <RecipientsStep previousScope={state.previousScope} dispatch={dispatch} />;
    case 'template':
      return (
        <FormProvider {...form}>
          <TemplateStep
            scope={state.scope}
            options={options}
            templateId={templateId}
            onSelectTemplate={setTemplateId}
            dispatch={dispatch}
          />
        </FormProvider>
      );
    case 'preview':
      return <PreviewStep scope={state.scope} message={state.message} dispatch={dispatch} />;
    case 'batchText':
      return <BatchTextStep form={batchForm} recipients={state.recipients} dispatch={dispatch} />;
    case 'sending':
      return <SendingStep dispatch={dispatch} />;
    case 'summary':
      return <SummaryStep summary={state.summary} />;
  }
}

export function BulkSendScreen({ route: { params } }: ScreenProps<'BulkSend'>): ReactNode {
  const optionsQuery = useDatabaseQuery(['sendOptions'], readSendOptions, { gcTime: 0 });
  // `data` outlives a failed refetch, so the flow stays mounted.
  if (optionsQuery.data) return <BulkSendFlow params={params} options={optionsQuery.data} />;
  return (
    <Screen header={<FlowHeader step={createFlowState(params).step} />}>
      <QueryView query={optionsQuery}>{() => null}</QueryView>
    </Screen>
  );
}

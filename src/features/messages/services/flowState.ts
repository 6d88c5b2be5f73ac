import type { ContactScope } from '../../../domain/book';
import type { SendSummary } from '../../../domain/messages/bulkSend';
import { EMPTY_PLACEHOLDER_VALUES, renderMessageText } from '../../../domain/messages/placeholders';
import type { Recipient } from '../../../domain/messages/planRecipients';
import type { Message, TemplateContent } from '../../../domain/messages/template';

/** `previousState` is where Back leads. Without one, Back leaves the flow. */
export type FlowState = { previousState?: FlowState } & (
  | { step: 'recipients'; previousScope?: ContactScope }
  | { step: 'template'; scope: ContactScope }
  | { step: 'preview'; scope: ContactScope; message: TemplateContent }
  | { step: 'batchText'; message: TemplateContent; recipients: Recipient[] }
  | { step: 'sending' }
  | { step: 'summary'; summary: SendSummary }
);

export type FlowEvent =
  | { type: 'scopeChosen'; scope: ContactScope }
  | { type: 'messageChosen'; message: TemplateContent }
  | { type: 'batchModeChosen'; recipients: Recipient[] }
  | { type: 'sendStarted' }
  | { type: 'sendFinished'; summary: SendSummary }
  | { type: 'backRequested' };

export function createFlowState({ scope, shouldResume }: { scope?: ContactScope; shouldResume?: boolean }): FlowState {
  if (shouldResume) return { step: 'sending' };
  return scope ? { step: 'template', scope } : { step: 'recipients' };
}

/** An event that does not apply to `state.step`, such as the second half of a double tap, changes nothing. */
export function reduceFlowState(state: FlowState, event: FlowEvent): FlowState {
  switch (event.type) {
    case 'scopeChosen':
      if (state.step !== 'recipients') return state;
      return { step: 'template', scope: event.scope, previousState: { ...state, previousScope: event.scope } };
    case 'messageChosen':
      if (state.step !== 'template') return state;
      return { step: 'preview', scope: state.scope, message: event.message, previousState: state };
    case 'batchModeChosen':
      if (state.step !== 'preview') return state;
      return { step: 'batchText', message: state.message, recipients: event.recipients, previousState: state };
    case 'sendStarted':
      return state.step === 'preview' || state.step === 'batchText' ? { step: 'sending' } : state;
    case 'sendFinished':
      return state.step === 'sending' ? { step: 'summary', summary: event.summary } : state;
    case 'backRequested':
      return state.previousState ?? state;
  }
}

/** Returns the chosen message with its placeholders rendered empty, or undefined while none is chosen. */
export function getBatchMessage(state: FlowState): Message | undefined {
  if (state.step !== 'preview' && state.step !== 'batchText') return undefined;
  return { channel: state.message.channel, ...renderMessageText(state.message, EMPTY_PLACEHOLDER_VALUES) };
}

import { listTemplates } from '../../../database/templates';
import { CHANNELS, type Channel, type Message, type Template } from '../../../domain/messages/template';
import type { FlowRoutes } from '../../../navigation/routes';
import type { ServiceContext } from '../../../services/context';

/** What the user can choose from in the template step. */
export interface SendOptions {
  availableChannels: Channel[];
  templates: Template[];
}

interface InitialChoice {
  /** Null selects the one-off message. */
  templateId: string | null;
  oneOffMessage: Message;
}

export async function readSendOptions({ composers, database }: ServiceContext): Promise<SendOptions> {
  const availabilityByChannel = {
    sms: await composers.canSendSms(),
    email: await composers.canSendMail(),
    wechat: true,
  };
  return {
    availableChannels: CHANNELS.filter((channel) => availabilityByChannel[channel]),
    templates: await listTemplates(database),
  };
}

/** The text of a template whose channel is unavailable becomes the one-off message of the first available channel. */
export function getInitialChoice(
  { availableChannels, templates }: SendOptions,
  { templateId, initialText }: FlowRoutes['BulkSend'],
): InitialChoice {
  const template = templates.find(({ id }) => id === templateId);
  if (template && availableChannels.includes(template.channel)) {
    return { templateId: template.id, oneOffMessage: { channel: template.channel, subject: '', body: '' } };
  }
  const { subject = '', body = '' } = template ?? initialText ?? {};
  return { templateId: null, oneOffMessage: { channel: availableChannels[0] ?? 'wechat', subject, body } };
}

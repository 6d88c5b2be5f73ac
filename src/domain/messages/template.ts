export const CHANNELS = ['sms', 'email', 'wechat'] as const;
export type Channel = (typeof CHANNELS)[number];

export const MAX_TITLE_LENGTH = 60;
export const MAX_BODY_LENGTH = 5000;

export interface MessageText {
  /** Empty unless the channel is `email`. */
  subject: string;
  body: string;
}

export interface Message extends MessageText {
  channel: Channel;
}

export interface TemplateContent extends Message {
  title: string;
}

export interface Template extends TemplateContent {
  id: string;
  updatedAt: number;
}

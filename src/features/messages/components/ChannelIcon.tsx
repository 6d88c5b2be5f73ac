import type { ReactNode } from 'react';
import type { Channel } from '../../../domain/messages/template';
import { IconCircle, type IconName } from '../../../ui/Icon';
import type { Tone } from '../../../ui/theme/colors';

const ICON_BY_CHANNEL: Record<Channel, { name: IconName; tone: Tone }> = {
  sms: { name: 'chat-bubble', tone: 'primary' },
  email: { name: 'email', tone: 'indigo' },
  wechat: { name: 'wechat', tone: 'success' },
};

export function ChannelIcon({ channel }: { channel: Channel }): ReactNode {
  return <IconCircle {...ICON_BY_CHANNEL[channel]} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDeliveryText, type BulkSend, type Delivery } from '../../../../domain/messages/bulkSend';
import type { Channel } from '../../../../domain/messages/template';
import { formatDisplayName, formatPhone } from '../../../../i18n/formatValues';
import { useServices } from '../../../../store/services';
import { Banner } from '../../../../ui/Banner';
import { Card } from '../../../../ui/Card';
import { IconCircle } from '../../../../ui/Icon';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { SPACING } from '../../../../ui/theme/metrics';
import { useToasts } from '../../../../ui/toasts/ToastProvider';
import { useAction } from '../../../../ui/useAction';
import { MessageBubble } from '../MessageBubble';
import { RecipientAvatar } from './RecipientAvatar';

function RecipientsRow({ delivery: { recipients }, channel }: { delivery: Delivery; channel: Channel }): ReactNode {
  const { t } = useTranslation();
  const [recipient] = recipients;
  const name = formatDisplayName(recipient.displayName);
  if (recipients.length === 1) {
    const address = channel === 'sms' ? formatPhone(recipient.address) : recipient.address;
    return <Row leading={<RecipientAvatar recipient={recipient} />} title={name} subtitle={address} />;
  }
  return (
    <Row
      leading={<IconCircle name="groups" />}
      title={t('messages.sending.batchSize', { total: recipients.length })}
      subtitle={t('messages.recipients.nameAndOthers', { name, count: recipients.length - 1 })}
    />
  );
}

function WeChatInstructions(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showErrorToast } = useToasts();
  const openWeChat = useAction(async () => {
    if (!(await system.openUrl('weixin://'))) showErrorToast(t('messages.wechat.notInstalled'));
  });
  return (
    <Banner
      message={t(`messages.wechat.instructions.${system.operatingSystem}`)}
      action={{ label: t('messages.wechat.open'), onPress: openWeChat.run }}
    />
  );
}

export function DeliveryDetails({ send }: { send: BulkSend }): ReactNode {
  const { t } = useTranslation();
  const { channel, currentDelivery, nextDelivery } = send;
  return (
    <>
      <Card variant="plain">
        <RecipientsRow delivery={currentDelivery} channel={channel} />
        <View style={styles.bubble}>
          <MessageBubble text={getDeliveryText(send, currentDelivery)} />
        </View>
      </Card>
      {channel === 'wechat' && <WeChatInstructions />}
      {nextDelivery && (
        <Section title={t('messages.sending.upNext')}>
          <Card>
            <RecipientsRow delivery={nextDelivery} channel={channel} />
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bubble: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg } });

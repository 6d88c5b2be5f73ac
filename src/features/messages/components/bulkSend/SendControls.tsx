import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isDeliveryComplete, type BulkSend, type Delivery } from '../../../../domain/messages/bulkSend';
import { useServices } from '../../../../store/services';
import { Button } from '../../../../ui/Button';
import { Columns } from '../../../../ui/Columns';
import { useToasts } from '../../../../ui/toasts/ToastProvider';
import { useAction } from '../../../../ui/useAction';
import { moveToDelivery, sendDelivery } from '../../services/bulkSendActions';

export function SendControls({ send, onFinish }: { send: BulkSend; onFinish: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showErrorToast } = useToasts();
  const { channel, currentDelivery, nextDelivery } = send;
  // All buttons share one action, so that none runs while a composer is open.
  const { run: runCommand, isRunning } = useAction((command: () => Promise<void>) => command());

  async function openDelivery(delivery: Delivery): Promise<void> {
    if ((await sendDelivery(services, send, delivery)) === 'failed') showErrorToast(t('messages.sending.failed'));
  }
  const openCurrentDelivery = (): Promise<void> => openDelivery(currentDelivery);
  const moveBack = (): Promise<void> => moveToDelivery(services, currentDelivery.index - 1);
  const moveForward = (): Promise<void> => (nextDelivery ? moveToDelivery(services, nextDelivery.index) : onFinish());

  /** The share sheet cannot preselect a WeChat chat, so there the user reads the next name before it opens. */
  function continueSend(): Promise<void> {
    const shouldOpenComposer = nextDelivery && !isDeliveryComplete(nextDelivery) && channel !== 'wechat';
    return shouldOpenComposer ? openDelivery(nextDelivery) : moveForward();
  }

  const [primary, secondary] = isDeliveryComplete(currentDelivery)
    ? [
        { label: t(nextDelivery ? 'messages.sending.next' : 'messages.sending.finish'), command: continueSend },
        { label: t('messages.sending.openAgain'), command: openCurrentDelivery },
      ]
    : [
        { label: t(`messages.sending.open.${channel}`), command: openCurrentDelivery },
        { label: t('messages.sending.skip'), command: moveForward },
      ];
  return (
    <>
      <Button label={primary.label} isBusy={isRunning} onPress={() => runCommand(primary.command)} />
      <Columns>
        <Button
          variant="secondary"
          label={t('messages.sending.back')}
          isDisabled={currentDelivery.index === 0}
          onPress={() => runCommand(moveBack)}
        />
        <Button variant="secondary" label={secondary.label} onPress={() => runCommand(secondary.command)} />
      </Columns>
    </>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../navigation/navigation';
import { useHiddenTabBar } from '../../../../store/screenState';
import { useServices } from '../../../../store/services';
import { Banner } from '../../../../ui/Banner';
import { Button } from '../../../../ui/Button';
import { StackHeader } from '../../../../ui/headers/StackHeader';
import { Screen } from '../../../../ui/Screen';
import { ConfirmButtons } from '../../../../ui/sheets/ConfirmButtons';
import { useAction } from '../../../../ui/useAction';
import { useTransferStopConfirmation } from '../../hooks/useTransferStopConfirmation';
import type { ReceiveFlow, ReceiveState } from '../../services/receiveFlow';
import { formatPackageName } from '../../services/transferText';
import { CodePanel } from '../CodePanel';
import { ProgressView } from '../ProgressView';
import { CompletedView, FailedView, WaitingView } from '../stageViews';

interface ReceivingPaneProps {
  flow: ReceiveFlow;
  state: Exclude<ReceiveState, { stage: 'waiting' | 'offered' }>;
}

function ReceivingBody({ state }: Pick<ReceivingPaneProps, 'state'>): ReactNode {
  const { t } = useTranslation();
  const { offer, code } = state.transfer;
  const peerName = offer.deviceName;
  switch (state.stage) {
    case 'accepted':
      return (
        <WaitingView title={t('transfer.waitingFor', { peerName })} message={t('transfer.receiving.waitingMessage')}>
          <CodePanel code={code} caption={t('transfer.code.caption')} />
        </WaitingView>
      );
    case 'transferring':
      return <ProgressView direction="receiving" offer={offer} peerName={peerName} progress={state.progress} />;
    case 'completed':
      return (
        <CompletedView
          offer={offer}
          message={t('transfer.receiving.completed', { packageName: formatPackageName(offer), peerName })}
        />
      );
    case 'failed':
      return (
        <FailedView failure={state.failure} peerName={peerName}>
          <Banner tone="success" message={t('transfer.receiving.nothingSaved')} />
        </FailedView>
      );
  }
}

function ReceivingFooter({ flow, state }: ReceivingPaneProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openPackage(): void {
    flow.dismissResult();
    navigation.navigate('ReceivedPackage', { packageId: state.transfer.offer.packageId });
  }

  switch (state.stage) {
    case 'completed':
      return (
        <ConfirmButtons
          label={t('transfer.receiving.viewContacts')}
          onPress={openPackage}
          cancelLabel={t('common.done')}
          onCancel={flow.dismissResult}
        />
      );
    case 'failed':
      return <Button label={t('transfer.receiving.receiveAgain')} onPress={flow.dismissResult} />;
    default:
      return <Button variant="dangerOutline" label={t('transfer.cancel')} onPress={flow.cancel} />;
  }
}

/** Covers the Transfer tab from acceptance to the result. It is not a route, because leaving the tab ends advertising. */
export function ReceivingPane({ flow, state }: ReceivingPaneProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const hasEnded = state.stage === 'completed' || state.stage === 'failed';
  const confirmStop = useTransferStopConfirmation(!hasEnded);
  const title = t(hasEnded ? 'common.tabs.Transfer' : 'transfer.receiving.title');
  const { run: closePane } = useAction(async () => {
    if (hasEnded) flow.dismissResult();
    else if (await confirmStop()) flow.cancel();
  });

  useFocusEffect(useCallback(() => system.onBackButton(closePane), [system, closePane]));
  useHiddenTabBar();

  return (
    <Screen
      header={<StackHeader title={title} leading="close" onLeadingPress={closePane} />}
      footer={<ReceivingFooter flow={flow} state={state} />}
    >
      <ReceivingBody state={state} />
    </Screen>
  );
}

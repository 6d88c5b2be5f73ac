import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDeviceName } from '../../../components/pickers/useDeviceName';
import type { ScreenProps } from '../../../navigation/navigation';
import { useServices } from '../../../store/services';
import { StackHeader } from '../../../ui/headers/StackHeader';
import { Screen } from '../../../ui/Screen';
import { SendingBody } from '../components/send/SendingBody';
import { SendingFooter } from '../components/send/SendingFooter';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useTransferStopConfirmation } from '../hooks/useTransferStopConfirmation';
import { createSendFlow } from '../services/sendFlow';

export function SendingScreen({ navigation, route }: ScreenProps<'Sending'>): ReactNode {
  const { request, peer } = route.params;
  const { t } = useTranslation();
  const services = useServices();
  const { deviceName } = useDeviceName();
  const [flow] = useState(() => createSendFlow(services, request, peer, deviceName));
  const state = useStore(flow.store);
  const hasEnded = state.stage === 'completed' || state.stage === 'failed';
  const confirmStop = useTransferStopConfirmation(!hasEnded);
  const title = t(hasEnded ? 'common.tabs.Transfer' : 'transfer.sending.title');

  useEffect(() => {
    void flow.advance();
    return () => flow.cancel();
  }, [flow]);
  useKeepAwake(!hasEnded);
  usePreventRemove(state.stage === 'transferring', async ({ data }) => {
    if (!(await confirmStop())) return;
    flow.cancel();
    navigation.dispatch(data.action);
  });

  /** After a completed transfer, it also closes the Send panel that another screen opened. */
  function closeScreen(): void {
    const isAboveSendContacts = navigation.getState().routes.at(-2)?.name === 'SendContacts';
    navigation.pop(state.stage === 'completed' && isAboveSendContacts ? 2 : 1);
  }

  return (
    <Screen
      header={<StackHeader title={title} leading="close" onLeadingPress={closeScreen} />}
      footer={<SendingFooter flow={flow} state={state} onClose={closeScreen} />}
    >
      <SendingBody state={state} request={request} />
    </Screen>
  );
}

import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDeviceName } from '../../../components/pickers/useDeviceName';
import { useServices } from '../../../store/services';
import { playHaptic } from '../../../ui/haptics';
import { useSheets } from '../../../ui/sheets/useSheets';
import { OfferSheet } from '../components/receive/OfferSheet';
import { getTransferLink } from '../services/sharedTransferLink';
import { createReceiveFlow, type OfferAnswer, type ReceiveFlow, type ReceiveState } from '../services/receiveFlow';
import { useBluetoothTask, type BluetoothTask } from './useBluetoothTask';
import { useKeepAwake } from './useKeepAwake';

interface Receiver {
  advertising: BluetoothTask;
  flow: ReceiveFlow;
  state: ReceiveState;
}

/** Makes this phone visible while the screen is focused and `isEnabled` is true, and shows each offer in a sheet. */
export function useReceiver(isEnabled: boolean): Receiver {
  const services = useServices();
  const { openSheet } = useSheets();
  const { deviceName } = useDeviceName();
  const [flow] = useState(() => createReceiveFlow(services));
  const state = useStore(flow.store);

  const startAdvertising = useCallback(
    (onError: (error: unknown) => void) => {
      const link = getTransferLink(services);
      return link.advertise({ advertisementId: link.advertisementId, deviceName, onOffer: flow.handleOffer, onError });
    },
    [services, deviceName, flow],
  );
  const advertising = useBluetoothTask(services.blePeripheral, isEnabled, startAdvertising);
  useKeepAwake(advertising.status.stage === 'running' && state.stage !== 'completed');

  const offeredTransfer = state.stage === 'offered' ? state.transfer : null;
  useEffect(() => {
    if (!offeredTransfer) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    playHaptic('longPress');
    void openSheet<OfferAnswer>((close) => <OfferSheet transfer={offeredTransfer} onAnswer={close} />, { signal }).then(
      (answer = 'rejected') => {
        if (!signal.aborted) flow.answerOffer(answer);
      },
    );
    return () => controller.abort();
  }, [offeredTransfer, openSheet, flow]);

  return { advertising, flow, state };
}

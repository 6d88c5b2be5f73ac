import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/navigation';
import type { TransferMode } from '../../../navigation/routes/transferRoutes';
import { TabHeader } from '../../../ui/headers/TabHeader';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { ReceivePanel } from '../components/receive/ReceivePanel';
import { ReceivingPane } from '../components/receive/ReceivingPane';
import { SendTab } from '../components/send/SendTab';
import { useReceiver } from '../hooks/useReceiver';

const MODES: readonly TransferMode[] = ['send', 'receive'];

export function TransferScreen({ navigation, route }: ScreenProps<'Transfer'>): ReactNode {
  const { t } = useTranslation();
  const mode = route.params?.mode ?? 'send';
  const setMode = (newMode: TransferMode): void => navigation.setParams({ mode: newMode });
  const { advertising, flow, state } = useReceiver(mode === 'receive');

  if (state.stage !== 'waiting' && state.stage !== 'offered') return <ReceivingPane flow={flow} state={state} />;

  const receivedButton = (
    <IconButton
      variant="round"
      color="text"
      icon="move-to-inbox"
      label={t('received.title')}
      onPress={() => navigation.navigate('Received')}
    />
  );
  const header = (
    <TabHeader title={t('common.tabs.Transfer')} subtitle={t('transfer.subtitle')} actions={receivedButton}>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`transfer.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
    </TabHeader>
  );
  return (
    <Screen header={header}>
      {mode === 'send' ? <SendTab onReceive={() => setMode('receive')} /> : <ReceivePanel advertising={advertising} />}
    </Screen>
  );
}

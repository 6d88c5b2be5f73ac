import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../../navigation/navigation';
import { useBulkSend } from '../../../../store/messages';
import { useServices } from '../../../../store/services';
import { playHaptic } from '../../../../ui/haptics';
import { QueryView } from '../../../../ui/QueryView';
import { Screen, ScrollBody } from '../../../../ui/Screen';
import { useSheets } from '../../../../ui/sheets/useSheets';
import { useAction } from '../../../../ui/useAction';
import { finishBulkSend } from '../../services/bulkSendActions';
import { listExitActions } from '../../services/exitActions';
import type { FlowEvent } from '../../services/flowState';
import { DeliveryDetails } from './DeliveryDetails';
import { FlowHeader } from './FlowHeader';
import { SendControls } from './SendControls';
import { SendProgressCard } from './SendProgressCard';

/** Shows the stored send. All progress is in the database, so leaving this step loses nothing. */
export function SendingStep({ dispatch }: { dispatch: Dispatch<FlowEvent> }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const { showActions } = useSheets();
  const sendQuery = useBulkSend();

  async function finishSend(): Promise<void> {
    dispatch({ type: 'sendFinished', summary: await finishBulkSend(services) });
    playHaptic('success');
  }
  const showLeaveMenu = useAction(() =>
    showActions({
      title: t('messages.unfinished.title'),
      actions: listExitActions({ onPause: navigation.goBack, onStop: finishSend }),
    }),
  );

  return (
    <Screen
      header={<FlowHeader step="sending" onClose={showLeaveMenu.run} />}
      footer={sendQuery.isSuccess && sendQuery.data && <SendControls send={sendQuery.data} onFinish={finishSend} />}
    >
      <QueryView query={sendQuery}>
        {(send) =>
          send && (
            <ScrollBody>
              <SendProgressCard send={send} />
              <DeliveryDetails send={send} />
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}

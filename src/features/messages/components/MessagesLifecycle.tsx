import { useEffect, type ReactNode } from 'react';
import { findBulkSend } from '../../../database/bulkSends';
import { useServices } from '../../../store/services';
import { useAction } from '../../../ui/useAction';
import { useUnfinishedSendMenu } from '../hooks/useUnfinishedSendMenu';

/** Offers to resume a send that was in progress when the app was closed. */
export function MessagesLifecycle(): ReactNode {
  const { database } = useServices();
  const showUnfinishedSendMenu = useUnfinishedSendMenu();
  const { run: offerUnfinishedSend } = useAction(async () => {
    const send = await findBulkSend(database);
    if (send) await showUnfinishedSendMenu(send);
  });
  useEffect(() => offerUnfinishedSend(), [offerUnfinishedSend]);
  return null;
}

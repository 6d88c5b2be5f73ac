import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { canReadContacts } from '../../../platform/deviceContacts';
import { setSyncError, useContactAccess } from '../../../store/deviceContacts';
import { useServices } from '../../../store/services';
import { syncLocalBook } from '../services/syncLocalBook';

/** Syncs the local book after each check of the permission: at launch, on foreground and after a request. */
export function DeviceSyncLifecycle(): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: access, dataUpdatedAt: checkedAt, refetch: checkAccess } = useContactAccess();

  useEffect(() => services.system.onForeground(() => void checkAccess()), [services, checkAccess]);

  useEffect(() => {
    setSyncError(queryClient, null);
    if (!access || !canReadContacts(access)) return undefined;
    // A newer sync aborts this one's photo import, and continues it after the text.
    const controller = new AbortController();
    syncLocalBook(services, controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) setSyncError(queryClient, error);
    });
    return () => controller.abort();
  }, [services, queryClient, access, checkedAt]);

  return null;
}

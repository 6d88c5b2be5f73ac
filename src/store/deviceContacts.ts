import { skipToken, useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getJournalState } from '../database/deviceWriteJournal';
import type { ContactAccess } from '../platform/deviceContacts';
import { countPendingChanges } from '../services/countPendingChanges';
import { useDatabaseQuery } from './queries';
import { useServices } from './services';

const ACCESS_KEY = ['contactAccess'];
const SYNC_ERROR_KEY = ['deviceSyncError'];

interface PendingChanges {
  changeCount: number;
  /** True when the last write to the device was stopped, was interrupted or had failures. */
  isWriteUnfinished: boolean;
}

/** The result is refreshed on every foreground. Each refresh that finds access starts a sync. */
export function useContactAccess(): UseQueryResult<ContactAccess> {
  const { deviceContacts } = useServices();
  return useQuery({ queryKey: ACCESS_KEY, queryFn: () => deviceContacts.getAccess() });
}

/** Returns a function that shows the system's permission dialog, or its settings once that has been answered. */
export function useRequestContactAccess(): () => Promise<void> {
  const { deviceContacts, system } = useServices();
  const queryClient = useQueryClient();
  return async function requestContactAccess() {
    if ((await deviceContacts.getAccess()) === 'undetermined') await deviceContacts.requestAccess();
    else await system.openAppSettings();
    await queryClient.invalidateQueries({ queryKey: ACCESS_KEY });
  };
}

/** Returns the error of the latest sync, or null while it runs and after it has succeeded. */
export function useSyncError(): unknown {
  return useQuery({ queryKey: SYNC_ERROR_KEY, queryFn: skipToken, structuralSharing: false }).data ?? null;
}

export function setSyncError(queryClient: QueryClient, error: unknown): void {
  queryClient.setQueryData(SYNC_ERROR_KEY, () => error);
}

export function usePendingChanges(isEnabled: boolean): UseQueryResult<PendingChanges> {
  return useDatabaseQuery(
    ['pendingDeviceChanges'],
    async (context, options) => ({
      changeCount: await countPendingChanges(context, options),
      isWriteUnfinished: (await getJournalState(context.database)) !== 'empty',
    }),
    { enabled: isEnabled },
  );
}

import { useTranslation } from 'react-i18next';
import type { Snapshot } from '../domain/snapshot';
import { restoreSnapshot } from '../services/restoreSnapshot';
import { useServices } from '../store/services';
import { useSheets } from '../ui/sheets/useSheets';

/** Returns a function that runs `restoreSnapshot` behind a progress sheet titled with `bookName`. */
export function useRestoreSnapshot(bookName: string): (snapshot: Snapshot) => Promise<Snapshot | null> {
  const { t } = useTranslation();
  const services = useServices();
  const { runWithProgress } = useSheets();
  return function restoreWithProgress(snapshot) {
    return runWithProgress(t('backups.restore.progress', { name: bookName }), (options) =>
      restoreSnapshot(services, snapshot, options),
    );
  };
}

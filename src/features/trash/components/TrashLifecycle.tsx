import { useEffect } from 'react';
import { useServices } from '../../../store/services';
import { useSettings } from '../../../store/settings';
import { purgeExpiredTrash } from '../services/trashActions';

/** Purges expired items on launch, on foreground, and when the retention period changes. */
export function TrashLifecycle(): null {
  const services = useServices();
  const { trashRetentionDays } = useSettings();

  useEffect(() => {
    function purgeExpiredItems(): void {
      // A failed purge only keeps the items until the next attempt.
      purgeExpiredTrash(services, trashRetentionDays).catch(() => undefined);
    }
    purgeExpiredItems();
    return services.system.onForeground(purgeExpiredItems);
  }, [services, trashRetentionDays]);

  return null;
}

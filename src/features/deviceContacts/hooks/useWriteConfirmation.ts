import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteConfirmation } from '../../../components/deletion/useDeleteConfirmation';
import type { DeviceOnlyPolicy } from '../../../domain/deviceSync/planDeviceWrite';
import type { Snapshot } from '../../../domain/snapshot';
import { useServices } from '../../../store/services';
import { useSheets } from '../../../ui/sheets/useSheets';
import type { DeviceWriteRequest } from '../services/applyDeviceWrite';
import { snapshotDeviceContacts, type DeviceWritePreview } from '../services/previewDeviceWrite';

/** Returns a function that takes the snapshot and asks twice. It resolves null when the user declines. */
export function useWriteConfirmation(
  preview: DeviceWritePreview,
): (policy: DeviceOnlyPolicy) => Promise<DeviceWriteRequest | null> {
  const { t } = useTranslation();
  const services = useServices();
  const { askConfirmation, runWithProgress } = useSheets();
  const confirmDeletion = useDeleteConfirmation();
  // Declining and trying again reuses the snapshot of the same preview.
  const snapshotsRef = useRef(new WeakMap<DeviceWritePreview, Snapshot>());
  const { book, planByPolicy } = preview;

  function confirmConsequences(removalCount: number): Promise<boolean> {
    const accountsNotice = t('deviceContacts.preview.accountsNotice');
    if (removalCount > 0) {
      return confirmDeletion({
        title: t('deviceContacts.confirm.removalTitle', { count: removalCount }),
        message: `${accountsNotice} ${t(`deviceContacts.preview.snapshotLimits.${services.system.operatingSystem}`)}`,
        contactCount: removalCount,
      });
    }
    return askConfirmation({
      icon: 'cloud-sync',
      tone: 'warning',
      title: t('deviceContacts.confirm.finalTitle'),
      message: accountsNotice,
      confirmLabel: t('deviceContacts.confirm.writeNow'),
    });
  }

  return async function confirmWrite(policy) {
    const snapshot =
      snapshotsRef.current.get(preview) ??
      (await runWithProgress(t('backups.create.progress'), (options) =>
        snapshotDeviceContacts(services, preview, options),
      ));
    snapshotsRef.current.set(preview, snapshot);

    const { additions, updates, removals } = planByPolicy[policy];
    const isPlanConfirmed = await askConfirmation({
      icon: 'smartphone',
      title: book.isLocal
        ? t('deviceContacts.confirm.changesTitle')
        : t('deviceContacts.confirm.setAsLocalTitle', { name: book.name }),
      message: t('deviceContacts.confirm.summary', {
        addCount: additions.length,
        updateCount: updates.length,
        removeCount: removals.length,
      }),
      confirmLabel: t('common.continue'),
    });
    return isPlanConfirmed && (await confirmConsequences(removals.length)) ? { preview, policy, snapshot } : null;
  };
}

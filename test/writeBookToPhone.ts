import type { DeviceOnlyPolicy } from '../src/domain/deviceSync/planDeviceWrite';
import type { JobOptions } from '../src/domain/jobs';
import { applyDeviceWrite } from '../src/features/deviceContacts/services/applyDeviceWrite';
import { previewDeviceWrite, snapshotDeviceContacts } from '../src/features/deviceContacts/services/previewDeviceWrite';
import type { ServiceContext } from '../src/services/context';

/** Runs a whole write as the screen does: preview, snapshot, apply. */
export async function writeBookToPhone(
  context: ServiceContext,
  bookId: string,
  policy: DeviceOnlyPolicy = 'replace',
  options?: JobOptions,
) {
  const preview = await previewDeviceWrite(context, bookId);
  const snapshot = await snapshotDeviceContacts(context, preview);
  return { snapshot, report: await applyDeviceWrite(context, { preview, policy, snapshot }, options) };
}

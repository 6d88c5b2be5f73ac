import type { ContactData } from '../../../domain/contact';
import type { DeviceOnlyPolicy } from '../../../domain/deviceSync/planDeviceWrite';
import type { DeviceWritePreview } from './previewDeviceWrite';

/** In the order of the list, which starts with what the user could lose. */
export const PREVIEW_CATEGORIES = ['deviceOnly', 'update', 'add'] as const;
export type PreviewCategory = (typeof PREVIEW_CATEGORIES)[number];

export interface PreviewItem {
  action: PreviewCategory | 'remove' | 'keep';
  contact: ContactData;
  /** For an update, what `contact` becomes. */
  target?: ContactData;
}

const ACTION_BY_POLICY = { replace: 'remove', keep: 'keep' } as const;

/** Until `policy` is chosen, the updates are those of `replace`, which show the values that only the device has. */
export function groupPreviewItems(
  { planByPolicy }: DeviceWritePreview,
  policy: DeviceOnlyPolicy | null,
): Record<PreviewCategory, PreviewItem[]> {
  const { additions, updates } = planByPolicy[policy ?? 'replace'];
  const action = policy ? ACTION_BY_POLICY[policy] : 'deviceOnly';
  return {
    deviceOnly: planByPolicy.replace.removals.map((step) => ({ action, contact: step.deviceContact })),
    update: updates.map(({ deviceContact, target }) => ({ action: 'update', contact: deviceContact, target })),
    add: additions.map((step) => ({ action: 'add', contact: step.values })),
  };
}

/** Returns whether the device has contacts or values that the book lacks. Otherwise both policies give one plan. */
export function needsPolicy({ planByPolicy }: DeviceWritePreview): boolean {
  return planByPolicy.keep.keptRecords.length > 0;
}

import { millisecondsInDay } from 'date-fns/constants';
import type { ContactSummary } from './contact';

export type TrashItemKind = 'contact' | 'group';

/** A deleted contact or group. */
export interface TrashItem extends Omit<ContactSummary, 'isFavorite'> {
  kind: TrashItemKind;
  bookName: string;
  isBookDeleted: boolean;
  deletedAt: number;
}

export interface TrashSummary {
  itemCount: number;
  contactCount: number;
  /** Zero when there are no items. */
  latestDeletedAt: number;
}

/** Returns the latest `deletedAt` whose retention period has ended at `currentTime`. */
export function getPurgeCutoff(currentTime: number, retentionDays: number): number {
  return currentTime - retentionDays * millisecondsInDay;
}

/** Returns the days until an item is purged, rounded up: from 1 to `retentionDays`. */
export function getRemainingDayCount(deletedAt: number, currentTime: number, retentionDays: number): number {
  const dayCount = Math.ceil((deletedAt - getPurgeCutoff(currentTime, retentionDays)) / millisecondsInDay);
  return Math.max(1, Math.min(dayCount, retentionDays));
}

import { writeSettings } from '../database/settings';
import type { Settings } from '../domain/settings';
import type { ServiceContext } from './context';

export function updateSettings({ database }: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction((transaction) => writeSettings(transaction, changes));
}

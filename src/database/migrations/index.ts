import { ARCHIVE_SCHEMA } from './version1/archiveSchema';
import { CONTACT_SCHEMA } from './version1/contactSchema';
import { DEVICE_SYNC_SCHEMA } from './version1/deviceSyncSchema';
import { DUPLICATE_SCHEMA } from './version1/duplicateSchema';
import { MESSAGE_SCHEMA } from './version1/messageSchema';
import { SETTINGS_SCHEMA } from './version1/settingsSchema';

const VERSION_1 = [
  CONTACT_SCHEMA,
  ARCHIVE_SCHEMA,
  DEVICE_SYNC_SCHEMA,
  DUPLICATE_SCHEMA,
  MESSAGE_SCHEMA,
  SETTINGS_SCHEMA,
].join('\n');

/** The script at index N upgrades `user_version` N to N + 1. Append to this list; never edit a released script. */
export const MIGRATIONS: readonly string[] = [VERSION_1];

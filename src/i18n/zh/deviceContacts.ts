import type { deviceContacts as english } from '../en/deviceContacts';
import type { Translation } from '../translation';

export const deviceContacts: Translation<typeof english> = {};

import type { backups as english } from '../en/backups';
import type { Translation } from '../translation';

export const backups: Translation<typeof english> = {};

import type { fileExport as english } from '../en/fileExport';
import type { Translation } from '../translation';

export const fileExport: Translation<typeof english> = {};

import type { print as english } from '../en/print';
import type { Translation } from '../translation';

export const print: Translation<typeof english> = {};

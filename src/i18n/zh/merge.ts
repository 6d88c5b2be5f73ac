import type { merge as english } from '../en/merge';
import type { Translation } from '../translation';

export const merge: Translation<typeof english> = {};

import type { groups as english } from '../en/groups';
import type { Translation } from '../translation';

export const groups: Translation<typeof english> = {};

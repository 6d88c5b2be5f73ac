import type { selection as english } from '../en/selection';
import type { Translation } from '../translation';

export const selection: Translation<typeof english> = {};

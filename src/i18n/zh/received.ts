import type { received as english } from '../en/received';
import type { Translation } from '../translation';

export const received: Translation<typeof english> = {};

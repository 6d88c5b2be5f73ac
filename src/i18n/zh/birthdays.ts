import type { birthdays as english } from '../en/birthdays';
import type { Translation } from '../translation';

export const birthdays: Translation<typeof english> = {};

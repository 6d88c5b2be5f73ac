import type { trash as english } from '../en/trash';
import type { Translation } from '../translation';

export const trash: Translation<typeof english> = {};

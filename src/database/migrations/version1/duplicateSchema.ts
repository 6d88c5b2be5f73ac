export const DUPLICATE_SCHEMA = ``;

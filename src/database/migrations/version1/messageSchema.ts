export const MESSAGE_SCHEMA = ``;

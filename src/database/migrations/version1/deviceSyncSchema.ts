export const DEVICE_SYNC_SCHEMA = ``;

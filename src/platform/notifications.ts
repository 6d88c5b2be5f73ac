export type NotificationAdapter = object;

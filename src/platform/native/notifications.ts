import type { NotificationAdapter } from '../notifications';
import type { OperatingSystem } from '../system';

export function createNativeNotifications(operatingSystem: OperatingSystem): NotificationAdapter {
  throw new Error('createNativeNotifications is not implemented');
}

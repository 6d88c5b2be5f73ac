import type { NotificationAdapter } from '../../src/platform/notifications';
import type { FakeEnvironment } from './environment';

export type FakeNotifications = NotificationAdapter;

export function createFakeNotifications(environment: FakeEnvironment): FakeNotifications {
  return {} as FakeNotifications;
}

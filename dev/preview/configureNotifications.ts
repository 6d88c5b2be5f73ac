import { get, set } from 'idb-keyval';
import type { NotificationPermission } from '../../src/platform/notifications';
import { hasParameterValue, type PreviewDevice } from './previewDevice';

const PERMISSION_KEY = 'notificationPermission';

/** Applies `?deny=notifications` and `?launch=notification`, and keeps the answer to the prompt across a reload. */
export async function configureNotifications({ adapters, parameters, storage }: PreviewDevice): Promise<void> {
  const { notifications } = adapters;
  const storedPermission = (await get<NotificationPermission>(PERMISSION_KEY, storage)) ?? 'requestable';
  notifications.permission = hasParameterValue(parameters, 'deny', 'notifications') ? 'denied' : storedPermission;

  const { requestPermission } = notifications;
  notifications.requestPermission = async () => {
    const permission = await requestPermission();
    await set(PERMISSION_KEY, permission, storage);
    return permission;
  };

  if (hasParameterValue(parameters, 'launch', 'notification')) notifications.openNotification();
}

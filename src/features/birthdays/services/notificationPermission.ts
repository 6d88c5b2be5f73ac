import type { NotificationPermission } from '../../../platform/notifications';
import type { ServiceContext } from '../../../services/context';

const PERMISSION_REFUSED_FLAG = 'notificationPermissionRefused';

/** A refusal counts as `denied` even where the system would prompt again, so the user is asked once. */
export async function getNotificationPermission({
  notifications,
  flags,
}: ServiceContext): Promise<NotificationPermission> {
  const permission = await notifications.getPermission();
  if (permission !== 'requestable') return permission;
  return (await flags.getFlag(PERMISSION_REFUSED_FLAG)) === null ? 'requestable' : 'denied';
}

/** Shows the system prompt unless the user has answered it. Resolves with whether notifications are allowed. */
export async function ensureNotificationPermission(context: ServiceContext): Promise<boolean> {
  const permission = await getNotificationPermission(context);
  if (permission !== 'requestable') return permission === 'granted';
  const isGranted = (await context.notifications.requestPermission()) === 'granted';
  if (!isGranted) await context.flags.setFlag(PERMISSION_REFUSED_FLAG, 'true');
  return isGranted;
}

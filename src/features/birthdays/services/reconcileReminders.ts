import { isSameDay } from 'date-fns/isSameDay';
import { i18n } from '../../../i18n';
import type { NotificationContent, NotificationRequest } from '../../../platform/notifications';
import type { ServiceContext } from '../../../services/context';
import { ensureNotificationPermission } from './notificationPermission';
import { planNotifications } from './planNotifications';

/** `id` encodes the trigger, so equal keys mean equal requests. */
function getRequestKey({ id, title, body }: NotificationContent): string {
  return `${id}\0${title}\0${body}`;
}

function wasDueEarlierToday({ trigger }: NotificationRequest, currentTime: number): boolean {
  const year = trigger.year ?? new Date(currentTime).getFullYear();
  const dueDate = new Date(year, trigger.month - 1, trigger.day, trigger.hour, trigger.minute);
  return isSameDay(dueDate, currentTime) && dueDate.getTime() <= currentTime;
}

/**
 * Makes the pending notifications equal to `planNotifications`, and asks for permission once there is any to schedule.
 * `shouldResetAlarms` also schedules the unchanged ones again. Calls must not overlap.
 */
export async function reconcileReminders(context: ServiceContext, { shouldResetAlarms = false } = {}): Promise<void> {
  const { notifications, system } = context;
  const requests = await planNotifications(context);
  const pendingNotifications = await notifications.listScheduledNotifications();

  const expectedKeys = new Set(requests.map(getRequestKey));
  for (const notification of pendingNotifications) {
    if (!expectedKeys.has(getRequestKey(notification))) await notifications.cancelNotification(notification.id);
  }
  if (requests.length === 0) return;

  await notifications.configureChannel(i18n.t('birthdays.notification.channelName'));
  if (!(await ensureNotificationPermission(context))) return;

  const pendingKeys = new Set(pendingNotifications.map(getRequestKey));
  for (const request of requests) {
    // Android may deliver an alarm late. Resetting one that is overdue would move it to next year.
    const shouldReset = shouldResetAlarms && !wasDueEarlierToday(request, system.getCurrentTime());
    if (shouldReset || !pendingKeys.has(getRequestKey(request))) await notifications.scheduleNotification(request);
  }
}

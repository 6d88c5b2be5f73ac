import * as Notifications from 'expo-notifications';
import type { CalendarTrigger } from '../../domain/reminders/computeReminderSchedule';
import type { NotificationAdapter, NotificationPermission } from '../notifications';
import type { OperatingSystem } from '../system';

const CHANNEL_ID = 'birthdays';

/**
 * From Android 13, `status` is `denied` before the first prompt, and `granted` can be true while notifications are
 * switched off.
 */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function toTriggerInput(
  { year, month, day, hour, minute }: CalendarTrigger,
  operatingSystem: OperatingSystem,
): Notifications.SchedulableNotificationTriggerInput {
  const { YEARLY, CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  // YEARLY counts months from 0, and CALENDAR from 1.
  if (year === null) return { type: YEARLY, month: month - 1, day, hour, minute, channelId: CHANNEL_ID };
  // iOS converts DATE to an interval, which ignores time zone changes. Android rejects CALENDAR.
  if (operatingSystem === 'ios') return { type: CALENDAR, year, month, day, hour, minute };
  return { type: DATE, date: new Date(year, month - 1, day, hour, minute), channelId: CHANNEL_ID };
}

export function createNativeNotifications(operatingSystem: OperatingSystem): NotificationAdapter {
  // Without a handler, a notification that is due while the app is in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannel(name) {
      if (operatingSystem !== 'android') return;
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),
    async listScheduledNotifications() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    async scheduleNotification({ id, title, body, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: toTriggerInput(trigger, operatingSystem),
      });
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    onNotificationOpened(listener) {
      function handleResponse(): void {
        // The module would otherwise report the same response to the next subscriber.
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      if (Notifications.getLastNotificationResponse()) handleResponse();
      return () => subscription.remove();
    },
  };
}

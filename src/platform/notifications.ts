import type { Unsubscribe } from '../domain/emitter';
import type { CalendarTrigger } from '../domain/reminders/computeReminderSchedule';

/** `requestable` means that the system would show its prompt. Android still does after one refusal. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

export interface NotificationRequest extends NotificationContent {
  /** Never a yearly 29 February, which neither system handles in a common year. */
  trigger: CalendarTrigger;
}

/** Local notifications. iOS keeps 64 pending requests and drops the rest silently; Android allows 500. */
export interface NotificationAdapter {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `scheduleNotification`. */
  configureChannel(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** On Android a listed request has no alarm after a force stop, and a stale one after a time zone change. */
  listScheduledNotifications(): Promise<NotificationContent[]>;
  /** Replaces the pending request that has the same `id`. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Reports each tap on a notification, including the tap that launched the app. */
  onNotificationOpened(listener: () => void): Unsubscribe;
}

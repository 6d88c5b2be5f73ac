import { addYears } from 'date-fns/addYears';
import { createEmitter } from '../../src/domain/emitter';
import type {
  NotificationAdapter,
  NotificationPermission,
  NotificationRequest,
} from '../../src/platform/notifications';
import type { FakeEnvironment } from './environment';

const MAX_REQUEST_COUNT = { ios: 64, android: 500 };

export interface FakeNotifications extends NotificationAdapter {
  permission: NotificationPermission;
  listRequests(): NotificationRequest[];
  /** Returns when the system would next deliver each request. */
  listNextTriggerDates(): Date[];
  /** Taps a notification. Before the app has subscribed, it is the tap that launches the app. */
  openNotification(): void;
}

export function createFakeNotifications({ dialogs, system }: FakeEnvironment): FakeNotifications {
  const isAndroid = system.operatingSystem === 'android';
  const requestById = new Map<string, NotificationRequest>();
  const openEvents = createEmitter();
  let hasUnreportedTap = false;
  let hasChannel = false;
  let remainingPromptCount = isAndroid ? 2 : 1;

  function assertChannelExists(): void {
    if (isAndroid && !hasChannel) throw new Error('configureChannel has not been called');
  }

  function getNextTriggerDate({ trigger: { year, month, day, hour, minute } }: NotificationRequest): Date {
    const currentDate = new Date(system.getCurrentTime());
    const date = new Date(year ?? currentDate.getFullYear(), month - 1, day, hour, minute);
    return year === null && date < currentDate ? addYears(date, 1) : date;
  }

  const notifications: FakeNotifications = {
    permission: 'requestable',
    async configureChannel() {
      hasChannel = true;
    },
    getPermission: async () => notifications.permission,
    async requestPermission() {
      assertChannelExists();
      if (notifications.permission !== 'requestable') return notifications.permission;
      const choice = await dialogs.showDialog({
        title: 'Allow notifications?',
        details: {},
        choices: ['Allow', 'Don’t allow'],
      });
      remainingPromptCount -= 1;
      if (choice === 'Allow') notifications.permission = 'granted';
      else if (remainingPromptCount === 0) notifications.permission = 'denied';
      return notifications.permission;
    },
    listRequests: () => [...requestById.values()],
    listNextTriggerDates: () => notifications.listRequests().map(getNextTriggerDate),
    listScheduledNotifications: async () =>
      notifications.listRequests().map(({ id, title, body }) => ({ id, title, body })),
    async scheduleNotification(request) {
      assertChannelExists();
      const { year, month, day } = request.trigger;
      if (year === null && month === 2 && day === 29) throw new Error(`Request ${request.id} repeats on 29 February`);
      const maxRequestCount = MAX_REQUEST_COUNT[system.operatingSystem];
      if (requestById.has(request.id) || requestById.size < maxRequestCount) requestById.set(request.id, request);
      else if (isAndroid) throw new Error(`Request ${request.id} exceeds the limit of ${maxRequestCount} alarms`);
    },
    cancelNotification: async (id) => void requestById.delete(id),
    openNotification() {
      hasUnreportedTap = true;
      openEvents.emit();
    },
    onNotificationOpened(listener) {
      function reportTap(): void {
        hasUnreportedTap = false;
        listener();
      }
      if (hasUnreportedTap) reportTap();
      return openEvents.subscribe(reportTap);
    },
  };
  return notifications;
}

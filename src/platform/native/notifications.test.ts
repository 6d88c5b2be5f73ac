import * as Notifications from 'expo-notifications';
import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { YEARLY: 'yearly', CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const mockModule = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const TIME = { day: 28, hour: 9, minute: 30 };
const CONTENT = { id: 'birthday', title: 'Birthday today', body: 'Ann' };

beforeEach(() => jest.resetAllMocks());

test.each([
  ['ios', null, { type: 'yearly', month: 1, ...TIME }],
  ['android', null, { type: 'yearly', month: 1, ...TIME, channelId: 'birthdays' }],
  ['ios', 2027, { type: 'calendar', year: 2027, month: 2, ...TIME }],
  ['android', 2027, { type: 'date', date: new Date('2027-02-28T09:30'), channelId: 'birthdays' }],
] as const)(
  'on %s, converts the trigger for 28 February with year %s',
  async (operatingSystem, year, expectedTrigger) => {
    await createNativeNotifications(operatingSystem).scheduleNotification({
      ...CONTENT,
      trigger: { year, month: 2, ...TIME },
    });

    expect(mockModule.scheduleNotificationAsync.mock.calls).toMatchObject([[{ trigger: expectedTrigger }]]);
  },
);

test('lists a scheduled request with its id and text', async () => {
  mockModule.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    mockModule.scheduleNotificationAsync.mock.calls.flat(),
  );
  const notifications = createNativeNotifications('ios');

  await notifications.scheduleNotification({ ...CONTENT, trigger: { year: null, month: 2, ...TIME } });

  expect(await notifications.listScheduledNotifications()).toEqual([CONTENT]);
});

test('creates the Android channel that the triggers name', async () => {
  await createNativeNotifications('android').configureChannel('Reminders');

  expect(mockModule.setNotificationChannelAsync).toHaveBeenCalledWith('birthdays', {
    name: 'Reminders',
    importance: 5,
  });
});

test.each([
  ['iOS before the prompt', 'requestable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['Android 13 before the prompt', 'requestable', { status: 'denied', granted: false, canAskAgain: true }],
  ['Android 13 with notifications switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['an accepted prompt', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
])('reports the permission of %s as %s', async (_description, expectedPermission, response) => {
  mockModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNativeNotifications('android').getPermission()).toBe(expectedPermission);
});

test('shows a notification that is due while the app is in the foreground', async () => {
  createNativeNotifications('ios');

  const [handler] = mockModule.setNotificationHandler.mock.calls[0];

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('reports the tap that launched the app to the first subscriber only', () => {
  mockModule.getLastNotificationResponse.mockReturnValue({ notification: {} });
  mockModule.clearLastNotificationResponse.mockImplementation(() =>
    mockModule.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createNativeNotifications('ios');
  const listener = jest.fn();

  notifications.onNotificationOpened(listener);
  notifications.onNotificationOpened(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNativeNotifications('ios').onNotificationOpened(listener);
  const [emitResponse] = mockModule.addNotificationResponseReceivedListener.mock.calls[0];

  emitResponse({ notification: {} });

  expect(listener).toHaveBeenCalledTimes(1);
});

import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { secureNotesModule } from '../../modules/secure-notes';
import { createNotificationsAdapter } from './notifications';

jest.mock('../../modules/secure-notes', () => ({ secureNotesModule: { canScheduleExactAlarms: jest.fn() } }));
// The enums are the package's own; only the functions that reach native code are replaced.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  PermissionStatus: jest.requireActual('expo-modules-core').PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const isAndroid = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOTIFICATION = {
  id: 'task@1',
  title: 'Task reminder',
  body: 'Call the bank',
  fireAt: 1_800_000_000_000,
};
const createResponse = (identifier) => ({ notification: { request: { identifier } } });

let adapter;

beforeEach(() => {
  jest.resetAllMocks();
  secureNotesModule.canScheduleExactAlarms.mockReturnValue(true);
  adapter = createNotificationsAdapter();
});

test('schedules a dated notification with sound on the reminder channel', async () => {
  await adapter.scheduleNotification(NOTIFICATION);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: 'task@1',
        content: { title: 'Task reminder', body: 'Call the bank', sound: true, priority: 'high' },
        trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'task-reminders' },
      },
    ],
  ]);
});

test('rejects when the OS refuses a notification', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('refused'));
  await expect(adapter.scheduleNotification(NOTIFICATION)).rejects.toThrow('refused');
});

test('creates a high-importance channel only on Android', async () => {
  await adapter.configureChannel('Task reminders');
  const channel = { name: 'Task reminders', importance: 6, enableVibrate: true };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [['task-reminders', channel]] : [],
  );
});

test('shows a notification that fires in the foreground', async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test.each([
  [GRANTED, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await adapter.getPermission()).toBe(expectedPermission);
});

test('reports a missing exact-alarm grant only on Android', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  secureNotesModule.canScheduleExactAlarms.mockReturnValue(false);
  expect(await adapter.getPermission()).toBe(isAndroid ? 'inexact' : 'granted');
});

test('reports a blocked channel as denied only on Android', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await adapter.getPermission()).toBe(isAndroid ? 'denied' : 'granted');
});

test('asks for alerts and sound, and no badge', async () => {
  await adapter.requestPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

test('opens the exact-alarm settings with an intent', async () => {
  const intentSpy = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  await adapter.openExactAlarmSettings();
  expect(intentSpy).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('lists and cancels scheduled notifications by identifier', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'task@1' }]);
  await adapter.cancelNotification((await adapter.getScheduledIds())[0]);
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('task@1');
});

test('lists and dismisses delivered notifications by identifier', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 'task@1' } }]);
  await adapter.dismissNotification((await adapter.getDeliveredIds())[0]);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('task@1');
});

test('reports the launching tap once and clears it', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('task@1'));
  adapter.subscribeToTaps(listener);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  const [[emitResponse]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  emitResponse(createResponse('task@1'));
  emitResponse(createResponse('task@2'));
  expect(listener.mock.calls).toEqual([['task@1'], ['task@2']]);
});

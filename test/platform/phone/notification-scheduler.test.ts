import { createNotificationScheduler } from '../../../src/platform/phone/notification-scheduler';
import { setPlatform } from './set-platform';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-notifications');
const reminder = { id: 'due-1', fireAtMs: 1_805_000_000_000, title: 'Due', body: '2 findings' };
const tapResponse = { notification: { request: { identifier: reminder.id } } };
const promptablePermission = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(() => {
  jest.resetAllMocks();
  nativeModule.requestPermissionsAsync.mockResolvedValue(promptablePermission);
});

it.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', promptablePermission],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports the permission as %s for %j', async (expectedPermission, response) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationScheduler().getPermission()).toBe(expectedPermission);
});

it('reports a refused prompt as denied although Android would prompt again', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue(promptablePermission);
  const scheduler = createNotificationScheduler();

  await scheduler.requestPermission();

  expect(await scheduler.getPermission()).toBe('denied');
});

it('creates the Android channel before the permission prompt', async () => {
  setPlatform('android');

  await createNotificationScheduler().requestPermission();

  expect(nativeModule.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    nativeModule.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('schedules a date trigger on the reminder channel', async () => {
  await createNotificationScheduler().schedule(reminder);

  expect(nativeModule.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: reminder.fireAtMs,
    channelId: 'reminders',
  });
});

it('lists a scheduled notification without reading its trigger', async () => {
  const scheduler = createNotificationScheduler();
  await scheduler.schedule(reminder);
  const [request] = nativeModule.scheduleNotificationAsync.mock.lastCall;
  nativeModule.getAllScheduledNotificationsAsync.mockResolvedValue([{ ...request, trigger: null }]);

  expect(await scheduler.listScheduled()).toEqual([reminder]);
});

it('shows a notification that fires in the foreground', async () => {
  createNotificationScheduler();
  const [handler] = nativeModule.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports the tap that launched the app once', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(tapResponse);
  nativeModule.clearLastNotificationResponse.mockImplementation(() =>
    nativeModule.getLastNotificationResponse.mockReturnValue(null),
  );
  const scheduler = createNotificationScheduler();
  const listener = jest.fn();

  scheduler.subscribeToTaps(listener);
  scheduler.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[reminder.id]]);
});

it('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNotificationScheduler().subscribeToTaps(listener);

  nativeModule.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse);

  expect(listener).toHaveBeenCalledWith(reminder.id);
});

import type { NotificationService } from '../../../../App/Services/DeviceServices';
import { EMITTER_METHODS, startPhone } from './fakePhone';

const NOT_DETERMINED = { authorizationStatus: -1 };
const DENIED = { authorizationStatus: 0 };
const AUTHORIZED = { authorizationStatus: 1 };
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

const ALERT = { id: 'push-1', title: 'Kassel', body: 'Die Kirsche blüht bald', apiaryId: 'a1' };
const TAPPED_NOTIFICATION = { id: 'push-1', data: { apiaryId: 'a1' } };
const PRESS_EVENT = { type: 1, detail: { notification: TAPPED_NOTIFICATION } };

function loadAdapter(platform: 'ios' | 'android', apiLevel = 36) {
  const native = {
    ...EMITTER_METHODS,
    ANDROID_API_LEVEL: apiLevel,
    getNotificationSettings: jest.fn().mockResolvedValue(AUTHORIZED),
    requestPermission: jest.fn(),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    getInitialNotification: jest.fn().mockResolvedValue(null),
  };
  const { DeviceEventEmitter, Linking } = startPhone(
    platform,
    { NotifeeApiModule: native },
    apiLevel,
  );
  const notifications: NotificationService =
    require('../../../../App/Services/Native/Notifications').createNotifications();
  const emit = (name: string, event: object) => DeviceEventEmitter.emit(name, event);
  return { notifications, native, emit, Linking };
}

const flushPromises = () => new Promise(setImmediate);

describe('permission', () => {
  test.each([
    ['ios', 0, NOT_DETERMINED, 'undetermined'],
    ['ios', 0, DENIED, 'denied'],
    ['ios', 0, AUTHORIZED, 'granted'],
    ['android', 33, DENIED, 'undetermined'],
    ['android', 32, DENIED, 'denied'],
    ['android', 33, AUTHORIZED, 'granted'],
  ] as const)('on %s %s, %j before a prompt is %s', async (platform, level, settings, expected) => {
    const { notifications, native } = loadAdapter(platform, level);
    native.getNotificationSettings.mockResolvedValue(settings);

    expect(await notifications.getPermission()).toBe(expected);
  });

  test('is denied after a declined Android prompt', async () => {
    const { notifications, native } = loadAdapter('android');
    native.getNotificationSettings.mockResolvedValue(DENIED);
    native.requestPermission.mockResolvedValue(DENIED);

    expect(await notifications.requestPermission()).toBe('denied');
  });

  test('is granted after an accepted iOS prompt', async () => {
    const { notifications, native } = loadAdapter('ios');
    native.requestPermission.mockResolvedValue(AUTHORIZED);

    expect(await notifications.requestPermission()).toBe('granted');
  });

  test('is denied when the Android channel is blocked', async () => {
    const { notifications, native } = loadAdapter('android');
    native.isChannelBlocked.mockResolvedValue(true);

    expect(await notifications.getPermission()).toBe('denied');
  });

  test('can be changed in the system settings', async () => {
    const { notifications, Linking } = loadAdapter('ios');

    await notifications.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('show', () => {
  test('uses the channel, the icon and a press action on Android', async () => {
    const { notifications, native } = loadAdapter('android');

    await notifications.show(ALERT);

    expect(native.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'alerts',
      name: 'Alerts',
      importance: 4,
    });
    expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
      id: 'push-1',
      data: { apiaryId: 'a1' },
      android: {
        channelId: 'alerts',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });

  test.each([
    ['android', '&lt;b>Wald &amp; Feld<br>Raps'],
    ['ios', '<b>Wald & Feld\nRaps'],
  ] as const)('keeps markup in a text literal on %s', async (platform, expectedBody) => {
    const { notifications, native } = loadAdapter(platform);

    await notifications.show({ ...ALERT, body: '<b>Wald & Feld\nRaps', apiaryId: null });

    expect(native.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
  });

  test('rejects when the system does not display the notification', async () => {
    const { notifications, native } = loadAdapter('ios');
    native.displayNotification.mockRejectedValue(new Error('Notifications are not allowed'));

    await expect(notifications.show(ALERT)).rejects.toThrow('not allowed');
  });
});

describe('taps', () => {
  test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])('%s reaches the listener', eventName => {
    const { notifications, emit } = loadAdapter('ios');
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    emit(eventName, PRESS_EVENT);

    expect(listener.mock.calls).toEqual([['a1']]);
  });

  test('a dismissal is not a tap', () => {
    const { notifications, emit } = loadAdapter('ios');
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);

    emit(FOREGROUND_EVENT, { ...PRESS_EVENT, type: 0 });

    expect(listener).not.toHaveBeenCalled();
  });

  test('a tap before the subscription is delivered with it', () => {
    const { notifications, emit } = loadAdapter('ios');
    const listener = jest.fn();
    emit(FOREGROUND_EVENT, PRESS_EVENT);

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['a1']]);
  });

  test('the tap that launched the app is delivered once', async () => {
    const { notifications, native, emit } = loadAdapter('android');
    const listener = jest.fn();
    native.getInitialNotification.mockResolvedValue({ notification: TAPPED_NOTIFICATION });

    notifications.subscribeToTaps(listener);
    await flushPromises();
    const callCountAtLaunch = listener.mock.calls.length;
    emit(FOREGROUND_EVENT, PRESS_EVENT);

    expect([callCountAtLaunch, listener.mock.calls.length]).toEqual([1, 1]);
  });
});

import notifee from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';
import { createRecordingNotification } from '../../src/Native/createRecordingNotification';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(async channel => channel.id),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
  isIOS: false,
}));

const CONTENT = { title: 'Recording', body: 'Body', channelName: 'Audio' };
const MICROPHONE_SERVICE_TYPE = 128;

const createOnPlatform = platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  return createRecordingNotification();
};

const startRunner = () => notifee.registerForegroundService.mock.lastCall[0]();

beforeEach(() => jest.clearAllMocks());

test("show passes notifee's validation as a microphone service", async () => {
  await createOnPlatform('android').show(CONTENT);

  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(validateNotification(notification).android).toMatchObject({
    channelId: 'recording',
    asForegroundService: true,
    foregroundServiceTypes: [MICROPHONE_SERVICE_TYPE],
    smallIcon: 'ic_notification',
  });
});

test('the runner stays pending across updates, until hide', async () => {
  const notification = createOnPlatform('android');
  const onSettled = jest.fn();
  await notification.show(CONTENT);
  const runner = startRunner().then(onSettled);

  await notification.show({ ...CONTENT, title: 'Paused' });
  expect(onSettled).not.toHaveBeenCalled();

  await notification.hide();
  await runner;
  expect(onSettled).toHaveBeenCalled();
});

test('a runner that starts after hide settles at once', async () => {
  const notification = createOnPlatform('android');
  await notification.show(CONTENT);
  await notification.hide();

  await expect(startRunner()).resolves.toBeUndefined();
});

test('hide stops the service after a pending show has started it', async () => {
  const notification = createOnPlatform('android');

  await Promise.all([notification.show(CONTENT), notification.hide()]);

  const [stopOrder] = notifee.stopForegroundService.mock.invocationCallOrder;
  const [startOrder] = notifee.displayNotification.mock.invocationCallOrder;
  expect(stopOrder).toBeGreaterThan(startOrder);
});

test('hide does not call notifee when nothing is shown', async () => {
  await createOnPlatform('android').hide();

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('show displays nothing on iOS', async () => {
  await createOnPlatform('ios').show(CONTENT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

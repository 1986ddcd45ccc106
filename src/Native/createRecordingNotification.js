import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';

const NOTIFICATION_ID = 'recording';

const displayNotification = async ({ title, body, channelName }) => {
  const channelId = await notifee.createChannel({
    id: 'recording',
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title,
    body,
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      smallIcon: 'ic_notification',
      ongoing: true,
      autoCancel: false,
      pressAction: { id: 'default' },
    },
  });
};

const createForegroundService = () => {
  const mutex = new Mutex();
  let serviceTask = null;

  // JavaScript timers run in the background until the runner's promise settles.
  // The runner starts up to 500 ms late, possibly after hide().
  notifee.registerForegroundService(async () => serviceTask?.promise);
  // notifee warns without a handler. Opening the app needs no JavaScript.
  notifee.onBackgroundEvent(async () => {});

  const createTask = () => {
    let resolve;
    const promise = new Promise(resolvePromise => {
      resolve = resolvePromise;
    });
    return { promise, resolve };
  };

  const show = content =>
    mutex.runExclusive(async () => {
      serviceTask ??= createTask();
      await displayNotification(content);
    });

  const hide = () =>
    mutex.runExclusive(async () => {
      if (serviceTask) {
        serviceTask.resolve();
        serviceTask = null;
        await notifee.stopForegroundService();
      }
    });

  return { show, hide };
};

/** iOS needs no service: the audio background mode keeps the app running. */
export const createRecordingNotification = () =>
  Platform.OS === 'android'
    ? createForegroundService()
    : { show: async () => {}, hide: async () => {} };

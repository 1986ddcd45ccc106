// The methods that the app may call. A fake's other methods are test controls.
const ASYNC_METHODS = {
  database: ['exists', 'open', 'remove'],
  files: [
    'append',
    'createDirectory',
    'getFreeBytes',
    'getSize',
    'listDirectory',
    'read',
    'remove',
  ],
  imagePicker: [
    'listTemporaryFiles',
    'pickPhotos',
    'readTemporaryFile',
    'removeTemporaryFile',
    'takePhoto',
  ],
  imageResizer: ['resizeToJpeg'],
  lifecycle: [],
  links: ['getInitialUrl', 'openBrowser'],
  location: ['getPosition'],
  microphone: ['start', 'stop'],
  network: ['getStatus', 'httpAdapter'],
  permissions: ['check', 'openSettings', 'request'],
  player: ['start', 'stop'],
  recordingNotification: ['hide', 'show'],
  secureStorage: ['getItem', 'removeItem', 'setItem'],
};

const waitForever = () => new Promise(() => {});

/**
 * One run of the app on `device`. After exit() its services do nothing and
 * their promises never settle, so that no code of that run continues.
 * `onCall({service, method, args})` runs before each asynchronous call.
 */
export const createFakeProcess = (device, onCall) => {
  const { clock, config, crypto, locale } = device;
  const timerIds = new Set();
  let isRunning = true;

  const guardAsyncMethods = (service, fake, methods) => {
    const guardMethod =
      method =>
      async (...args) => {
        if (isRunning) {
          onCall({ service, method, args });
        }
        if (!isRunning) {
          return waitForever();
        }
        return Promise.resolve(fake[method](...args)).finally(
          () => isRunning || waitForever(),
        );
      };
    return Object.fromEntries(methods.map(name => [name, guardMethod(name)]));
  };

  const services = {
    config,
    crypto,
    locale: { getPreferredLanguages: locale.getPreferredLanguages },
    clock: {
      getNow: () => clock.getNow(),
      setTimeout: (callback, delayMs) => {
        if (!isRunning) {
          return null;
        }
        const id = clock.setTimeout(() => {
          timerIds.delete(id);
          callback();
        }, delayMs);
        timerIds.add(id);
        return id;
      },
      clearTimeout: id => {
        timerIds.delete(id);
        clock.clearTimeout(id);
      },
    },
  };
  for (const [name, methods] of Object.entries(ASYNC_METHODS)) {
    services[name] = guardAsyncMethods(name, device[name], methods);
  }
  for (const name of ['lifecycle', 'links', 'network']) {
    services[name].addListener = listener =>
      isRunning ? device[name].addListener(listener) : () => {};
  }
  const openDatabase = services.database.open;
  services.database.open = async keyHex => {
    const connection = await openDatabase(keyHex);
    return guardAsyncMethods('database', connection, ['execute', 'close']);
  };
  services.files.createRequestBody = device.files.createRequestBody;
  services.player.getPositionSeconds = device.player.getPositionSeconds;
  services.player.enqueue = samples =>
    isRunning && device.player.enqueue(samples);

  const exit = () => {
    isRunning = false;
    timerIds.forEach(id => clock.clearTimeout(id));
    Object.keys(ASYNC_METHODS).forEach(name =>
      device[name].handleProcessExit?.(),
    );
  };

  return { services, exit };
};

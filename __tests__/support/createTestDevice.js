import { createControllers } from '../../src/Controllers/createControllers';
import { createStore } from '../../src/Redux/store';
import { createTestHardware } from './createTestHardware';

/** createTestHardware() with the app's logic installed. */
export const createTestDevice = options => {
  const device = createTestHardware(options);

  /** Force quits a running app, then launches a new one on the same storage. */
  const launchApp = async () => {
    const services = device.startProcess();
    const store = createStore();
    const translate = key => key;
    const controllers = createControllers({ services, store, translate });
    await controllers.launch.start();
    return { store, controllers, services };
  };

  return Object.assign(device, { launchApp });
};

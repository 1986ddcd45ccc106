import { setTimeout as sleep } from 'node:timers/promises';

import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import App from '../../App';
import { createFakeServer } from '../../dev/fakeServer';
import { getAppInstance } from '../../src/Context/appInstance';
import { createTestDevice } from './createTestDevice';
import { createSignedInPhone } from './fieldWork';
import { waitUntil } from './waitUntil';

configure({ asyncUtilTimeout: 20000 });

// A closing sheet leaves a 200 ms timer, which throws if it outlives the test environment.
const SHEET_CLOSE_TIMEOUT_MS = 250;
afterAll(() => sleep(SHEET_CLOSE_TIMEOUT_MS));

/**
 * Force quits the app on `phone` (see createSignedInPhone) and launches it with
 * its screens. The phone's store and controllers become those of the new run.
 */
export const renderApp = async phone => {
  const services = phone.device.startProcess();
  render(<App services={services} />);
  // Controllers update the screens outside any event, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { store, controllers } = getAppInstance(services);
  await waitUntil(() => store.getState().launch.status !== 'opening');
  return Object.assign(phone, { store, controllers, services });
};

/** Renders a fresh install, and returns its phone. */
export const renderNewApp = (serverOptions, deviceOptions) => {
  const server = createFakeServer(serverOptions);
  const device = createTestDevice({ server, ...deviceOptions });
  return renderApp({ server, device });
};

/** Renders a signed-in app that holds no items, and returns its phone. */
export const renderSignedInApp = async (serverOptions, deviceOptions) =>
  renderApp(await createSignedInPhone(serverOptions, deviceOptions));

/** Presses the one enabled control that has `name` and `role`, once it appears. */
export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));

/** The label of the To send tab ends with its count. */
export const openTab = name => press(new RegExp(`^${name}(, \\d+ .*)?$`));

export const waitForAbsence = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

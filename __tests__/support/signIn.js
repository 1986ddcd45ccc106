import { RESEARCHER } from './accounts';
import { submitSignInPage } from './submitSignInPage';
import { waitUntil } from './waitUntil';

const PENDING_STATUSES = ['checking', 'waitingForBrowser', 'downloading'];

/** Submits the page that the app last opened, and delivers the deep link. */
export const completeSignInInBrowser = async (device, account = RESEARCHER) =>
  device.links.openDeepLink(
    await submitSignInPage({
      url: device.links.getBrowserUrls().at(-1),
      account,
      httpAdapter: device.network.httpAdapter,
    }),
  );

/** Signs in through the fake or the real server, and waits for the outcome. */
export const signIn = async (device, { store, controllers }, account) => {
  await controllers.session.signIn();
  await completeSignInInBrowser(device, account);
  await waitUntil(
    () => !PENDING_STATUSES.includes(store.getState().session.signInStatus),
  );
};

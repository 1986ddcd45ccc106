import { createFakeServer } from '../../../dev/fakeServer';
import { RESEARCHER } from '../../support/accounts';
import { createTestDevice } from '../../support/createTestDevice';
import { completeSignInInBrowser, signIn } from '../../support/signIn';

const launchSignedOut = async () => {
  const server = createFakeServer();
  const device = createTestDevice({ server });
  const app = await device.launchApp();
  const getSession = () => app.store.getState().session;
  return { server, device, app, getSession };
};

describe('sign-in', () => {
  it('keeps the tokens out of Redux', async () => {
    const { device, app } = await launchSignedOut();
    await signIn(device, app);
    const { refreshToken } = JSON.parse(
      await device.secureStorage.getItem('session'),
    );
    expect(JSON.stringify(app.store.getState())).not.toContain(refreshToken);
  });

  it('reports offline in airplane mode', async () => {
    const { device, app, getSession } = await launchSignedOut();
    device.network.setAirplaneMode(true);
    await app.controllers.session.signIn();
    expect(getSession().signInStatus).toBe('offline');
  });

  it('opens no browser when a captive portal answers', async () => {
    const { server, device, app, getSession } = await launchSignedOut();
    server.setCaptivePortal(true);
    await app.controllers.session.signIn();
    expect(getSession().signInStatus).toBe('offline');
    expect(device.links.getBrowserUrls()).toEqual([]);
  });

  it('completes when the app was killed behind the browser', async () => {
    const { device, app } = await launchSignedOut();
    await app.controllers.session.signIn();
    const { store } = await device.launchApp();
    await completeSignInInBrowser(device);
    await device.clock.advance(0);
    expect(store.getState().session.account.displayName).toBe(
      RESEARCHER.displayName,
    );
  });

  it('ignores a link that it did not start', async () => {
    const { server, device, app, getSession } = await launchSignedOut();
    await app.controllers.session.signIn();
    await device.links.openDeepLink(
      'org.vereda.app://auth?state=other&refreshToken=other',
    );
    await device.clock.advance(0);
    expect(getSession().signInStatus).toBe('waitingForBrowser');
    expect(server.getRequests('POST /auth/refresh')).toEqual([]);
  });

  it('stays signed out when the forms cannot be downloaded', async () => {
    const { server, device, app, getSession } = await launchSignedOut();
    server.failRequest('GET /projects');
    await signIn(device, app);
    expect(getSession()).toMatchObject({
      account: null,
      signInStatus: 'failed',
    });
  });

  it('only proposes the address of a server link', async () => {
    const { device, getSession } = await launchSignedOut();
    const { serverUrl } = getSession();
    await device.links.openDeepLink(
      'org.vereda.app://server?url=https%3A%2F%2Fcampo.example.org',
    );
    expect(getSession()).toMatchObject({
      serverUrl,
      proposedServerUrl: 'https://campo.example.org',
    });
  });

  it('remembers a changed server address', async () => {
    const { device, app } = await launchSignedOut();
    await app.controllers.session.changeServerUrl('campo.example.org');
    const { store } = await device.launchApp();
    expect(store.getState().session.serverUrl).toBe(
      'https://campo.example.org',
    );
  });
});

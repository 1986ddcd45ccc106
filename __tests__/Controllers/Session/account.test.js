import { OTHER_RESEARCHER } from '../../support/accounts';
import {
  captureInterview,
  countUnsentItems,
  createSignedInPhone,
  listMediaFilePaths,
} from '../../support/fieldWork';
import { signIn } from '../../support/signIn';

const createExpiredPhone = async () => {
  const phone = await createSignedInPhone();
  await captureInterview(phone);
  phone.server.revokeSessions();
  await phone.controllers.sync.sendAll();
  return phone;
};

describe('token refresh', () => {
  it('shares one refresh among concurrent requests that get 401', async () => {
    const phone = await createSignedInPhone();
    const { server, controllers } = phone;
    await captureInterview(phone);
    const refreshCount = server.getRequests('POST /auth/refresh').length;
    server.expireTokens();
    await Promise.all([
      controllers.sync.sendAll(),
      controllers.forms.refreshForms(),
    ]);
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(
      refreshCount + 1,
    );
    expect(await countUnsentItems(phone)).toBe(0);
  });

  it('keeps the session when the refresh request is cut', async () => {
    const phone = await createSignedInPhone();
    phone.server.expireTokens();
    phone.server.dropRequest('POST /auth/refresh');
    await phone.controllers.forms.refreshForms();
    expect(phone.getState().session.isExpired).toBe(false);
  });
});

describe('expired session', () => {
  it('stays expired after a restart', async () => {
    const phone = await createExpiredPhone();
    await phone.relaunch();
    expect(phone.getState().session.isExpired).toBe(true);
  });

  it('lets capture continue', async () => {
    const phone = await createExpiredPhone();
    await captureInterview(phone);
    expect(await countUnsentItems(phone)).toBe(2);
  });

  it('sends by itself when the same user signs in again', async () => {
    const phone = await createExpiredPhone();
    await signIn(phone.device, phone);
    await phone.device.clock.advance(0);
    expect(phone.server.getInterviews()).toHaveLength(1);
  });

  it('refuses another user while items are unsent', async () => {
    const phone = await createExpiredPhone();
    await signIn(phone.device, phone, OTHER_RESEARCHER);
    await phone.controllers.sync.sendAll();
    expect(phone.getState().session).toMatchObject({
      signInStatus: 'otherAccount',
      isExpired: true,
    });
    expect(phone.server.getInterviews()).toEqual([]);
  });

  it('accepts another user when nothing is unsent', async () => {
    const phone = await createSignedInPhone();
    phone.server.revokeSessions();
    await phone.controllers.forms.refreshForms();
    await signIn(phone.device, phone, OTHER_RESEARCHER);
    expect(phone.getState().session.account.displayName).toBe(
      OTHER_RESEARCHER.displayName,
    );
  });
});

describe('sign-out', () => {
  it('erases the items, forms, files and tokens of the account', async () => {
    const phone = await createSignedInPhone();
    await captureInterview(phone, { photoCount: 1, plants: [{}] });
    await phone.controllers.session.signOut();
    expect(await countUnsentItems(phone)).toBe(0);
    expect(await phone.controllers.forms.listProjects()).toEqual([]);
    expect(listMediaFilePaths(phone)).toEqual([]);
    expect(await phone.device.secureStorage.listNames()).toEqual([
      'databaseKey',
    ]);
  });

  it('revokes the session even if the access token has expired', async () => {
    const { server, controllers } = await createSignedInPhone();
    server.expireTokens();
    await controllers.session.signOut();
    expect(server.getSessionCount()).toBe(0);
  });

  it.each(['POST /interviews', 'POST /auth/refresh'])(
    'does not wait for a stalled %s',
    async requestLine => {
      const phone = await createSignedInPhone();
      await captureInterview(phone);
      phone.server.expireTokens();
      phone.server.holdRequest(requestLine);
      phone.controllers.sync.sendAll();
      await phone.device.clock.advance(0);
      await phone.controllers.session.signOut();
      expect(phone.getState().session.account).toBeNull();
    },
  );
});

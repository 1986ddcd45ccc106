import { createFakeServer } from '../../../dev/fakeServer';
import { OTHER_RESEARCHER } from '../../support/accounts';
import { captureInterview, createSignedInPhone } from '../../support/fieldWork';
import { completeSignInInBrowser } from '../../support/signIn';
import { waitUntil } from '../../support/waitUntil';

const NEW_SERVER_URL = 'https://nuevo.example.org';

/** A phone with one unsent interview, whose server answers only at a new address. */
const createPhoneAfterMove = async () => {
  const server = createFakeServer();
  let hasMoved = false;
  const httpAdapter = config =>
    hasMoved && !(config.baseURL ?? config.url).startsWith(NEW_SERVER_URL)
      ? Promise.reject(new Error('Host not found'))
      : server.httpAdapter(config);
  const phone = await createSignedInPhone(undefined, { httpAdapter });
  hasMoved = true;
  await captureInterview(phone);
  await phone.controllers.sync.sendAll();
  return Object.assign(phone, { server });
};

const signInAtNewAddress = async (phone, account) => {
  await phone.controllers.session.signInAtAddress('nuevo.example.org');
  await completeSignInInBrowser(phone.device, account);
  await waitUntil(() =>
    ['idle', 'otherAccount'].includes(phone.getState().session.signInStatus),
  );
  await phone.device.clock.advance(0);
};

describe('a server that has moved to a new address', () => {
  it('receives the unsent items when the same user signs in there', async () => {
    const phone = await createPhoneAfterMove();
    await signInAtNewAddress(phone);
    expect(phone.server.getInterviews()).toHaveLength(1);
  });

  it('is remembered after sign-out and a restart', async () => {
    const phone = await createPhoneAfterMove();
    await signInAtNewAddress(phone);
    await phone.controllers.session.signOut();
    await phone.relaunch();
    expect(phone.getState().session.serverUrl).toBe(NEW_SERVER_URL);
  });

  it('receives nothing when another user signs in there', async () => {
    const phone = await createPhoneAfterMove();
    await signInAtNewAddress(phone, OTHER_RESEARCHER);
    await phone.controllers.sync.sendAll();
    expect(phone.server.getInterviews()).toEqual([]);
  });

  it('is not used before the sign-in has finished', async () => {
    const phone = await createPhoneAfterMove();
    await phone.controllers.session.signInAtAddress('nuevo.example.org');
    await phone.controllers.sync.sendAll();
    expect(phone.server.getInterviews()).toEqual([]);
  });
});

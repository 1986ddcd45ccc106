import { Mutex } from 'async-mutex';

import { buildSignInUrl, checkHealth, refreshTokens } from '../../API/authApi';
import { TransientError } from '../../API/errors';
import { parseServerUrl } from '../../Core/serverUrl';
import { updateSession } from '../../Redux/sessionSlice';
import { computeCodeChallenge, createRandomToken } from './pkce';

// In the keystore, so that sign-in survives process death behind the browser.
const PENDING_SIGN_IN_ITEM = 'pendingSignIn';

export const createSignInController = ({
  services: { config, crypto, links, secureStorage },
  store,
  httpClient,
  account,
}) => {
  const mutex = new Mutex();

  const setStatus = signInStatus =>
    store.dispatch(updateSession({ signInStatus }));

  const openSignInPage = async serverUrl => {
    const state = createRandomToken(crypto);
    const codeVerifier = createRandomToken(crypto);
    await secureStorage.setItem(
      PENDING_SIGN_IN_ITEM,
      JSON.stringify({ state, codeVerifier, serverUrl }),
    );
    setStatus('waitingForBrowser');
    await links.openBrowser(
      buildSignInUrl(serverUrl, {
        state,
        codeChallenge: computeCodeChallenge(crypto, codeVerifier),
        redirectUri: config.redirectUri,
        language: store.getState().settings.language,
      }),
    );
  };

  const startSignIn = async serverUrl => {
    const { session, sync } = store.getState();
    if (session.signInStatus === 'checking') {
      return;
    }
    if (!sync.isOnline) {
      setStatus('offline');
      return;
    }
    setStatus('checking');
    try {
      await checkHealth(httpClient, serverUrl);
      await openSignInPage(serverUrl);
    } catch (error) {
      setStatus(error instanceof TransientError ? 'offline' : 'failed');
    }
  };

  const signIn = () => startSignIn(store.getState().session.serverUrl);

  /**
   * For a server that has moved; the current address stays in use until this
   * sign-in succeeds. Resolves to null, or to 'invalid' or 'insecure'.
   */
  const signInAtAddress = async text => {
    const { serverUrl, error } = parseServerUrl(text, config);
    if (error) {
      return error;
    }
    await startSignIn(serverUrl);
    return null;
  };

  const cancelSignIn = async () => {
    setStatus('idle');
    await secureStorage.removeItem(PENDING_SIGN_IN_ITEM);
  };

  // Another app can intercept the link, so its tokens are useless without the
  // verifier, and the user's identity is taken from the server's response.
  const redeemLink = async ({ serverUrl, codeVerifier }, refreshToken) => {
    setStatus('downloading');
    const grant = { serverUrl, codeVerifier, refreshToken };
    const tokens = await refreshTokens(httpClient, grant);
    const isActive = await account.activateSession({ ...grant, ...tokens });
    await secureStorage.removeItem(PENDING_SIGN_IN_ITEM);
    setStatus(isActive ? 'idle' : 'otherAccount');
  };

  /** Ignores a link that does not answer this app's latest sign-in request. */
  const completeSignIn = ({ state, refreshToken }) =>
    mutex.runExclusive(async () => {
      try {
        const pendingSignIn = JSON.parse(
          await secureStorage.getItem(PENDING_SIGN_IN_ITEM),
        );
        if (pendingSignIn?.state === state) {
          await redeemLink(pendingSignIn, refreshToken);
        }
      } catch {
        setStatus('failed');
      }
    });

  return { signIn, signInAtAddress, cancelSignIn, completeSignIn };
};

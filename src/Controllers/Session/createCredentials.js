import { refreshTokens } from '../../API/authApi';
import { UnauthorizedError } from '../../API/errors';
import { updateSession } from '../../Redux/sessionSlice';

// Two keystore entries, because iOS rewrites an entry by deleting it first: a
// kill during the frequent access token write must not lose the refresh token.
const SESSION_ITEM = 'session';
const ACCESS_TOKEN_ITEM = 'accessToken';

/** Holds the session's secrets, which live in the keystore and never in Redux. */
export const createCredentials = ({
  services: { secureStorage },
  store,
  httpClient,
}) => {
  let session = null;
  let pendingRefresh = null;
  let refreshAbortController = null;

  const readItem = async name => JSON.parse(await secureStorage.getItem(name));

  const saveAccessToken = ({ accessToken, expiresAt }) =>
    secureStorage.setItem(
      ACCESS_TOKEN_ITEM,
      JSON.stringify({ accessToken, expiresAt }),
    );

  const loadSession = async () => {
    const storedSession = await readItem(SESSION_ITEM);
    session = storedSession && {
      ...storedSession,
      ...(await readItem(ACCESS_TOKEN_ITEM)),
    };
  };

  const saveSession = async nextSession => {
    const { userId, serverUrl, refreshToken, codeVerifier } = nextSession;
    await secureStorage.setItem(
      SESSION_ITEM,
      JSON.stringify({ userId, serverUrl, refreshToken, codeVerifier }),
    );
    await saveAccessToken(nextSession);
    session = nextSession;
  };

  const removeSession = async () => {
    session = null;
    await secureStorage.removeItem(SESSION_ITEM);
    await secureStorage.removeItem(ACCESS_TOKEN_ITEM);
  };

  const getSession = () => {
    if (!session) {
      throw new UnauthorizedError('no_session');
    }
    return session;
  };

  const requestNewAccessToken = async staleSession => {
    refreshAbortController = new AbortController();
    try {
      const { signal } = refreshAbortController;
      const tokens = await refreshTokens(httpClient, staleSession, signal);
      if (session === staleSession) {
        session = { ...staleSession, ...tokens };
        // Without the stored copy, the next launch only refreshes once more.
        await saveAccessToken(tokens).catch(() => {});
      }
    } catch (error) {
      if (error instanceof UnauthorizedError && session === staleSession) {
        store.dispatch(updateSession({ isExpired: true }));
        await removeSession();
      }
      throw error;
    }
  };

  /** Concurrent callers that hold the same `staleSession` share one request. */
  const refreshSession = async staleSession => {
    if (session === staleSession) {
      pendingRefresh ??= requestNewAccessToken(staleSession).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    if (getSession().refreshToken !== staleSession.refreshToken) {
      throw new UnauthorizedError('session_replaced');
    }
    return session;
  };

  return {
    loadSession,
    saveSession,
    removeSession,
    getSession,
    refreshSession,
    abortRefresh: () => refreshAbortController?.abort(),
    findSession: () => session,
  };
};

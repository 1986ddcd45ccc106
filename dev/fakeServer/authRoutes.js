import { createHash, randomUUID } from 'node:crypto';

import {
  ApiError,
  createEmptyResponse,
  createHtmlResponse,
  createJsonResponse,
} from './responses';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60 * 1000;
const SIGN_IN_PAGE = `<!doctype html><title>Vereda</title>
<link rel="icon" href="data:,"><form method="post">
<label>Email <input name="email"></label>
<label>Password <input name="password" type="password"></label>
<button type="submit">Sign in</button></form>`;

const describeTokens = ({ user, refreshToken }, accessToken, lifetimeMs) => ({
  accessToken,
  refreshToken,
  userId: user.id,
  displayName: user.displayName,
  expiresAt: new Date(Date.now() + lifetimeMs).toISOString(),
});

const requireSignInQuery = (state, query) => {
  if (!query.state || !query.codeChallenge) {
    throw new ApiError('invalid_request', 'state or codeChallenge is missing');
  }
  if (query.redirectUri !== state.redirectUri) {
    throw new ApiError('invalid_request', 'redirectUri is not configured');
  }
};

export const showSignInPage = ({ state, query }) => {
  requireSignInQuery(state, query);
  return createHtmlResponse(SIGN_IN_PAGE);
};

export const submitSignIn = ({ state, query, request }) => {
  requireSignInQuery(state, query);
  const form = new URLSearchParams(request.body.toString());
  const user = state.users.find(({ email }) => email === form.get('email'));
  if (!user || user.password !== form.get('password')) {
    return createHtmlResponse(SIGN_IN_PAGE);
  }
  const { codeChallenge } = query;
  const session = { user, codeChallenge, refreshToken: randomUUID() };
  state.sessionsByRefreshToken.set(session.refreshToken, session);
  // This access token is never registered, so the link alone opens nothing.
  const tokens = describeTokens(session, randomUUID(), 0);
  const linkQuery = new URLSearchParams({ ...tokens, state: query.state });
  return createEmptyResponse(302, {
    location: `${state.redirectUri}?${linkQuery}`,
  });
};

export const refreshTokens = ({ state, body }) => {
  const session = state.sessionsByRefreshToken.get(body.refreshToken);
  const challenge = createHash('sha256')
    .update(body.codeVerifier)
    .digest('base64url');
  if (session?.codeChallenge !== challenge) {
    throw new ApiError('refresh_refused');
  }
  const accessToken = randomUUID();
  state.sessionsByAccessToken.set(accessToken, session);
  return createJsonResponse(
    describeTokens(session, accessToken, ACCESS_TOKEN_LIFETIME_MS),
  );
};

export const signOut = ({ state, session }) => {
  state.sessionsByRefreshToken.delete(session.refreshToken);
  return createEmptyResponse(204);
};

export const authenticateRequest = (state, request) => {
  const accessToken = request.headers.authorization?.replace('Bearer ', '');
  const session = state.sessionsByAccessToken.get(accessToken);
  if (!state.sessionsByRefreshToken.has(session?.refreshToken)) {
    throw new ApiError('unauthorized');
  }
  return session;
};

import { createHash, randomBytes } from 'node:crypto';

import axios from 'axios';

import { findOperation, findViolation } from '../../dev/fakeServer/openApi';
import { submitSignInPage } from '../support/submitSignInPage';

const expectDocumentedResponse = (requestLine, { status, headers, data }) => {
  const { responses } = findOperation(requestLine);
  expect(Object.keys(responses)).toContain(String(status));
  expect(findViolation(responses[status], data)).toBeNull();
  expect(headers['cache-control']).toBe('no-store');
};

/**
 * Returns send(requestLine, body), which resolves to {status, data} after
 * checking the response against openapi.json.
 */
export const createApiClient =
  (serverUrl, accessToken) => async (requestLine, body) => {
    const [method, path] = requestLine.split(' ');
    const response = await axios.request({
      method,
      url: serverUrl + path,
      data: body,
      headers: {
        Authorization: accessToken && `Bearer ${accessToken}`,
        'Content-Type': Buffer.isBuffer(body)
          ? 'application/octet-stream'
          : 'application/json',
      },
      validateStatus: null,
    });
    expectDocumentedResponse(requestLine, response);
    return { status: response.status, data: response.data };
  };

/** Signs in on the page; returns the deep link's query and the PKCE verifier. */
export const requestSignInLink = async (serverUrl, account) => {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    state: 'contract-state',
    codeChallenge: createHash('sha256')
      .update(codeVerifier)
      .digest('base64url'),
    redirectUri: 'org.vereda.app://auth',
    language: 'en',
  });
  const link = await submitSignInPage({
    url: `${serverUrl}/auth/sign-in?${query}`,
    account,
    httpAdapter: 'http',
  });
  return { ...Object.fromEntries(new URL(link).searchParams), codeVerifier };
};

export const refreshSession = (serverUrl, { refreshToken, codeVerifier }) =>
  createApiClient(serverUrl)('POST /auth/refresh', {
    refreshToken,
    codeVerifier,
  });

export const createSignedInClient = async (serverUrl, account) => {
  const link = await requestSignInLink(serverUrl, account);
  const { data } = await refreshSession(serverUrl, link);
  return createApiClient(serverUrl, data.accessToken);
};

export const matchError = (status, code) => ({
  status,
  data: { code, reason: expect.any(String) },
});

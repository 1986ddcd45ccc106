import queryString from 'query-string';
import * as yup from 'yup';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SHORT_STALL_TIMEOUT_MS = 15 * 1000;

const healthSchema = yup.object({ status: yup.string().required() }).required();

const tokensSchema = yup
  .object({
    accessToken: yup.string().required(),
    refreshToken: yup.string().required(),
    userId: yup.string().required(),
    displayName: yup.string().defined(),
    expiresAt: yup.string().required(),
  })
  .required();

export const checkHealth = (httpClient, serverUrl) =>
  httpClient.request({
    baseURL: serverUrl,
    url: '/health',
    stallTimeoutMs: SHORT_STALL_TIMEOUT_MS,
    schema: healthSchema,
  });

export const buildSignInUrl = (serverUrl, query) =>
  queryString.stringifyUrl({ url: `${serverUrl}/auth/sign-in`, query });

/** @returns {Promise<Schemas['Tokens']>} */
export const refreshTokens = (
  httpClient,
  { serverUrl, refreshToken, codeVerifier },
  signal,
) =>
  httpClient.request({
    method: 'POST',
    baseURL: serverUrl,
    url: '/auth/refresh',
    data: { refreshToken, codeVerifier },
    signal,
    schema: tokensSchema,
  });

export const revokeSession = (httpClient, { serverUrl, accessToken }) =>
  httpClient.request({
    method: 'POST',
    baseURL: serverUrl,
    url: '/auth/sign-out',
    headers: { Authorization: `Bearer ${accessToken}` },
    stallTimeoutMs: SHORT_STALL_TIMEOUT_MS,
    schema: yup.mixed().nullable(),
  });

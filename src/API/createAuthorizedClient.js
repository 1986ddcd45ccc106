import { UnauthorizedError } from './errors';

/** Adds the session's server and access token, and refreshes once after a 401. */
export const createAuthorizedClient = ({ httpClient, credentials }) => {
  const sendRequest = (options, { serverUrl, accessToken }) =>
    httpClient.request({
      ...options,
      baseURL: serverUrl,
      headers: { ...options.headers, Authorization: `Bearer ${accessToken}` },
    });

  const request = async options => {
    const session = credentials.getSession();
    try {
      return await sendRequest(options, session);
    } catch (error) {
      if (!(error instanceof UnauthorizedError)) {
        throw error;
      }
      return sendRequest(options, await credentials.refreshSession(session));
    }
  };

  return { request };
};

import { RESEARCHER } from '../support/accounts';
import {
  createApiClient,
  matchError,
  refreshSession,
  requestSignInLink,
} from './createApiClient';

export const describeSessionContract = server =>
  describe('sessions', () => {
    test('GET /health answers without a token', async () => {
      const response = await createApiClient(server.url)('GET /health');

      expect(response).toEqual({ status: 200, data: { status: 'ok' } });
    });

    test('a request without a token is unauthorized', async () => {
      const response = await createApiClient(server.url)('GET /projects');

      expect(response).toEqual(matchError(401, 'unauthorized'));
    });

    test('sign-in redirects with the state and the account', async () => {
      const link = await requestSignInLink(server.url, RESEARCHER);

      expect(link).toMatchObject({
        state: 'contract-state',
        displayName: RESEARCHER.displayName,
        userId: expect.any(String),
        expiresAt: expect.any(String),
      });
    });

    test('sign-in does not redirect with a wrong password', async () => {
      const account = { ...RESEARCHER, password: 'incorrect' };

      await expect(requestSignInLink(server.url, account)).rejects.toThrow(
        'Sign-in of',
      );
    });

    test("the deep link's access token is unauthorized", async () => {
      const { accessToken } = await requestSignInLink(server.url, RESEARCHER);

      const send = createApiClient(server.url, accessToken);

      expect(await send('GET /projects')).toEqual(
        matchError(401, 'unauthorized'),
      );
    });

    test('a refresh keeps the refresh token', async () => {
      const link = await requestSignInLink(server.url, RESEARCHER);

      const { data } = await refreshSession(server.url, link);

      expect(data.refreshToken).toBe(link.refreshToken);
    });

    test('a refresh is refused with another code verifier', async () => {
      const link = await requestSignInLink(server.url, RESEARCHER);

      const response = await refreshSession(server.url, {
        ...link,
        codeVerifier: 'a'.repeat(43),
      });

      expect(response).toEqual(matchError(401, 'refresh_refused'));
    });

    test('a refresh is refused after sign-out', async () => {
      const link = await requestSignInLink(server.url, RESEARCHER);
      const { data } = await refreshSession(server.url, link);

      await createApiClient(
        server.url,
        data.accessToken,
      )('POST /auth/sign-out');

      expect(await refreshSession(server.url, link)).toEqual(
        matchError(401, 'refresh_refused'),
      );
    });
  });

import { createHash, randomUUID } from 'node:crypto';

import { RESEARCHER } from '../../__tests__/support/accounts';
import { expect, test } from '../support/fixtures';
import {
  buildProjectUrl,
  EMPTY_PROJECT,
  FILLED_PROJECT,
  findInterviewUrl,
} from './support/demoPages';

const CODE_VERIFIER = 'v'.repeat(43);

/** Signs in as the researcher's phone does, and returns its request headers. */
const signInPhone = async (request, server) => {
  const signInUrl = `${server.url}/auth/sign-in?${new URLSearchParams({
    state: 's'.repeat(43),
    codeChallenge: createHash('sha256')
      .update(CODE_VERIFIER)
      .digest('base64url'),
    redirectUri: 'org.vereda.app://auth',
  })}`;
  const html = await (await request.get(signInUrl)).text();
  const [, csrfToken] = html.match(/"csrf_token" value="(.+?)"/);
  const redirect = await request.post(signInUrl, {
    form: {
      email: RESEARCHER.email,
      password: RESEARCHER.password,
      csrf_token: csrfToken,
    },
    maxRedirects: 0,
  });
  const refreshToken = new URL(redirect.headers().location).searchParams.get(
    'refreshToken',
  );
  const refresh = await request.post(`${server.url}/auth/refresh`, {
    data: { refreshToken, codeVerifier: CODE_VERIFIER },
  });
  return { Authorization: `Bearer ${(await refresh.json()).accessToken}` };
};

const sendPlant = async (request, server, fields) => {
  const response = await request.post(`${server.url}/plants`, {
    headers: await signInPhone(request, server),
    data: {
      id: randomUUID(),
      projectId: FILLED_PROJECT.id,
      interviewId: null,
      localName: 'Cempasúchil',
      notes: '',
      collected: false,
      permitNumber: '',
      lat: null,
      lon: null,
      accuracyM: null,
      createdAt: new Date().toISOString(),
      ...fields,
    },
  });
  await expect(response).toBeOK();
};

const openLivePage = async (page, url) => {
  await page.goto(url);
  await expect(page.locator('body.live')).toBeVisible();
};

test.beforeEach(({ signInToConsole }) => signInToConsole());

test('an arrival joins the list and keeps the typed search', async ({
  page,
  request,
  server,
}) => {
  await openLivePage(page, buildProjectUrl(server, 'plants'));
  await page.getByRole('searchbox').fill('ruda');

  await sendPlant(request, server);

  await expect(page.getByRole('link', { name: 'Cempasúchil' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('ruda');
});

test('the first arrival fills an empty overview', async ({
  page,
  request,
  server,
}) => {
  await openLivePage(page, buildProjectUrl(server, '', EMPTY_PROJECT));

  await sendPlant(request, server, { projectId: EMPTY_PROJECT.id });

  await expect(
    page.getByRole('link', { name: '1 plant record' }),
  ).toBeVisible();
});

test('an arrival does not interrupt a recording that is playing', async ({
  page,
  request,
  server,
}) => {
  const interviewUrl = await findInterviewUrl(server, 'INF-014');
  await openLivePage(page, interviewUrl);
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await sendPlant(request, server, {
    interviewId: interviewUrl.split('/').at(-1),
  });

  await expect(page.getByRole('link', { name: 'Cempasúchil' })).toBeVisible();
  await expect(page.locator('audio')).toHaveJSProperty('paused', false);
});

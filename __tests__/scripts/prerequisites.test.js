import { spawnSync } from 'node:child_process';

import getPort from 'get-port';

import { createFakeServer } from '../../dev/fakeServer';
import { PROJECT_DIRECTORY } from '../../scripts/support/paths';
import { addCleanup } from '../support/cleanups';

const runScript = (args, variables) => {
  const { status, stderr } = spawnSync(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
    encoding: 'utf8',
  });
  return { status, lines: stderr.trimEnd().split('\n') };
};

const matchFailure = text => ({
  status: 1,
  lines: [expect.stringContaining(text)],
});

test('npm run dev names DATABASE_URL in one line when PostgreSQL is down', async () => {
  const closedPort = await getPort({ host: '127.0.0.1' });

  const result = runScript(['scripts/startDevelopment.js'], {
    DATABASE_URL: `postgresql://127.0.0.1:${closedPort}/vereda_dev`,
  });

  expect(result).toEqual(matchFailure('start it, or set DATABASE_URL'));
});

test('npm run dev names SERVER_PORT in one line when its port is busy', async () => {
  const { url, close } = await createFakeServer().listen();
  addCleanup(close);

  const result = runScript(['scripts/startDevelopment.js'], {
    SERVER_PORT: new URL(url).port,
  });

  expect(result).toEqual(matchFailure('set SERVER_PORT'));
});

test('the check names CHROMIUM_PATH in one line when Chromium is missing', () => {
  const result = runScript(['scripts/checkPrerequisites.js', 'chromium'], {
    CHROMIUM_PATH: 'no-such-browser',
  });

  expect(result).toEqual(matchFailure('set CHROMIUM_PATH'));
});

test('the check names an integration variable that is not set', () => {
  const result = runScript(['scripts/checkPrerequisites.js', 'integration'], {
    REDIS_URL: '',
  });

  expect(result).toEqual(matchFailure('Set REDIS_URL'));
});

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import getPort from 'get-port';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/support/paths';
import {
  buildDatabaseUrl,
  queryDatabase,
} from '../../scripts/support/postgres';
import { waitForHealth } from '../../scripts/support/waitForHealth';
import { copyDatabase, dropDatabase } from './databases';
import { waitUntil } from './waitUntil';

const isMediaProcessed = async databaseName => {
  const sql = 'SELECT id FROM media_files WHERE processed_at IS NULL';
  return (await queryDatabase(databaseName, sql)).length === 0;
};

const copyDirectory = (source, target) => {
  fs.rmSync(target, { recursive: true, force: true });
  fs.cpSync(source, target, { recursive: true });
};

const readOutbox = directory =>
  fs.existsSync(directory)
    ? fs
        .readdirSync(directory)
        .sort()
        .map(name => fs.readFileSync(path.join(directory, name)))
    : [];

/**
 * Starts the server's development entry point on a new database and a free
 * port. It holds the demo data, or with isEmpty only the administrator.
 */
export const startRealServer = async ({ isEmpty, previewPort } = {}) => {
  const databaseName = `vereda_test_${randomBytes(6).toString('hex')}`;
  const snapshotName = `${databaseName}_snapshot`;
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'vereda-server-'));
  const dataDirectory = path.join(directory, 'data');
  const snapshotDirectory = path.join(directory, 'snapshot');
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://localhost:${port}`;
  fs.mkdirSync(dataDirectory);

  const child = spawn(
    PYTHON_PATH,
    ['-m', 'dev', ...(isEmpty ? ['--empty'] : [])],
    {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: buildDatabaseUrl(databaseName),
        DEV_DATA_DIRECTORY: dataDirectory,
        SERVER_HOST: '127.0.0.1',
        SERVER_PORT: port,
        PREVIEW_PORT: previewPort,
      },
    },
  );
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));

  const close = async () => {
    child.kill();
    await exited;
    await dropDatabase(databaseName);
    await dropDatabase(snapshotName);
    fs.rmSync(directory, { recursive: true, force: true });
  };

  if (!(await waitForHealth(url, () => child.exitCode !== null))) {
    await close();
    throw new Error(`The server exited before it was ready:\n${output}`);
  }

  return {
    url,
    dataDirectory,
    close,
    getOutput: () => output,
    /** Returns the rows; parameters are $1, $2 and so on. */
    query: (sql, parameters) => queryDatabase(databaseName, sql, parameters),
    /** The raw messages that the server has mailed, oldest first. */
    readOutbox: () => readOutbox(path.join(dataDirectory, 'outbox')),
    saveSnapshot: async () => {
      await waitUntil(() => isMediaProcessed(databaseName));
      await copyDatabase(databaseName, snapshotName);
      copyDirectory(dataDirectory, snapshotDirectory);
    },
    restoreSnapshot: async () => {
      await copyDatabase(snapshotName, databaseName);
      copyDirectory(snapshotDirectory, dataDirectory);
    },
  };
};

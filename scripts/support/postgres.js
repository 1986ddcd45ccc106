const fs = require('node:fs');
const os = require('node:os');

const { Client } = require('pg');
const { parseIntoClientConfig } = require('pg-connection-string');

const DEFAULT_DATABASE_URL = 'postgresql:///vereda_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CONNECTION_TIMEOUT_MS = 30000;

const getDatabaseUrl = () => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** The address of databaseName on the server of DATABASE_URL. */
const buildDatabaseUrl = databaseName =>
  getDatabaseUrl().replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);

// Like libpq, and unlike pg, an address without a host means the local socket.
const createClient = databaseName => {
  const config = parseIntoClientConfig(buildDatabaseUrl(databaseName));
  return new Client({
    ...config,
    host:
      config.host ||
      process.env.PGHOST ||
      SOCKET_DIRECTORIES.find(directory => fs.existsSync(directory)),
    user: config.user || process.env.PGUSER || os.userInfo().username,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
};

/** Runs one statement on its own connection, and returns the rows. */
const queryDatabase = async (databaseName, sql, parameters) => {
  const client = createClient(databaseName);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
};

module.exports = { buildDatabaseUrl, queryDatabase };

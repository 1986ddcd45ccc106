import { queryDatabase } from '../../scripts/support/postgres';

const OBJECT_IN_USE_CODE = '55006';

const runAdminStatement = (sql, parameters) =>
  queryDatabase('postgres', sql, parameters);

const allowConnections = (name, isAllowed) =>
  runAdminStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`);

/**
 * Runs a statement that needs the database to have no sessions. PostgreSQL
 * gives up on it after 5 seconds if a session is slow to exit, or was still
 * starting when the others were terminated, so it is repeated until it passes.
 */
const runWithoutSessions = async (databaseName, sql) => {
  await runAdminStatement(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'",
    [databaseName],
  );
  try {
    await runAdminStatement(sql);
  } catch (error) {
    if (error.code !== OBJECT_IN_USE_CODE) {
      throw error;
    }
    await runWithoutSessions(databaseName, sql);
  }
};

export const dropDatabase = name =>
  runWithoutSessions(name, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);

export const copyDatabase = async (sourceName, targetName) => {
  await dropDatabase(targetName);
  await allowConnections(sourceName, false);
  await runWithoutSessions(
    sourceName,
    `CREATE DATABASE ${targetName} TEMPLATE ${sourceName}`,
  );
  await allowConnections(sourceName, true);
};

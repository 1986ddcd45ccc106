import createFieldDataTables from './001_createFieldDataTables';
import createMediaTables from './002_createMediaTables';

/** Migration n sets `user_version` to n. Append only: never edit a released one. */
export const MIGRATIONS = [createFieldDataTables, createMediaTables];

export const applyMigrations = async (connection, runTransaction) => {
  const [{ user_version: storedVersion }] = await connection.execute(
    'PRAGMA user_version',
  );
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Database version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let index = storedVersion; index < MIGRATIONS.length; index += 1) {
    await runTransaction(async executor => {
      for (const statement of MIGRATIONS[index]) {
        await executor.execute(statement);
      }
      await executor.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
};

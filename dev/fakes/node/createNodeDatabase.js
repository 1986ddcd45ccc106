import fs from 'node:fs';

import Database from 'better-sqlite3-multiple-ciphers';

const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

// op-sqlite binds booleans and whole numbers as INTEGER. better-sqlite3
// rejects the former and binds the latter as REAL.
const convertParameter = value =>
  typeof value === 'boolean' || Number.isSafeInteger(value)
    ? BigInt(value)
    : value;

const executeStatement = (connection, sql, parameters) => {
  const statement = connection.prepare(sql);
  const values = parameters.map(convertParameter);
  if (statement.reader) {
    return Array.from(statement.all(values), row => ({ ...row }));
  }
  statement.run(values);
  return [];
};

/** The database service on a real SQLCipher 4 file. */
export const createNodeDatabase = filePath => ({
  exists: async () => fs.existsSync(filePath),
  open: async keyHex => {
    const connection = new Database(filePath);
    connection.pragma("cipher='sqlcipher'");
    connection.pragma('legacy=4');
    connection.pragma(`key="x'${keyHex}'"`);
    return {
      execute: async (sql, parameters = []) => {
        try {
          return executeStatement(connection, sql, parameters);
        } catch (error) {
          // Errors of a native module fail `instanceof Error` inside Jest.
          throw new Error(error.message, { cause: error });
        }
      },
      close: async () => {
        connection.close();
      },
    };
  },
  remove: async () =>
    FILE_SUFFIXES.forEach(suffix =>
      fs.rmSync(filePath + suffix, { force: true }),
    ),
});

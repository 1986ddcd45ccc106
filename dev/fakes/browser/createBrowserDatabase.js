import { gcm } from '@noble/ciphers/aes.js';
import { hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';

const FILE_NAME = 'vereda.sqlite';
const TRANSACTION_START = /^\s*BEGIN\b/i;
const TRANSACTION_END = /^\s*(COMMIT|END|ROLLBACK)\s*;?\s*$/i;
const PRAGMA_ASSIGNMENT = /^\s*PRAGMA\b.*=/i;
const READ_STATEMENT = /^\s*(SELECT|WITH)\b/i;

const executeStatement = (connection, sql, parameters) => {
  const [result] = connection.exec(sql, parameters);
  return (result?.values ?? []).map(values =>
    Object.fromEntries(
      result.columns.map((name, index) => [name, values[index]]),
    ),
  );
};

const wrapConnection = (connection, saveFile) => {
  const pragmaStatements = [];
  let isInTransaction = false;

  // export() reopens the connection, which resets its pragmas.
  const saveConnection = () => {
    const bytes = connection.export();
    pragmaStatements.forEach(sql => connection.exec(sql));
    return saveFile(bytes);
  };

  return {
    execute: async (sql, parameters = []) => {
      const rows = executeStatement(connection, sql, parameters);
      if (!isInTransaction && PRAGMA_ASSIGNMENT.test(sql)) {
        pragmaStatements.push(sql);
      }
      isInTransaction =
        TRANSACTION_START.test(sql) ||
        (isInTransaction && !TRANSACTION_END.test(sql));
      if (!isInTransaction && !READ_STATEMENT.test(sql)) {
        await saveConnection();
      }
      return rows;
    },
    close: async () => connection.close(),
  };
};

/** SQLite in memory, encrypted into IndexedDB after each commit. */
export const createBrowserDatabase = databaseName => {
  const store = createStore(databaseName, 'files');

  return {
    exists: async () => (await get(FILE_NAME, store)) !== undefined,
    open: async keyHex => {
      const cipher = managedNonce(gcm)(hexToBytes(keyHex));
      const { Database } = await initSqlJs({
        locateFile: name => `/sql.js/${name}`,
      });
      const file = await get(FILE_NAME, store);
      return wrapConnection(new Database(file && cipher.decrypt(file)), bytes =>
        set(FILE_NAME, cipher.encrypt(bytes), store),
      );
    },
    remove: () => del(FILE_NAME, store),
  };
};

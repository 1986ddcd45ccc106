import { Mutex } from 'async-mutex';
import EventEmitter from 'eventemitter3';

import { applyMigrations } from './migrations';

// The default rollback journal is kept: a write-ahead log would retain deleted
// rows until its next checkpoint.
const PRAGMAS = [
  // Up to 16 MB, instead of 2: a page that leaves the cache is decrypted again.
  'PRAGMA cache_size = -16000',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  'PRAGMA synchronous = FULL',
];

const runTransaction = async (connection, work) => {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has rolled back already and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
};

/**
 * Serialises access to the database service's single connection.
 *
 * Repository functions take an `executor`: this object for a read, or the
 * argument of a `transaction` callback. Using this object inside that callback
 * deadlocks.
 */
export const createDatabase = databaseService => {
  const mutex = new Mutex();
  const emitter = new EventEmitter();
  let connection = null;

  const open = keyHex =>
    mutex.runExclusive(async () => {
      connection = await databaseService.open(keyHex);
      for (const pragma of PRAGMAS) {
        await connection.execute(pragma);
      }
      await applyMigrations(connection, work =>
        runTransaction(connection, work),
      );
    });

  const close = () =>
    mutex.runExclusive(async () => {
      await connection?.close();
      connection = null;
    });

  const execute = (sql, parameters) =>
    mutex.runExclusive(() => connection.execute(sql, parameters));

  /** Pass `shouldNotify: false` for a frequent write that no screen queries. */
  const transaction = async (work, { shouldNotify = true } = {}) => {
    const result = await mutex.runExclusive(() =>
      runTransaction(connection, work),
    );
    if (shouldNotify) {
      emitter.emit('change');
    }
    return result;
  };

  const addListener = listener => {
    emitter.on('change', listener);
    return () => {
      emitter.off('change', listener);
    };
  };

  return { open, close, execute, transaction, addListener };
};

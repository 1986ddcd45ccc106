const GROWING_STATEMENT = /^\s*(ALTER|CREATE|INSERT|REPLACE|UPDATE)\b/i;

/** Makes `database` refuse writes while `disk` is full. */
export const createFakeDatabase = ({ database, disk }) => {
  const openConnections = new Set();

  const closeConnection = async connection => {
    if (openConnections.delete(connection)) {
      await connection.close();
    }
  };

  return {
    ...database,
    open: async keyHex => {
      const connection = await database.open(keyHex);
      openConnections.add(connection);
      return {
        execute: async (sql, parameters) => {
          if (disk.getFreeBytes() === 0 && GROWING_STATEMENT.test(sql)) {
            throw new Error('database or disk is full');
          }
          return connection.execute(sql, parameters);
        },
        close: () => closeConnection(connection),
      };
    },

    /** Runs a statement on the running app's connection. */
    query: (sql, parameters) => {
      const connection = [...openConnections].at(-1);
      if (!connection) {
        throw new Error('query() needs a running app with an open database');
      }
      return connection.execute(sql, parameters);
    },
    /** Closing rolls back an open transaction, as process death does. */
    handleProcessExit: () => openConnections.forEach(closeConnection),
  };
};

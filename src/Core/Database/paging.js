/** SQLite reads a negative LIMIT as no limit. */
export const NO_LIMIT = -1;

/** Concatenates the rows of each state in order, and stops at `limit` rows. */
export const listByState = async (states, limit, listRows) => {
  let rows = [];
  for (const state of states) {
    const remainingCount = limit === NO_LIMIT ? NO_LIMIT : limit - rows.length;
    rows = rows.concat(await listRows(state, remainingCount));
  }
  return rows;
};

export const toCountByState = rows => ({
  draft: 0,
  complete: 0,
  sending: 0,
  refused: 0,
  ...Object.fromEntries(rows.map(row => [row.state, row.rowCount])),
});

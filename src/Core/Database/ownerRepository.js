// An owner is {type: 'interview' | 'plant', id}. These are the columns that
// the two tables share.
const TABLES = { interview: 'interviews', plant: 'plants' };

const CONSENT_SQL = {
  interview: 'consent',
  plant: '(SELECT consent FROM interviews WHERE id = plants.interviewId)',
};

const CREATED_AT_COLUMNS = { interview: 'startedAt', plant: 'createdAt' };

/** A plant record has the consent of its interview; null means no restriction. */
export const findOwner = async (executor, { type, id }) => {
  const [row] = await executor.execute(
    `SELECT state, revision, isOpen, serverId, refusalCode, lat, lon, accuracyM,
       ${CREATED_AT_COLUMNS[type]} AS createdAt, ${CONSENT_SQL[type]} AS consent
     FROM ${TABLES[type]} WHERE id = ?`,
    [id],
  );
  return row
    ? {
        ...row,
        type,
        id,
        isOpen: Boolean(row.isOpen),
        isAcknowledged: row.serverId !== null,
        consent: JSON.parse(row.consent),
      }
    : null;
};

export const listOpenOwnerIds = async (executor, type) => {
  const rows = await executor.execute(
    `SELECT id FROM ${TABLES[type]} WHERE isOpen`,
  );
  return rows.map(row => row.id);
};

/** Raises the revision, which voids the acknowledgement of a request in flight. */
export const markOwnerChanged = (executor, { type, id }) =>
  executor.execute(
    `UPDATE ${TABLES[type]} SET revision = revision + 1 WHERE id = ?`,
    [id],
  );

export const saveOwnerLocation = (executor, { type, id }, position) =>
  executor.execute(
    `UPDATE ${TABLES[type]}
     SET lat = ?, lon = ?, accuracyM = ?, revision = revision + 1 WHERE id = ?`,
    [position.lat, position.lon, position.accuracyM, id],
  );

export const saveOwnerIsOpen = (executor, { type, id }, isOpen) =>
  executor.execute(`UPDATE ${TABLES[type]} SET isOpen = ? WHERE id = ?`, [
    Number(isOpen),
    id,
  ]);

export const saveOwnerState = (executor, { type, id }, state) =>
  executor.execute(`UPDATE ${TABLES[type]} SET state = ? WHERE id = ?`, [
    state,
    id,
  ]);

export const saveOwnerServerId = (executor, { type, id }, serverId) =>
  executor.execute(`UPDATE ${TABLES[type]} SET serverId = ? WHERE id = ?`, [
    serverId,
    id,
  ]);

export const saveOwnerRefusal = (executor, { type, id }, refusal) =>
  executor.execute(
    `UPDATE ${TABLES[type]} SET refusalCode = ?, refusalReason = ? WHERE id = ?`,
    [refusal?.code ?? null, refusal?.reason ?? null, id],
  );

/** Derives the state of a finished owner from its acknowledgement and refusals. */
export const refreshOwnerState = (executor, { type, id }) =>
  executor.execute(
    `UPDATE ${TABLES[type]} AS owner SET state = CASE
       WHEN refusalCode IS NOT NULL
         OR EXISTS (SELECT 1 FROM answers
                    WHERE interviewId = owner.id AND syncState = 'refused')
         OR EXISTS (SELECT 1 FROM media_files
                    WHERE ownerId = owner.id AND refusalCode IS NOT NULL)
         THEN 'refused'
       WHEN serverId IS NOT NULL THEN 'sending'
       ELSE 'complete'
     END
     WHERE id = ? AND state != 'draft'`,
    [id],
  );

/**
 * Lists the closed owners that the server has confirmed with all their content:
 * among `candidateIds` if given, or else among all.
 */
export const listConfirmedOwners = async (executor, type, candidateIds) => {
  const candidateSql = candidateIds
    ? 'id IN (SELECT value FROM json_each(?)) AND'
    : '';
  const rows = await executor.execute(
    `SELECT id FROM ${TABLES[type]} AS owner
     WHERE ${candidateSql}
       serverId IS NOT NULL AND refusalCode IS NULL AND NOT isOpen
       AND NOT EXISTS (SELECT 1 FROM sync_jobs WHERE targetId = owner.id)
       AND NOT EXISTS (SELECT 1 FROM media_files WHERE ownerId = owner.id)
       AND NOT EXISTS (SELECT 1 FROM plants WHERE interviewId = owner.id)
       AND NOT EXISTS (SELECT 1 FROM answers
                       WHERE interviewId = owner.id AND syncState != 'accepted')`,
    candidateIds ? [JSON.stringify(candidateIds)] : [],
  );
  return rows.map(({ id }) => ({ type, id }));
};

export const deleteOwnerRow = (executor, { type, id }) =>
  executor.execute(`DELETE FROM ${TABLES[type]} WHERE id = ?`, [id]);

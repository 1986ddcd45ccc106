import { normalizeForSearch, removeNulCharacters } from '../text';

const INFORMANT_CODE_SQL =
  '(SELECT informantCode FROM interviews WHERE id = plants.interviewId)';

const SUMMARY_SQL = `
  SELECT id, state, localName, createdAt, interviewId, questionId, collected,
    lat, serverId, ${INFORMANT_CODE_SQL} AS informantCode,
    (SELECT COUNT(*) FROM media_files
     WHERE ownerId = plants.id AND kind = 'photo') AS photoCount,
    (SELECT COUNT(*) FROM media_files
     WHERE ownerId = plants.id AND kind = 'voiceNote') AS voiceNoteCount,
    (SELECT id FROM media_files WHERE ownerId = plants.id AND kind = 'photo'
     ORDER BY rowid LIMIT 1) AS firstPhotoId
  FROM plants`;

const SEARCH_SQL = '(instr(searchName, ?) OR instr(searchNotes, ?))';

const IS_ON_DATE_SQL = 'substr(createdAt, 1, 10) = ?';

const toSearchParameters = search => {
  const normalizedSearch = normalizeForSearch(removeNulCharacters(search));
  return [normalizedSearch, normalizedSearch];
};

const parsePlant = row => ({
  ...row,
  collected: Boolean(row.collected),
  useCategoryIds: JSON.parse(row.useCategoryIds),
  isAcknowledged: row.serverId !== null,
});

const parseSummary = ({ lat, serverId, ...row }) => ({
  ...row,
  collected: Boolean(row.collected),
  hasLocation: lat !== null,
  isAcknowledged: serverId !== null,
});

export const insertPlant = (executor, plant) =>
  executor.execute(
    `INSERT INTO plants (id, projectId, interviewId, questionId, createdAt,
       recordingId, recordingOffsetS, isOpen)
     VALUES (?, ?, ?, ?, ?, ?, ?, 1)`,
    [
      plant.id,
      plant.projectId,
      plant.interviewId,
      plant.questionId,
      plant.createdAt,
      plant.recordingPosition?.recordingId ?? null,
      plant.recordingPosition?.offsetS ?? null,
    ],
  );

export const findPlant = async (executor, plantId) => {
  const [row] = await executor.execute(
    `SELECT *, ${INFORMANT_CODE_SQL} AS informantCode FROM plants WHERE id = ?`,
    [plantId],
  );
  return row ? parsePlant(row) : null;
};

export const listLinkedPlants = async (executor, interviewId) => {
  const rows = await executor.execute(
    'SELECT * FROM plants WHERE interviewId = ? ORDER BY rowid',
    [interviewId],
  );
  return rows.map(parsePlant);
};

/** Saves the typed fields. The record then differs from what the server has seen. */
export const savePlantFields = (executor, plant) => {
  const localName = removeNulCharacters(plant.localName);
  const notes = removeNulCharacters(plant.notes);
  return executor.execute(
    `UPDATE plants SET localName = ?, notes = ?, searchName = ?, searchNotes = ?,
       useCategoryIds = ?, collected = ?, permitNumber = ?, collectionNumber = ?,
       revision = revision + 1, serverId = NULL,
       refusalCode = NULL, refusalReason = NULL
     WHERE id = ?`,
    [
      localName,
      notes,
      normalizeForSearch(localName),
      normalizeForSearch(notes),
      JSON.stringify(plant.useCategoryIds),
      Number(plant.collected),
      removeNulCharacters(plant.permitNumber),
      removeNulCharacters(plant.collectionNumber),
      plant.id,
    ],
  );
};

export const unlinkPlants = (executor, interviewId) =>
  executor.execute(
    `UPDATE plants SET interviewId = NULL, questionId = NULL, recordingId = NULL,
       recordingOffsetS = NULL, revision = revision + 1
     WHERE interviewId = ?`,
    [interviewId],
  );

export const searchPlantSummaries = async (executor, search, limit) => {
  const rows = await executor.execute(
    `${SUMMARY_SQL} WHERE ${SEARCH_SQL} ORDER BY rowid DESC LIMIT ?`,
    [...toSearchParameters(search), limit],
  );
  return rows.map(parseSummary);
};

export const listLinkedPlantSummaries = async (executor, interviewId) => {
  const rows = await executor.execute(
    `${SUMMARY_SQL} WHERE interviewId = ? ORDER BY rowid DESC`,
    [interviewId],
  );
  return rows.map(parseSummary);
};

/** `date` is YYYY-MM-DD; `todayCount` counts the records created on it. */
export const countPlants = async (executor, search, date) => {
  // Without a search, both counts come from an index instead of a table scan.
  const [counts] = await (search === ''
    ? executor.execute(
        `SELECT (SELECT COUNT(*) FROM plants) AS totalCount,
           COUNT(*) AS todayCount FROM plants WHERE ${IS_ON_DATE_SQL}`,
        [date],
      )
    : executor.execute(
        `SELECT COUNT(*) AS totalCount, TOTAL(${IS_ON_DATE_SQL}) AS todayCount
         FROM plants WHERE ${SEARCH_SQL}`,
        [date, ...toSearchParameters(search)],
      ));
  return counts;
};

/** Lists the distinct names of closed records that contain `search`, most used first. */
export const listLocalNames = async (executor, search, limit) => {
  const rows = await executor.execute(
    `SELECT trim(localName) AS name FROM plants
     WHERE NOT isOpen AND searchName != '' AND instr(searchName, ?)
       AND trim(localName) != ?
     GROUP BY name ORDER BY COUNT(*) DESC, MAX(rowid) DESC LIMIT ?`,
    [toSearchParameters(search)[0], search.trim(), limit],
  );
  return rows.map(row => row.name);
};

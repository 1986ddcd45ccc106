import { toCountByState } from './paging';

// Approximate size of the JSON around one item's or one answer's own text.
const JSON_OVERHEAD_BYTES = 200;

const JOB_COLUMNS = 'attempts, nextAttemptAt, lastError';

const REMAINING_BYTES_SQL = `SELECT TOTAL(bytes - uploadedBytes)
  FROM media_files WHERE refusalCode IS NULL`;

const parseSendStatus = ({
  attempts,
  nextAttemptAt,
  lastError,
  refusalCode,
  refusalReason,
  ...row
}) => ({
  ...row,
  job: attempts === null ? null : { attempts, nextAttemptAt, lastError },
  refusal: refusalCode ? { code: refusalCode, reason: refusalReason } : null,
});

const parseItem = ({ serverId, isWaitingForInterview, ...row }) => ({
  ...parseSendStatus(row),
  isAcknowledged: serverId !== null,
  isWaitingForInterview: Boolean(isWaitingForInterview),
});

export const listOutboxInterviews = async (executor, state, limit) => {
  const rows = await executor.execute(
    `SELECT 'interview' AS type, interviews.id, state, informantCode, serverId,
       refusalCode, refusalReason, answeredCount AS answerCount,
       forms.title AS formTitle, ${JOB_COLUMNS},
       (SELECT ? + TOTAL(length(CAST(value AS BLOB)) + ?) FROM answers
        WHERE interviewId = interviews.id) AS bytes
     FROM interviews
     CROSS JOIN forms ON forms.id = formId AND forms.version = formVersion
     LEFT JOIN sync_jobs ON targetId = interviews.id
       AND targetType = IIF(serverId IS NULL, 'interview', 'answers')
     WHERE state = ? ORDER BY interviews.rowid LIMIT ?`,
    [JSON_OVERHEAD_BYTES, JSON_OVERHEAD_BYTES, state, limit],
  );
  return rows.map(row => ({
    ...parseItem(row),
    formTitle: JSON.parse(row.formTitle),
  }));
};

export const listOutboxPlants = async (executor, state, limit) => {
  const rows = await executor.execute(
    `SELECT 'plant' AS type, plants.id, plants.state, localName, interviewId,
       informantCode, plants.serverId, plants.refusalCode, plants.refusalReason,
       ${JOB_COLUMNS}, ? + length(CAST(localName || notes AS BLOB)) AS bytes,
       interviews.id IS NOT NULL AND interviews.serverId IS NULL
         AS isWaitingForInterview
     FROM plants
     LEFT JOIN interviews ON interviews.id = interviewId
     LEFT JOIN sync_jobs ON targetId = plants.id
     WHERE plants.state = ? ORDER BY plants.rowid LIMIT ?`,
    [JSON_OVERHEAD_BYTES, state, limit],
  );
  return rows.map(parseItem);
};

export const listOutboxMedia = async (executor, ownerIds) => {
  const rows = await executor.execute(
    `SELECT media_files.id, ownerId, kind, durationS, bytes, uploadedBytes,
       refusalCode, refusalReason, ${JOB_COLUMNS}
     FROM media_files LEFT JOIN sync_jobs ON targetId = media_files.id
     WHERE ownerId IN (SELECT value FROM json_each(?))
     ORDER BY media_files.rowid`,
    [JSON.stringify(ownerIds)],
  );
  return rows.map(parseSendStatus);
};

export const listRefusedAnswers = async executor => {
  const rows = await executor.execute(
    `SELECT answers.id, interviewId, questionId, value, informantCode, formId,
       formVersion, answers.refusalCode AS code, answers.refusalReason AS reason
     FROM answers CROSS JOIN interviews ON interviews.id = interviewId
     WHERE syncState = 'refused'`,
  );
  return rows.map(row => ({ ...row, value: JSON.parse(row.value) }));
};

export const countItemsByState = async executor =>
  toCountByState(
    await executor.execute(
      `SELECT state, SUM(rowCount) AS rowCount FROM (
         SELECT state, COUNT(*) AS rowCount FROM interviews GROUP BY state
         UNION ALL
         SELECT state, COUNT(*) FROM plants GROUP BY state
       ) GROUP BY state`,
    ),
  );

/** Counts the interviews and plant records on the phone, drafts included. */
export const countItems = async executor => {
  const [{ itemCount }] = await executor.execute(
    `SELECT (SELECT COUNT(*) FROM interviews) + (SELECT COUNT(*) FROM plants)
       AS itemCount`,
  );
  return itemCount;
};

/** Counts everything on the phone, drafts included. */
export const countUnsent = async executor => {
  const [counts] = await executor.execute(
    `SELECT (SELECT COUNT(*) FROM interviews) AS interviewCount,
       (SELECT COUNT(*) FROM plants) AS plantCount,
       TOTAL(kind = 'photo') AS photoCount, TOTAL(durationS) AS audioDurationS
     FROM media_files`,
  );
  return { ...counts, itemCount: counts.interviewCount + counts.plantCount };
};

/**
 * Sums the media bytes that finished items have left to send. Drafts are few,
 * so subtracting theirs avoids looking up the owner of every file.
 */
export const sumRemainingBytes = async executor => {
  const [{ remainingBytes }] = await executor.execute(
    `SELECT (${REMAINING_BYTES_SQL}) - (${REMAINING_BYTES_SQL} AND ownerId IN (
       SELECT id FROM interviews WHERE state = 'draft'
       UNION ALL
       SELECT id FROM plants WHERE state = 'draft'
     )) AS remainingBytes`,
  );
  return remainingBytes;
};

/** Measures the finished items, and the media bytes that they have left to send. */
export const measureQueue = async executor => {
  const { complete, sending, refused } = await countItemsByState(executor);
  return {
    itemCount: complete + sending + refused,
    remainingBytes: await sumRemainingBytes(executor),
  };
};

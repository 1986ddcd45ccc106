/** In sending order. The target of an 'answers' job is the interview's id. */
const TARGET_TYPES = ['interview', 'answers', 'plant', 'media'];

// An acknowledged item takes no more media, so it waits for a running recording
// and for a camera photo that a full disk has kept from being stored.
const hasNoUnstoredMediaSql = ownerId => `
  NOT EXISTS (SELECT 1 FROM media_files
              WHERE ownerId = ${ownerId} AND state = 'recording')
  AND NOT EXISTS (SELECT 1 FROM settings WHERE name = 'pendingPhotoOwner'
                  AND json_extract(value, '$.id') = ${ownerId})`;

const isAcknowledgedAndClosedSql = (table, id) => `EXISTS (
  SELECT 1 FROM ${table} AS parent
  WHERE parent.id = ${id} AND parent.serverId IS NOT NULL AND NOT parent.isOpen)`;

// A job is ready when its target is closed and what it depends on has arrived.
const READY_JOBS_SQL = {
  interview: `FROM sync_jobs CROSS JOIN interviews ON interviews.id = targetId
    WHERE targetType = 'interview' AND NOT isOpen
      AND ${hasNoUnstoredMediaSql('interviews.id')}`,
  answers: `FROM sync_jobs WHERE targetType = 'answers'
      AND ${isAcknowledgedAndClosedSql('interviews', 'targetId')}`,
  plant: `FROM sync_jobs CROSS JOIN plants ON plants.id = targetId
    WHERE targetType = 'plant' AND NOT isOpen
      AND ${hasNoUnstoredMediaSql('plants.id')}
      AND (interviewId IS NULL
           OR ${isAcknowledgedAndClosedSql('interviews', 'interviewId')})`,
  media: `FROM sync_jobs CROSS JOIN media_files ON media_files.id = targetId
    WHERE targetType = 'media'
      AND (${isAcknowledgedAndClosedSql('interviews', 'ownerId')}
           OR ${isAcknowledgedAndClosedSql('plants', 'ownerId')})`,
};

const listTargetTypes = includesMedia =>
  TARGET_TYPES.filter(type => includesMedia || type !== 'media');

/** An existing job for the target keeps its attempt count and gets the new time. */
export const saveJob = (executor, job) =>
  executor.execute(
    `INSERT INTO sync_jobs (id, targetType, targetId, nextAttemptAt, mediaBytes)
     VALUES (?, ?, ?, ?, COALESCE((SELECT bytes FROM media_files WHERE id = ?), 0))
     ON CONFLICT (targetId, targetType) DO UPDATE SET
       nextAttemptAt = excluded.nextAttemptAt`,
    [job.id, job.targetType, job.targetId, job.nextAttemptAt, job.targetId],
  );

export const saveJobFailure = (executor, jobId, { nextAttemptAt, lastError }) =>
  executor.execute(
    `UPDATE sync_jobs SET attempts = attempts + 1, nextAttemptAt = ?, lastError = ?
     WHERE id = ?`,
    [nextAttemptAt, lastError, jobId],
  );

export const findJob = async (executor, jobId) => {
  const [job] = await executor.execute('SELECT * FROM sync_jobs WHERE id = ?', [
    jobId,
  ]);
  return job ?? null;
};

/** Lists the items that wait for `job`: its target's owner, and that one's interview. */
export const listWaitingOwnerIds = async (executor, { targetId }) => {
  const rows = await executor.execute(
    `WITH owner (id) AS (
       SELECT COALESCE((SELECT ownerId FROM media_files WHERE id = ?), ?)
     )
     SELECT id FROM owner
     UNION ALL
     SELECT interviewId FROM owner CROSS JOIN plants USING (id)
     WHERE interviewId IS NOT NULL`,
    [targetId, targetId],
  );
  return rows.map(row => row.id);
};

export const resetJobAttempts = (executor, jobId) =>
  executor.execute('UPDATE sync_jobs SET attempts = 0 WHERE id = ?', [jobId]);

export const markJobsDue = (executor, scheduledUntil) =>
  executor.execute(
    'UPDATE sync_jobs SET nextAttemptAt = 0 WHERE nextAttemptAt BETWEEN 1 AND ?',
    [scheduledUntil],
  );

export const deleteJob = (executor, jobId) =>
  executor.execute('DELETE FROM sync_jobs WHERE id = ?', [jobId]);

export const deleteTargetJobs = (executor, targetId) =>
  executor.execute('DELETE FROM sync_jobs WHERE targetId = ?', [targetId]);

/**
 * Returns the first ready job that is due at `now`. A job scheduled after
 * `latestAttemptAt` is due too: the clock has been set back since it failed.
 */
export const findDueJob = async (
  executor,
  { now, latestAttemptAt, includesMedia },
) => {
  for (const type of listTargetTypes(includesMedia)) {
    const [job] = await executor.execute(
      `SELECT sync_jobs.* ${READY_JOBS_SQL[type]}
         AND (nextAttemptAt <= ? OR nextAttemptAt > ?)
       ORDER BY mediaBytes, sync_jobs.rowid LIMIT 1`,
      [now, latestAttemptAt],
    );
    if (job) {
      return job;
    }
  }
  return null;
};

/** Returns when the next ready job is due, or null if none is ready. */
export const findNextAttemptAt = async (executor, { includesMedia }) => {
  const readyJobsSql = listTargetTypes(includesMedia)
    .map(type => `SELECT nextAttemptAt ${READY_JOBS_SQL[type]}`)
    .join(' UNION ALL ');
  const [{ nextAttemptAt }] = await executor.execute(
    `SELECT MIN(nextAttemptAt) AS nextAttemptAt FROM (${readyJobsSql})`,
  );
  return nextAttemptAt;
};

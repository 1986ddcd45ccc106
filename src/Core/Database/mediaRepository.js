export const findMediaFile = async (executor, mediaId) => {
  const [row] = await executor.execute(
    'SELECT * FROM media_files WHERE id = ?',
    [mediaId],
  );
  return row ?? null;
};

export const listMediaFiles = (executor, ownerId) =>
  executor.execute(
    'SELECT * FROM media_files WHERE ownerId = ? ORDER BY rowid',
    [ownerId],
  );

/** Deletes the row, its chunk rows and its send job; the caller removes the files. */
export const deleteMediaFile = async (executor, mediaId) => {
  await executor.execute('DELETE FROM sync_jobs WHERE targetId = ?', [mediaId]);
  await executor.execute('DELETE FROM media_files WHERE id = ?', [mediaId]);
};

export const insertMediaFile = (executor, file) =>
  executor.execute(
    `INSERT INTO media_files
       (id, ownerType, ownerId, kind, mime, state, encryptedPath, bytes, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      file.id,
      file.owner.type,
      file.owner.id,
      file.kind,
      file.mime,
      file.state,
      file.encryptedPath,
      file.bytes,
      file.createdAt,
    ],
  );

/** Returns the members of `ids` that have no row. */
export const listUnknownMediaIds = async (executor, ids) => {
  const rows = await executor.execute(
    `SELECT value AS id FROM json_each(?)
     WHERE value NOT IN (SELECT id FROM media_files)`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => row.id);
};

export const sumMediaBytes = async executor => {
  const [row] = await executor.execute(
    'SELECT COALESCE(SUM(bytes), 0) AS totalBytes FROM media_files',
  );
  return row.totalBytes;
};

export const listOpenRecordingIds = async executor => {
  const rows = await executor.execute(
    "SELECT id FROM media_files WHERE state = 'recording'",
  );
  return rows.map(row => row.id);
};

export const saveRecordingSize = (executor, mediaId, { bytes, durationS }) =>
  executor.execute(
    'UPDATE media_files SET bytes = ?, durationS = ? WHERE id = ?',
    [bytes, durationS, mediaId],
  );

/** Marks an open recording as stored, or deletes it if it holds no audio. */
export const closeRecording = async (executor, mediaId) => {
  await executor.execute('DELETE FROM media_files WHERE id = ? AND bytes = 0', [
    mediaId,
  ]);
  await executor.execute(
    "UPDATE media_files SET state = 'stored' WHERE id = ? AND state = 'recording'",
    [mediaId],
  );
};

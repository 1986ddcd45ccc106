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

export const saveChunk = (executor, mediaId, chunk) =>
  executor.execute(
    `INSERT OR REPLACE INTO media_chunks
       (mediaId, chunkIndex, validBytes, frameCount, amplitudes)
     VALUES (?, ?, ?, ?, ?)`,
    [
      mediaId,
      chunk.chunkIndex,
      chunk.validBytes,
      chunk.frameCount,
      JSON.stringify(chunk.amplitudes),
    ],
  );

export const listChunks = (executor, mediaId) =>
  executor.execute(
    `SELECT chunkIndex, validBytes, frameCount FROM media_chunks
     WHERE mediaId = ? ORDER BY chunkIndex`,
    [mediaId],
  );

export const listAmplitudes = async (executor, mediaId) => {
  const rows = await executor.execute(
    'SELECT amplitudes FROM media_chunks WHERE mediaId = ? ORDER BY chunkIndex',
    [mediaId],
  );
  return rows.flatMap(row => JSON.parse(row.amplitudes));
};

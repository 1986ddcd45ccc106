// The columns of media_files that describe an upload.

export const saveUploadProgress = (executor, mediaId, upload) =>
  executor.execute(
    `UPDATE media_files
     SET state = 'uploading', uploadId = ?, partsDone = ?, uploadedBytes = ?
     WHERE id = ?`,
    [
      upload.uploadId,
      JSON.stringify(upload.partsDone),
      upload.uploadedBytes,
      mediaId,
    ],
  );

export const resetUpload = (executor, mediaId) =>
  executor.execute(
    `UPDATE media_files
     SET state = 'stored', uploadId = NULL, partsDone = '[]', uploadedBytes = 0
     WHERE id = ?`,
    [mediaId],
  );

export const saveMediaRefusal = (executor, mediaId, refusal) =>
  executor.execute(
    'UPDATE media_files SET refusalCode = ?, refusalReason = ? WHERE id = ?',
    [refusal?.code ?? null, refusal?.reason ?? null, mediaId],
  );

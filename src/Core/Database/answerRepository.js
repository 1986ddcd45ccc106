const parseAnswer = row => ({ ...row, value: JSON.parse(row.value) });

export const findAnswer = async (executor, answerId) => {
  const [row] = await executor.execute('SELECT * FROM answers WHERE id = ?', [
    answerId,
  ]);
  return row ? parseAnswer(row) : null;
};

export const listAnswers = async (executor, interviewId) => {
  const rows = await executor.execute(
    'SELECT * FROM answers WHERE interviewId = ? ORDER BY rowid',
    [interviewId],
  );
  return rows.map(parseAnswer);
};

/**
 * Inserts or updates the answer to one question. The first recording position
 * is kept. So is a refusal's code, which keeps the answer editable until the
 * server accepts it. Does nothing if the interview has been deleted.
 */
export const saveAnswer = (executor, answer) =>
  executor.execute(
    `INSERT INTO answers (id, interviewId, questionId, value, updatedAt,
       recordingId, recordingOffsetS, syncState)
     SELECT ?, id, ?, ?, ?, ?, ?, ? FROM interviews WHERE id = ?
     ON CONFLICT (interviewId, questionId) DO UPDATE SET
       value = excluded.value, updatedAt = excluded.updatedAt,
       revision = revision + 1, syncState = excluded.syncState,
       recordingId = COALESCE(recordingId, excluded.recordingId),
       recordingOffsetS = COALESCE(recordingOffsetS, excluded.recordingOffsetS)`,
    [
      answer.id,
      answer.questionId,
      JSON.stringify(answer.value),
      answer.updatedAt,
      answer.recordingPosition?.recordingId ?? null,
      answer.recordingPosition?.offsetS ?? null,
      answer.syncState,
      answer.interviewId,
    ],
  );

/** Does nothing if the answer has changed since `answer.revision` was sent. */
export const saveAnswerResult = (executor, answer, { status, code, reason }) =>
  executor.execute(
    `UPDATE answers SET syncState = ?, refusalCode = ?, refusalReason = ?
     WHERE id = ? AND revision = ?`,
    status === 'refused'
      ? [status, code, reason, answer.id, answer.revision]
      : [status, null, null, answer.id, answer.revision],
  );

export const markAnswerPending = (executor, answerId) =>
  executor.execute("UPDATE answers SET syncState = 'pending' WHERE id = ?", [
    answerId,
  ]);

export const markRefusedAnswersPending = (executor, interviewId) =>
  executor.execute(
    `UPDATE answers SET syncState = 'pending'
     WHERE interviewId = ? AND syncState = 'refused'`,
    [interviewId],
  );

export const hasPendingAnswers = async (executor, interviewId) => {
  const rows = await executor.execute(
    `SELECT 1 FROM answers
     WHERE interviewId = ? AND syncState = 'pending' LIMIT 1`,
    [interviewId],
  );
  return rows.length > 0;
};

export const deleteAnswer = (executor, answerId) =>
  executor.execute('DELETE FROM answers WHERE id = ?', [answerId]);

/** Detaches answers and plant records from recordings that have been erased. */
export const clearRecordingPositions = async (executor, interviewId) => {
  for (const table of ['answers', 'plants']) {
    await executor.execute(
      `UPDATE ${table} SET recordingId = NULL, recordingOffsetS = NULL
       WHERE interviewId = ?`,
      [interviewId],
    );
  }
};

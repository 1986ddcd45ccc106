import { toCountByState } from './paging';

const SUMMARY_SQL = `
  SELECT interviews.id, state, informantCode, startedAt, answeredCount,
    interviews.questionCount, refusalCode, lat, serverId,
    forms.title AS formTitle, projects.name AS projectName,
    (SELECT TOTAL(durationS) FROM media_files
     WHERE ownerId = interviews.id AND kind = 'audio') AS audioDurationS,
    (SELECT COUNT(*) FROM media_files
     WHERE ownerId = interviews.id AND kind = 'photo') AS photoCount,
    (SELECT COUNT(*) FROM plants
     WHERE interviewId = interviews.id) AS plantCount,
    (SELECT COUNT(*) FROM answers
     WHERE interviewId = interviews.id
       AND syncState = 'refused') AS refusedAnswerCount
  FROM interviews
  CROSS JOIN forms ON forms.id = formId AND forms.version = formVersion
  CROSS JOIN projects ON projects.id = interviews.projectId`;

const parseSummary = ({ lat, serverId, formTitle, ...row }) => ({
  ...row,
  formTitle: JSON.parse(formTitle),
  hasLocation: lat !== null,
  isAcknowledged: serverId !== null,
});

export const insertInterview = (executor, interview) =>
  executor.execute(
    `INSERT INTO interviews (id, projectId, formId, formVersion, startedAt,
       updatedAt, consent, questionCount)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      interview.id,
      interview.projectId,
      interview.formId,
      interview.formVersion,
      interview.startedAt,
      interview.startedAt,
      JSON.stringify(interview.consent),
      interview.questionCount,
    ],
  );

export const findInterview = async (executor, interviewId) => {
  const [row] = await executor.execute(
    'SELECT * FROM interviews WHERE id = ?',
    [interviewId],
  );
  return row
    ? {
        ...row,
        consent: JSON.parse(row.consent),
        isAcknowledged: row.serverId !== null,
      }
    : null;
};

export const findInterviewSummary = async (executor, interviewId) => {
  const [row] = await executor.execute(
    `${SUMMARY_SQL} WHERE interviews.id = ?`,
    [interviewId],
  );
  return row ? parseSummary(row) : null;
};

/** Newest first, by insertion order, which a wrong clock cannot disturb. */
export const listInterviewSummaries = async (executor, state, limit) => {
  const rows = await executor.execute(
    `${SUMMARY_SQL} WHERE state = ? ORDER BY interviews.rowid DESC LIMIT ?`,
    [state, limit],
  );
  return rows.map(parseSummary);
};

export const countInterviewsByState = async executor =>
  toCountByState(
    await executor.execute(
      'SELECT state, COUNT(*) AS rowCount FROM interviews GROUP BY state',
    ),
  );

/** Stores what lists show of the answers, and raises the revision. */
export const saveInterviewProgress = (executor, interviewId, progress) =>
  executor.execute(
    `UPDATE interviews SET informantCode = ?, answeredCount = ?,
       questionCount = ?, updatedAt = ?, revision = revision + 1
     WHERE id = ?`,
    [
      progress.informantCode,
      progress.answeredCount,
      progress.questionCount,
      progress.updatedAt,
      interviewId,
    ],
  );

export const decrementAnsweredCount = (executor, interviewId) =>
  executor.execute(
    'UPDATE interviews SET answeredCount = answeredCount - 1 WHERE id = ?',
    [interviewId],
  );

export const saveLastQuestionId = (executor, interviewId, questionId) =>
  executor.execute('UPDATE interviews SET lastQuestionId = ? WHERE id = ?', [
    questionId,
    interviewId,
  ]);

export const saveConsent = (executor, interviewId, consent) =>
  executor.execute(
    'UPDATE interviews SET consent = ?, revision = revision + 1 WHERE id = ?',
    [JSON.stringify(consent), interviewId],
  );
